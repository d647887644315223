import { requestBrowserMicrophone } from '#dev/browser/audio-input.js'
import { createBrowserAudioPlayer } from '#dev/browser/audio-player.js'
import { createPersistentFileSystem } from '#dev/browser/persistent-file-system.js'
import { createBrowserRecorder } from '#dev/browser/recorder.js'
import { createBrowserShareSheet } from '#dev/browser/share-sheet.js'
import { createFakeServices } from '#dev/fakes/services.js'

function showNote (note) {
  window.parent.postMessage({ note }, location.origin)
}

/** The fake services, with real recording, playback and storage where the browser has them. */
export async function createBrowserServices (serviceOptions) {
  const fileSystem = await createPersistentFileSystem()
  const fakeServices = createFakeServices({ fileSystem, biometrics: { promptResult: false }, ...serviceOptions })
  const { appState, permissions } = fakeServices
  document.addEventListener('visibilitychange', () => document.hidden ? appState.enterBackground() : appState.enterForeground())

  return {
    ...fakeServices,
    recorder: createBrowserRecorder({ fileSystem, isInForeground: appState.isInForeground, showNote }),
    AudioPlayer: createBrowserAudioPlayer({ fileSystem }),
    shareSheet: { ...fakeServices.shareSheet, ...createBrowserShareSheet({ fileSystem }) },
    permissions: {
      ...permissions,
      requestMicrophone: async () => await permissions.requestMicrophone() && requestBrowserMicrophone(),
      openSettings: async () => showNote('A phone opens its settings here. Clear "Microphone denied", or allow the microphone in the browser.')
    }
  }
}
