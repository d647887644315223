export default {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/unit', '<rootDir>/test/screens', '<rootDir>/test/acceptance'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.(ttf|otf)$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  transformIgnorePatterns: ['node_modules/(?!(@?react-native[^/]*|react-router-native|react-redux|immer|uuid)/)'],
  testTimeout: 60_000
}
