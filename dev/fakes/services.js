import { createFakeAdSlot } from '#dev/fakes/ad-slot.js'
import { createFakeAppState } from '#dev/fakes/app-state.js'
import { createFakeAudioPlayer } from '#dev/fakes/audio-player.js'
import { createFakeAudioSession } from '#dev/fakes/audio-session.js'
import { createFakeBiometrics } from '#dev/fakes/biometrics.js'
import { createFakeDeviceInfo } from '#dev/fakes/device-info.js'
import { createFakeNotificationService } from '#dev/fakes/notification-service.js'
import { createFakePermissions } from '#dev/fakes/permissions.js'
import { createFakePinHasher } from '#dev/fakes/pin-hasher.js'
import { createFakeRecentsPreview } from '#dev/fakes/recents-preview.js'
import { createFakeRecorder } from '#dev/fakes/recorder.js'
import { createFakeShareSheet } from '#dev/fakes/share-sheet.js'

/**
 * Returns the services for `createApp`. Each option is named after a service and goes to its factory, for example
 * `{ fileSystem, recorder: { hasCaptureTimer: false }, adSlot: { mode: 'fails' } }`.
 */
export function createFakeServices ({ fileSystem, ...options }) {
  const appState = createFakeAppState()
  return {
    fileSystem,
    appState,
    recorder: createFakeRecorder({ fileSystem, isInForeground: appState.isInForeground, ...options.recorder }),
    AudioPlayer: createFakeAudioPlayer({ fileSystem }),
    audioSession: createFakeAudioSession(),
    notificationService: createFakeNotificationService(),
    permissions: createFakePermissions(options.permissions),
    biometrics: createFakeBiometrics(options.biometrics),
    shareSheet: createFakeShareSheet({ fileSystem }),
    pinHasher: createFakePinHasher(),
    recentsPreview: createFakeRecentsPreview(),
    adSlot: createFakeAdSlot(options.adSlot),
    deviceInfo: createFakeDeviceInfo(options.deviceInfo)
  }
}
