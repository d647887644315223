import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const DEVELOPMENT_IMPORTS = ['\\#dev/*', '\\#test/*', '**/dev/**', '**/test/**', 'react-dom', 'react-native-web', 'node:*']
const REACT_NATIVE_IMPORTS = ['react', 'react-*', '@react-native*/*', '@notifee/*', '@dr.pogodin/*']
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'Buffer']

// Node provides these, so tests pass with them, but Hermes does not.
const GLOBALS_MISSING_IN_HERMES = ['TextDecoder', 'structuredClone']
const PROPERTIES_MISSING_IN_HERMES = [{ property: 'toSorted' }, { object: 'Object', property: 'groupBy' }]

function restrictImports (files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [...DEVELOPMENT_IMPORTS, ...patterns] }] }
  }
}

function listLayerPatterns (...layers) {
  return layers.flatMap(layer => [`\\#${layer}/*`, `\\#src/${layer}/*`, `../**/${layer}/*`])
}

export default [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'screenshots/', 'vendor/'] },
  ...neostandard(),
  {
    files: ['**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  {
    files: ['src/**', 'index.js'],
    languageOptions: { globals: { requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' } },
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', {
        selector: 'Literal[value="web"], Property[key.name="web"]',
        message: 'Phone code must not test for the web platform.'
      }]
    }
  },
  restrictImports(['src/**', 'index.js'], []),
  restrictImports(['src/views/**'], listLayerPatterns('platform')),
  restrictImports(['src/core/**'], [...REACT_NATIVE_IMPORTS, ...listLayerPatterns('views', 'platform')]),
  restrictImports(['src/storage/**'], [...REACT_NATIVE_IMPORTS, ...listLayerPatterns('views', 'platform', 'core')]),
  restrictImports(['src/audio/**'], [...REACT_NATIVE_IMPORTS, ...listLayerPatterns('views', 'platform', 'core', 'storage')]),
  { files: ['dev/**', 'test/e2e/**', 'bench/**'], languageOptions: { globals: { ...globals.browser, ...globals.audioWorklet } } },
  { files: ['test/{unit,screens,acceptance,support}/**'], languageOptions: { globals: globals.jest } }
]
