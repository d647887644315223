// Renders the whole app on fakes, a real temporary directory and Jest's fake timers.

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

import { seedLibrary } from '#dev/fakes/seed-library.js'
import { createApp } from '#src/app.jsx'

import { createAppProcess } from './app-process.js'
import { createTemporaryFileSystem, listFiles, readDocument } from './temporary-file-system.js'

export { createRecording } from '#dev/fakes/seed-library.js'

afterEach(() => {
  jest.restoreAllMocks()
})

/** Advances the timers, and lets every promise and render that follows from them settle. */
export async function advanceTime (durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Runs operation, such as a control of a fake, and lets the app settle. */
export async function runAndSettle (operation) {
  await act(async () => { await operation() })
  await advanceTime(0)
}

function escapePattern (text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
}

function simulateAndroid () {
  const handlers = []
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
    handlers.push(handler)
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) }
  })
  return () => handlers.toReversed().some(handler => handler())
}

async function launchApp ({ fileSystem, serviceOptions, interceptOperation, beforeLaunch, dispatchBack }) {
  const { services, onKill, killProcess } = createAppProcess({ fileSystem, serviceOptions, interceptOperation })
  await beforeLaunch?.({ services })
  const { App, store, stopSagas } = createApp(services)
  onKill(stopSagas)
  render(<App />)
  await advanceTime(0)

  const app = {
    services,
    store,
    fileSystem,
    getButton: name => screen.getByRole('button', { name }),
    queryButton: name => screen.queryByRole('button', { name }),
    /** The Library row of a recording. */
    getRow: name => app.getButton(new RegExp(`^${escapePattern(name)},`)),
    queryRow: name => app.queryButton(new RegExp(`^${escapePattern(name)},`)),
    pressButton: name => runAndSettle(() => fireEvent.press(app.getButton(name))),
    openRecording: name => runAndSettle(() => fireEvent.press(app.getRow(name))),
    typeText: (label, text) => runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text)),

    /** Needs the option `platform: 'android'`. Resolves with false when the press would leave the app. */
    async pressAndroidBack () {
      let isHandled
      await runAndSettle(() => { isHandled = dispatchBack() })
      return isHandled
    },

    /** Records durationMs of audio without advancing any timer. */
    captureAudio: durationMs => runAndSettle(() => services.recorder.captureAudio(durationMs)),
    enterBackground: () => runAndSettle(services.appState.enterBackground),
    enterForeground: () => runAndSettle(services.appState.enterForeground),

    /** The clock advances and the recorder captures, but no JavaScript timer fires, as on Android. */
    async suspendFor (durationMs) {
      await app.enterBackground()
      await app.captureAudio(durationMs)
      jest.setSystemTime(Date.now() + durationMs)
      await app.enterForeground()
    },

    /** Mounts a new React tree on the same store, as Android does after destroying the activity. */
    async remount () {
      screen.unmount()
      render(<App />)
      await advanceTime(0)
    },

    /** Kills the process and launches a new one on the same files. Resolves with the new app. */
    relaunch (options) {
      act(killProcess)
      screen.unmount()
      return launchApp({ fileSystem, serviceOptions, dispatchBack, ...options })
    },

    /** Paths relative to the data directory. */
    listDataFiles: () => listFiles(fileSystem.dataDirectory),
    listAudioFiles: () => app.listDataFiles().filter(path => /\.(m4a|aac)$/.test(path)),
    listCacheFiles: () => listFiles(fileSystem.cacheDirectory),
    readStoredRecordings: () => readDocument(fileSystem, 'library.json').recordings,
    readStoredSettings: () => readDocument(fileSystem, 'settings.json').settings
  }
  return app
}

/**
 * Without recordings and settings, the app starts as a fresh install. The recorder captures only through
 * captureAudio, unless serviceOptions has `recorder: { hasCaptureTimer: true }`.
 */
export async function renderApp ({ recordings, settings, platform = 'ios', serviceOptions, ...launchOptions } = {}) {
  const fileSystem = createTemporaryFileSystem()
  if (recordings || settings) await seedLibrary({ fileSystem, recordings, settings })
  return launchApp({
    fileSystem,
    serviceOptions: { ...serviceOptions, recorder: { hasCaptureTimer: false, ...serviceOptions?.recorder } },
    dispatchBack: platform === 'android' ? simulateAndroid() : null,
    ...launchOptions
  })
}
