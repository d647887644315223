import { AppRegistry } from 'react-native'

import { createApp } from '#src/app.jsx'

/** Renders the app and exposes `window.hushtape` to the preview's controls and to browser tests. */
export function launchApp (services) {
  const { App, store } = createApp(services)
  window.hushtape = { store, services }
  AppRegistry.registerComponent('Hushtape', () => App)
  AppRegistry.runApplication('Hushtape', { rootTag: document.getElementById('root') })
  return store
}
