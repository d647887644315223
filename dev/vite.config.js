import { fileURLToPath } from 'node:url'

import { defineConfig } from 'vite'

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url))

// .web.js comes first so that the drawing and layout libraries load their own web renderers.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json']

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite'),
  appType: 'mpa',
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1' },
  build: {
    minify: false,
    assetsInlineLimit: 0,
    rolldownOptions: { input: [resolvePath('index.html'), resolvePath('app.html')] }
  }
})
