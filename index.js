// Hermes has no crypto.getRandomValues, so the polyfill loads before any module that uses it.
import 'react-native-get-random-values'
import * as reactNativeFs from '@dr.pogodin/react-native-fs'
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType
} from '@notifee/react-native'
import { AppRegistry, AppState, NativeEventEmitter, NativeModules, Platform } from 'react-native'
import ReactNativeBiometrics from 'react-native-biometrics'
import reactNativePermissions from 'react-native-permissions'
import Share from 'react-native-share'
import Video from 'react-native-video'
import { createAdSlot } from '#platform/ad-slot.js'
import { createAppState } from '#platform/app-state.js'
import { createAudioPlayer } from '#platform/audio-player/audio-player.jsx'
import { createAudioSession } from '#platform/audio-session.js'
import { createBiometrics } from '#platform/biometrics.js'
import { createDeviceInfo } from '#platform/device-info.js'
import { createFileSystem } from '#platform/file-system.js'
import { createNotificationService } from '#platform/notifications/notification-service.js'
import { createPermissions } from '#platform/permissions.js'
import { createPinHasher } from '#platform/pin-hasher.js'
import { createRecentsPreview } from '#platform/recents-preview.js'
import { createRecorder } from '#platform/recorder.js'
import { createShareSheet } from '#platform/share-sheet.js'
import { createApp } from '#src/app.jsx'
import appConfig from './app.json'

const { HushtapeAudioSession, HushtapePrivacy, HushtapeRecorder, HushtapeStorage } = NativeModules
const notifeeEnums = { AndroidForegroundServiceType, AndroidImportance, AndroidVisibility, AuthorizationStatus, EventType }
const platformName = Platform.OS

// Android destroys the activity and keeps the runtime, so services and the store live at module scope.
const { App } = createApp({
  adSlot: createAdSlot(),
  appState: createAppState({ AppState }),
  AudioPlayer: createAudioPlayer({ Video, platformName }),
  audioSession: createAudioSession({ audioSessionModule: HushtapeAudioSession, NativeEventEmitter }),
  biometrics: createBiometrics({ ReactNativeBiometrics }),
  deviceInfo: createDeviceInfo({ Platform, appVersion: appConfig.version }),
  fileSystem: createFileSystem({ reactNativeFs, storageModule: HushtapeStorage, platformName }),
  notificationService: createNotificationService({ notifee, notifeeEnums, platformName }),
  permissions: createPermissions({ reactNativePermissions, platformName }),
  pinHasher: createPinHasher({ privacyModule: HushtapePrivacy }),
  recentsPreview: createRecentsPreview({ privacyModule: HushtapePrivacy }),
  recorder: createRecorder({ recorderModule: HushtapeRecorder, NativeEventEmitter }),
  shareSheet: createShareSheet({ Share, privacyModule: HushtapePrivacy })
})

AppRegistry.registerComponent(appConfig.name, () => App)
