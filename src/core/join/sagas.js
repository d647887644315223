import { call, getContext, put, select, take, takeEvery } from 'redux-saga/effects'

import { AudioFormatError } from '#audio/audio-format-error.js'
import { getErrorCode } from '#core/errors/error-report.js'
import { guardSaga } from '#core/errors/guard-saga.js'
import { errorOccurred } from '#core/errors/slice.js'
import { JobCancelledError } from '#core/jobs/job-runner.js'
import { runFileJob } from '#core/jobs/sagas.js'
import { isUnfinished, selectRecording, selectRecordings, selectSegments } from '#core/library/selectors.js'
import { recordingUpdated } from '#core/library/slice.js'
import { saveLibrary } from '#core/persistence/sagas.js'
import { estimateBitrateKbps } from '#core/settings/recording-options.js'
import { joinRecordingFiles, measureRecordingFiles } from '#storage/join-recording.js'
import { removeSegmentFiles } from '#storage/recording-files.js'

import { joinRequested, joinSettled } from './actions.js'

function isUnread (recording) {
  return isUnfinished(recording) || recording.status === 'damaged' || recording.durationMs === 0
}

/** Returns the changes to a row whose audio has been read. */
export function createAudioChanges ({ recording, audioFields, joinedStatus }) {
  const { durationMs, sizeBytes } = audioFields
  return {
    ...audioFields,
    status: isUnread(recording) ? joinedStatus : recording.status,
    bitrateKbps: recording.bitrateKbps || estimateBitrateKbps(sizeBytes, durationMs),
    bookmarks: recording.bookmarks.map(bookmark => ({ ...bookmark, positionMs: Math.min(bookmark.positionMs, durationMs) }))
  }
}

/** Runs joinRecordingFiles or measureRecordingFiles, and puts what it found into the row. */
function * readAudioIntoRow (readFiles, { recordingId, joinedStatus }) {
  const { audioFields, segments } = yield call(runFileJob, { kind: 'join', recordingIds: [recordingId] }, readFiles, { recordingId })
  const recording = yield select(selectRecording, recordingId)
  if (!recording) return
  yield put(recordingUpdated({ recordingId, changes: createAudioChanges({ recording, audioFields, joinedStatus }), segments }))
}

/** Removes the segments of a joined recording. The row is saved first, and lists them until they are gone. */
export const removeJoinedSegments = guardSaga('removeSegments', function * removeSegments (recordingId) {
  const { fileSystem } = yield getContext('services')
  yield call(saveLibrary)
  yield call(removeSegmentFiles, fileSystem, recordingId)
  yield put(recordingUpdated({ recordingId, segments: [] }))
}, null)

function * markDamaged (recordingId) {
  yield put(recordingUpdated({ recordingId, changes: { status: 'damaged' } }))
}

/** Makes a recording that could not be joined playable from its segments. */
function * keepSegments (request) {
  const { recordingId, joinedStatus } = request
  try {
    yield call(readAudioIntoRow, measureRecordingFiles, request)
  } catch (error) {
    if (error instanceof JobCancelledError) return
    yield put(errorOccurred('measureSegments', error))
    if (error instanceof AudioFormatError) return yield call(markDamaged, recordingId)
    // A read error says nothing about the audio. A row whose duration is unknown waits for the next launch.
    const recording = yield select(selectRecording, recordingId)
    if (recording?.durationMs > 0) yield put(recordingUpdated({ recordingId, changes: { status: joinedStatus } }))
  }
}

function * joinRecording ({ payload: request }) {
  const { recordingId } = request
  let failure = null
  try {
    yield call(readAudioIntoRow, joinRecordingFiles, request)
    if ((yield select(selectSegments, recordingId)).length > 0) yield call(removeJoinedSegments, recordingId)
  } catch (error) {
    failure = { code: getErrorCode(error), missingBytes: error.missingBytes }
    const recording = yield select(selectRecording, recordingId)
    if (error instanceof JobCancelledError || !recording) return
    yield put(errorOccurred('join', error))
    if (error instanceof AudioFormatError) yield call(markDamaged, recordingId)
    else if (isUnread(recording)) yield call(keepSegments, request)
  } finally {
    yield put(joinSettled({ recordingId, failure }))
  }
}

/**
 * Joins a recording and returns the failure, or null. The join runs in its own task, so that cancelling the
 * caller cannot separate the commit of the file from the update of the row.
 */
export function * requestJoin (recordingId, joinedStatus = 'saved') {
  yield put(joinRequested({ recordingId, joinedStatus }))
  const { payload } = yield take(action => joinSettled.match(action) && action.payload.recordingId === recordingId)
  return payload.failure
}

/** Returns the row with its filePath, joining it first if needed. Throws when it cannot be joined. */
export function * requireJoinedRecording (recordingId) {
  const { filePath } = yield select(selectRecording, recordingId)
  const failure = filePath ? null : yield call(requestJoin, recordingId)
  if (failure) throw Object.assign(new Error(`Join failed with code ${failure.code}`), failure)
  return yield select(selectRecording, recordingId)
}

export function * retryPendingJoins () {
  for (const { id, filePath, deletedAt, status } of yield select(selectRecordings)) {
    const isPending = !filePath && !deletedAt && (status === 'saved' || status === 'recovered')
    if (isPending) yield put(joinRequested({ recordingId: id, joinedStatus: status }))
  }
}

export function * watchJoins () {
  yield takeEvery(joinRequested.type, guardSaga('join', joinRecording))
}
