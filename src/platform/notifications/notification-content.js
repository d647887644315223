export const RECORDING_NOTIFICATION_ID = 'recording'

const MESSAGE_NOTIFICATION_ID = 'message'
const RECORDING_CHANNEL_ID = 'recording'
const MESSAGE_CHANNEL_ID = 'messages'
const SMALL_ICON_NAME = 'ic_notification'
const OPEN_APP_PRESS_ACTION = { id: 'default' }

const ACTION_TITLE_BY_ID = { pause: 'Pause', resume: 'Resume', bookmark: 'Bookmark', stop: 'Stop' }

// Android shows at most three actions.
const ACTION_IDS_BY_STATE = {
  starting: [],
  recording: ['pause', 'bookmark', 'stop'],
  paused: ['resume', 'bookmark', 'stop'],
  saving: []
}

// The `alert` option is the predecessor of `banner` and `list` and also defaults to true.
const SILENT_PRESENTATION = { alert: false, banner: false, sound: false, badge: false, list: true }

export function createAndroidChannels ({ AndroidImportance, AndroidVisibility }) {
  // Some lock screens hide channels of low importance. A channel without `sound` is silent.
  const shared = { importance: AndroidImportance.DEFAULT, visibility: AndroidVisibility.PUBLIC }
  return [
    { ...shared, id: RECORDING_CHANNEL_ID, name: 'Recording in progress', vibration: false, badge: false },
    { ...shared, id: MESSAGE_CHANNEL_ID, name: 'Recording alerts' }
  ]
}

/** One category per recording state. iOS may refuse to start capture in the background, so Resume opens the app. */
export function createIosCategories () {
  return Object.entries(ACTION_IDS_BY_STATE).map(([state, actionIds]) => ({
    id: state,
    actions: actionIds.map(id => ({ id, title: ACTION_TITLE_BY_ID[id], foreground: id === 'resume' }))
  }))
}

export function createRecordingNotification ({ state, elapsedMs, title, body }, { AndroidForegroundServiceType, AndroidVisibility }) {
  // The chronometer cannot pause, so it is shown only while recording.
  const chronometer = state === 'recording' ? { showChronometer: true, timestamp: Date.now() - elapsedMs } : {}

  return {
    id: RECORDING_NOTIFICATION_ID,
    title,
    body,
    android: {
      ...chronometer,
      channelId: RECORDING_CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      smallIcon: SMALL_ICON_NAME,
      visibility: AndroidVisibility.PUBLIC,
      pressAction: OPEN_APP_PRESS_ACTION,
      actions: ACTION_IDS_BY_STATE[state].map(id => ({ title: ACTION_TITLE_BY_ID[id], pressAction: { id } }))
    },
    ios: { categoryId: state, foregroundPresentationOptions: SILENT_PRESENTATION }
  }
}

export function createMessageNotification ({ title, body }) {
  return {
    id: MESSAGE_NOTIFICATION_ID,
    title,
    body,
    android: { channelId: MESSAGE_CHANNEL_ID, smallIcon: SMALL_ICON_NAME, pressAction: OPEN_APP_PRESS_ACTION }
  }
}
