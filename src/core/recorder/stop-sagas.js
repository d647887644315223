// Nothing here waits on a timer, because Stop can come from the notification while Android has stopped them.

import { call, getContext, put, select } from 'redux-saga/effects'

import { selectIsInForeground } from '#core/app/slice.js'
import { finishDeletion, hideRecordings } from '#core/deletion/sagas.js'
import { guardSaga } from '#core/errors/guard-saga.js'
import { requestJoin } from '#core/join/sagas.js'
import { recordingRenamed, recordingsRemoved, recordingUpdated } from '#core/library/slice.js'
import { ROUTES } from '#core/navigation/routes.js'
import { pageClosed, selectCurrentPath } from '#core/navigation/slice.js'
import { noticeRaised } from '#core/notices/slice.js'
import { playerOpened } from '#core/player/slice.js'
import { estimateSizeBytes } from '#core/settings/recording-options.js'
import { removeDirectoryWithoutAudio } from '#storage/recording-files.js'

import { STOP_NOTIFICATIONS } from './notification-content.js'
import {
  recordingDiscarded, recordingFinalizing, recordingNamed, recordingSaved, recordingStopped, selectNamingRecordingId,
  selectRecorder
} from './slice.js'

const NOTICE_KINDS_BY_STOP_REASON = {
  noSpace: 'stoppedForSpace',
  maxDurationReached: 'stoppedAtMaxDuration',
  failed: 'stoppedByFailure'
}

function * closeWithoutRecording () {
  yield put(recordingDiscarded())
  yield put(pageClosed(ROUTES.recording))
}

function * reportStopReason (transitionReason) {
  const kind = NOTICE_KINDS_BY_STOP_REASON[transitionReason]
  if (!kind) return
  yield put(noticeRaised({ kind }))
  if (yield select(selectIsInForeground)) return
  const { notificationService } = yield getContext('services')
  yield call(guardSaga('showNotification', notificationService.showMessageNotification, null), STOP_NOTIFICATIONS[transitionReason])
}

/** Takes over from a recorder that has stopped, by command or by itself. The join follows in joinStoppedRecording. */
export function * finishRecording ({ durationMs, transitionReason }, { shouldAskForName }) {
  const { fileSystem } = yield getContext('services')
  const { recordingId, format } = yield select(selectRecorder)
  yield put(recordingFinalizing())

  if (durationMs === 0 && (yield call(guardSaga('removeDirectory', removeDirectoryWithoutAudio, null), fileSystem, recordingId))) {
    yield put(recordingsRemoved([recordingId]))
    yield call(closeWithoutRecording)
    yield put(noticeRaised({ kind: 'nothingRecorded' }))
    return
  }

  const sizeBytes = estimateSizeBytes(format.bitrateKbps, durationMs)
  yield put(recordingUpdated({ recordingId, changes: { status: 'finalizing', durationMs, sizeBytes } }))
  yield put(recordingStopped({ recordingId, durationMs, shouldAskForName }))
  if (!shouldAskForName && (yield select(selectCurrentPath)) === ROUTES.recording) yield put(playerOpened(recordingId))
  yield call(reportStopReason, transitionReason)
}

export function * joinStoppedRecording ({ payload: { recordingId } }) {
  yield call(requestJoin, recordingId)
  yield put(recordingSaved(recordingId))
}

export function * stopRecording ({ payload: { shouldAskForName } }) {
  const { recorder } = yield getContext('services')
  yield call(finishRecording, yield call(recorder.stopRecording), { shouldAskForName })
}

export function * discardRecording () {
  const { recorder } = yield getContext('services')
  const { recordingId } = yield select(selectRecorder)
  yield call(recorder.stopRecording)
  yield put(recordingFinalizing())
  yield call(hideRecordings, [recordingId])
  yield call(closeWithoutRecording)
  yield call(finishDeletion, [recordingId])
}

export function * nameRecording ({ payload: name }) {
  const recordingId = yield select(selectNamingRecordingId)
  if (!recordingId) return
  if (name !== null) yield put(recordingRenamed({ recordingId, name }))
  yield put(recordingNamed())
  yield put(playerOpened(recordingId))
}
