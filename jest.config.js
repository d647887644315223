// Dates and numbers follow the locale, and the tests expect English ones.
process.env.LC_ALL = 'en_US.UTF-8'

export default {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/unit', '<rootDir>/test/screens', '<rootDir>/test/acceptance'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/limit-stack-traces.js'],
  maxWorkers: '100%',
  // With a limit, Jest runs even one test file in a worker, and only a new process reads LC_ALL.
  workerIdleMemoryLimit: '2GB',
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.(ttf|otf)$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  transformIgnorePatterns: ['node_modules/(?!(@?react-native[^/]*|react-router-native|react-redux|immer|uuid)/)'],
  testTimeout: 60_000
}
