// The ongoing notification, and with it the Android foreground service, follows the store.

import { call, getContext, select } from 'redux-saga/effects'

import { selectIsInForeground } from '#core/app/slice.js'
import { guardSaga } from '#core/errors/guard-saga.js'
import { waitForChange, waitUntil } from '#core/saga-effects.js'

import { createNotification, selectNotificationFields } from './notification-content.js'

/** Returns whether the service runs afterwards. */
function * updateNotification (fields) {
  const { notificationService, recorder } = yield getContext('services')
  if (!fields) {
    yield call(notificationService.hideRecordingNotification)
    return false
  }
  // A status request would wait behind the start.
  const elapsedMs = fields.state === 'starting' ? 0 : (yield call(recorder.getRecorderStatus)).durationMs
  yield call(notificationService.showRecordingNotification, createNotification(fields, elapsedMs))
  return true
}

export function * watchRecordingNotification () {
  let fields = null
  let isServiceRunning = false
  while (true) {
    yield call(waitForChange, selectNotificationFields, fields)
    // Starting a microphone service from the background crashes the process. Updating a running one is allowed.
    if (!isServiceRunning) yield call(waitUntil, selectIsInForeground)
    fields = yield select(selectNotificationFields)
    isServiceRunning = (yield call(guardSaga('showNotification', updateNotification, null), fields)) ?? isServiceRunning
  }
}
