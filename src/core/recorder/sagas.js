// Commands and recorder events go through one queue, so each sees the state that the one before it left.
// An event only triggers a read of the recorder's status: it may be stale by the time it leaves the queue.

import { buffers } from 'redux-saga'
import { actionChannel, call, fork, getContext, put, select, take, takeEvery } from 'redux-saga/effects'

import { appForegrounded, selectIsInForeground } from '#core/app/slice.js'
import { guardSaga } from '#core/errors/guard-saga.js'
import { errorOccurred } from '#core/errors/slice.js'
import { MS_PER_HOUR } from '#core/format-duration.js'
import { recordingUpdated, segmentAdded } from '#core/library/slice.js'
import { ROUTES } from '#core/navigation/routes.js'
import { pagesReplaced } from '#core/navigation/slice.js'
import { estimateDurationMs } from '#core/settings/recording-options.js'
import { createSegmentRow } from '#storage/library-schema.js'
import { parseSegmentPath } from '#storage/paths.js'

import { selectElapsedMs } from './meter-slice.js'
import { watchRecordingNotification } from './notification-sagas.js'
import {
  maxDurationMeasured, recorderStateChanged, recorderStatusApplied, recordingDiscardRequested, recordingNameSubmitted,
  recordingPageRequested, recordingPauseRequested, recordingResumeFailed, recordingResumeRequested, recordingStarted,
  recordingStopped, recordingStopRequested, recordRequested, segmentClosed, selectIsRecordingActive, selectRecorder
} from './slice.js'
import { getRecorderFailure, startRecording } from './start-sagas.js'
import { discardRecording, finishRecording, joinStoppedRecording, nameRecording, stopRecording } from './stop-sagas.js'

// The native recorder enforces both limits. Here they only give the time that is left.
const MAX_DURATION_MS = 12 * MS_PER_HOUR
const STOP_THRESHOLD_BYTES = 20_000_000

const measureMaxDuration = guardSaga('measureFreeSpace', function * readFreeSpace () {
  if (!(yield select(selectIsInForeground)) || !(yield select(selectIsRecordingActive))) return
  const { fileSystem } = yield getContext('services')
  const { format } = yield select(selectRecorder)
  const usableBytes = (yield call(fileSystem.getAvailableBytes)) - STOP_THRESHOLD_BYTES
  const maxDurationMs = (yield select(selectElapsedMs)) + estimateDurationMs(format.bitrateKbps, usableBytes)
  yield put(maxDurationMeasured(Math.min(maxDurationMs, MAX_DURATION_MS)))
}, null)

function * applyRecorderStatus (status) {
  if (status.recorderState === 'idle') return yield call(finishRecording, status, { shouldAskForName: false })
  const { recordingId } = yield select(selectRecorder)
  yield put(recorderStatusApplied(status))
  yield put(recordingUpdated({ recordingId, changes: { status: status.recorderState } }))
}

function * synchronizeRecorder () {
  const { recorder } = yield getContext('services')
  yield call(applyRecorderStatus, yield call(recorder.getRecorderStatus))
}

function * pauseRecording () {
  const { recorder } = yield getContext('services')
  yield call(applyRecorderStatus, yield call(recorder.pauseRecording))
}

function * resumeRecording () {
  const { recorder } = yield getContext('services')
  try {
    yield call(applyRecorderStatus, yield call(recorder.resumeRecording))
  } catch (error) {
    yield put(errorOccurred('resumeRecording', error))
    yield put(recordingResumeFailed(getRecorderFailure(error)))
  }
}

const QUEUED_HANDLERS = {
  [recordingPauseRequested.type]: guardSaga('pauseRecording', pauseRecording),
  [recordingResumeRequested.type]: guardSaga('resumeRecording', resumeRecording),
  [recordingStopRequested.type]: guardSaga('stopRecording', stopRecording),
  [recordingDiscardRequested.type]: guardSaga('discardRecording', discardRecording),
  [recorderStateChanged.type]: guardSaga('getRecorderStatus', synchronizeRecorder),
  // The recorder can change state before its start resolves, and while JavaScript is suspended.
  [recordingStarted.type]: guardSaga('getRecorderStatus', synchronizeRecorder),
  [appForegrounded.type]: guardSaga('getRecorderStatus', synchronizeRecorder)
}

function * processRecorderQueue () {
  const queue = yield actionChannel(Object.keys(QUEUED_HANDLERS), buffers.expanding())
  while (true) {
    const action = yield take(queue)
    if (yield select(selectIsRecordingActive)) yield call(QUEUED_HANDLERS[action.type], action)
  }
}

function * addSegmentRow ({ payload: { path, durationMs } }) {
  yield put(segmentAdded(createSegmentRow({ ...parseSegmentPath(path), durationMs: Math.round(durationMs) })))
}

function * openRecordingPage () {
  if (yield select(selectIsRecordingActive)) yield put(pagesReplaced(ROUTES.recording))
}

export function * watchRecorder () {
  yield fork(processRecorderQueue)
  yield fork(watchRecordingNotification)
  yield takeEvery(recordRequested.type, guardSaga('startRecording', startRecording))
  yield takeEvery(recordingPageRequested.type, openRecordingPage)
  yield takeEvery(segmentClosed.type, guardSaga('addSegment', addSegmentRow))
  yield takeEvery([recorderStatusApplied.type, segmentClosed.type], measureMaxDuration)
  yield takeEvery(recordingStopped.type, guardSaga('join', joinStoppedRecording))
  yield takeEvery(recordingNameSubmitted.type, guardSaga('nameRecording', nameRecording))
}
