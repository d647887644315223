// The ongoing notification, and with it the Android foreground service, follows the store.

import { call, getContext } from 'redux-saga/effects'

import { selectIsInForeground } from '#core/app/slice.js'
import { guardSaga } from '#core/errors/guard-saga.js'
import { waitForChange, waitUntil } from '#core/saga-effects.js'

import { createNotification, selectNotificationFields } from './notification-content.js'

function * updateNotification (fields) {
  const { notificationService, recorder } = yield getContext('services')
  if (!fields) return yield call(notificationService.hideRecordingNotification)
  const { durationMs } = yield call(recorder.getRecorderStatus)
  yield call(notificationService.showRecordingNotification, createNotification(fields, durationMs))
}

// Starting a microphone service from the background crashes the process. Updating a running one is allowed.
function selectCanStartService (state) {
  return selectIsInForeground(state) && selectNotificationFields(state) !== null
}

export function * watchRecordingNotification () {
  let shownFields = null
  while (true) {
    if (!shownFields) yield call(waitUntil, selectCanStartService)
    shownFields = yield call(waitForChange, selectNotificationFields, shownFields)
    yield call(guardSaga('showNotification', updateNotification, null), shownFields)
  }
}
