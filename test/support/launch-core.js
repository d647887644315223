// Runs the store and the sagas without any view, for tests that launch the app hundreds of times.

import { createStore } from '#core/store.js'

import { createAppProcess } from './app-process.js'

export async function launchCore ({ fileSystem, interceptOperation, recorderOptions }) {
  const serviceOptions = { recorder: { hasCaptureTimer: false, ...recorderOptions } }
  const { services, isKilled, onKill, killProcess } = createAppProcess({ fileSystem, serviceOptions, interceptOperation })
  const { store, stopSagas } = createStore(services)
  onKill(stopSagas)
  await jest.advanceTimersByTimeAsync(0)

  /** Starts operation and lets the app settle. It is not awaited, because it never settles after a kill. */
  async function runAndSettle (operation, durationMs = 0) {
    if (isKilled()) return
    operation()
    await jest.advanceTimersByTimeAsync(durationMs)
  }

  return {
    services,
    store,
    killProcess,
    runAndSettle,
    dispatchAction: (action, durationMs) => runAndSettle(() => store.dispatch(action), durationMs),
    captureAudio: durationMs => runAndSettle(() => services.recorder.captureAudio(durationMs)),
    getRecordings: () => store.getState().library.recordings
  }
}
