import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Provider } from 'react-redux'

import { createStore } from '#core/store.js'
import { AppContent } from '#views/shell/app-content.jsx'
import { PlaybackHost } from '#views/shell/playback-host.jsx'
import { ServicesContext } from '#views/shell/services-context.js'
import { ThemeProvider } from '#views/styles/theme-provider.jsx'

/**
 * Creates the store and starts the sagas, once per JavaScript runtime. App can then be mounted any number of
 * times: Android destroys the activity, and the React tree with it, while a recording continues.
 */
export function createApp (services) {
  const { store, stopSagas } = createStore(services)

  function App () {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <GestureHandlerRootView style={styles.root}>
            <ThemeProvider>
              <AppContent />
              <PlaybackHost />
            </ThemeProvider>
          </GestureHandlerRootView>
        </ServicesContext>
      </Provider>
    )
  }

  return { App, store, stopSagas }
}

const styles = StyleSheet.create({
  root: { flex: 1 }
})
