// Create this once, at module scope: notifee needs its handlers before any event or headless task arrives.
// Calls run one at a time, because a display that overtakes a stop would start the foreground service again.
import { createListenerSet } from '#platform/listener-set.js'
import {
  RECORDING_NOTIFICATION_ID,
  createAndroidChannels,
  createIosCategories,
  createMessageNotification,
  createRecordingNotification
} from '#platform/notifications/notification-content.js'
import { createSerialQueue } from '#storage/serial-queue.js'

function createServiceTask () {
  const serviceTask = {}
  serviceTask.completion = new Promise(resolve => { serviceTask.finish = resolve })
  return serviceTask
}

export function createNotificationService ({ notifee, notifeeEnums, platformName }) {
  const { AuthorizationStatus, EventType } = notifeeEnums
  const { subscribe, emitEvent } = createListenerSet()
  const enqueueOperation = createSerialQueue()
  let recordingNotification = null
  let serviceTask = null

  function enqueueInternalOperation (operation) {
    enqueueOperation(operation).catch(error => console.warn(`Notification update failed with code ${error.code}`))
  }

  async function displayNotification (notification) {
    if (platformName === 'android') {
      // No permission check: without the permission the service still runs, with no entry in the drawer.
      await notifee.createChannels(createAndroidChannels(notifeeEnums))
    } else {
      const { authorizationStatus } = await notifee.getNotificationSettings()
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return
      await notifee.setNotificationCategories(createIosCategories())
    }
    await notifee.displayNotification(notification)
  }

  async function removeRecordingNotification () {
    recordingNotification = null
    if (serviceTask) {
      serviceTask.finish()
      serviceTask = null
      await notifee.stopForegroundService()
    }
    await notifee.cancelNotification(RECORDING_NOTIFICATION_ID)
  }

  async function restoreRecordingNotification () {
    if (recordingNotification) await displayNotification(recordingNotification)
  }

  function handleEvent ({ type, detail }) {
    if (detail.notification?.id !== RECORDING_NOTIFICATION_ID) return
    const isPress = type === EventType.PRESS || type === EventType.ACTION_PRESS

    // iOS removes a notification when it is pressed, and Android 14 lets the user swipe an ongoing one away.
    const isRemoved = platformName === 'ios' ? isPress : type === EventType.DISMISSED
    if (isRemoved) enqueueInternalOperation(restoreRecordingNotification)
    if (isPress) emitEvent({ type: type === EventType.PRESS ? 'open' : detail.pressAction.id })
  }

  // The service stays in the foreground until this promise resolves. The runner can start after the stop.
  notifee.registerForegroundService(async () => { await serviceTask?.completion })
  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(async event => handleEvent(event))
  // On iOS the notification outlives a killed process.
  if (platformName === 'ios') enqueueInternalOperation(removeRecordingNotification)

  return {
    showRecordingNotification (content) {
      // Built before it waits in the queue, so that the chronometer starts from the caller's elapsedMs.
      const notification = createRecordingNotification(content, notifeeEnums)
      return enqueueOperation(() => {
        recordingNotification = notification
        serviceTask ??= createServiceTask()
        return displayNotification(notification)
      })
    },
    hideRecordingNotification: () => enqueueOperation(removeRecordingNotification),
    showMessageNotification: content => enqueueOperation(() => displayNotification(createMessageNotification(content))),
    subscribe
  }
}
