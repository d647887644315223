import { call, delay, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects'
import { v4 as createUuid } from 'uuid'

import { guardSaga } from '#core/errors/guard-saga.js'
import { retryPendingJoins } from '#core/join/sagas.js'
import { selectRecording } from '#core/library/selectors.js'
import { deletionTimeChanged, recordingsRemoved } from '#core/library/slice.js'
import { saveDocuments, saveLibrary } from '#core/persistence/sagas.js'
import { closePlayer } from '#core/player/page-sagas.js'
import { selectPlayerRecordingId } from '#core/player/slice.js'
import { deleteRecordingFiles, removeTombstone } from '#storage/trash.js'

import { deleteRequested, deletionScheduled, deletionSettled, UNDO_TIMEOUT_MS, undoRequested } from './slice.js'

function * removeFilesAndRows (recordingIds) {
  const { fileSystem } = yield getContext('services')
  const jobRunner = yield getContext('jobRunner')
  const removedIds = new Set(recordingIds)
  yield call(jobRunner.cancelJobs, job => job.recordingIds.some(id => removedIds.has(id)))

  for (const recordingId of recordingIds) yield call(deleteRecordingFiles, fileSystem, recordingId)
  yield put(recordingsRemoved(recordingIds))
  if (yield call(saveLibrary)) {
    for (const recordingId of recordingIds) yield call(removeTombstone, fileSystem, recordingId)
  }
}

/** After a failure the rows stay hidden by their deletedAt, and the next launch finishes the deletion. */
export const finishDeletion = guardSaga('deleteRecordings', removeFilesAndRows, 'deleteFailed')

export function * hideRecordings (recordingIds) {
  yield put(deletionTimeChanged({ recordingIds, deletedAt: new Date().toISOString() }))
}

function * deleteAfterUndoTimeout ({ payload: requestedIds }) {
  const recordingIds = yield select(state => requestedIds.filter(id => selectRecording(state, id)?.deletedAt === null))
  if (recordingIds.length === 0) return
  if (recordingIds.includes(yield select(selectPlayerRecordingId))) yield call(closePlayer)

  const deletionId = createUuid()
  yield call(hideRecordings, recordingIds)
  yield put(deletionScheduled({ deletionId, recordingIds, expiresAtMs: Date.now() + UNDO_TIMEOUT_MS }))
  const { undo } = yield race({
    undo: take(action => undoRequested.match(action) && action.payload === deletionId),
    timeout: delay(UNDO_TIMEOUT_MS)
  })
  yield put(deletionSettled(deletionId))

  if (undo) {
    yield put(deletionTimeChanged({ recordingIds, deletedAt: null }))
  } else {
    yield call(finishDeletion, recordingIds)
    // The freed space may be what a save or a join was waiting for.
    yield call(saveDocuments)
    yield call(retryPendingJoins)
  }
}

export function * watchDeletion () {
  yield takeEvery(deleteRequested.type, guardSaga('deleteRecordings', deleteAfterUndoTimeout))
}
