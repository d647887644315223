// The audio on disk is the source of truth. Once the Library is shown, the rows are reconciled with it.
// Only what the launch found takes part, so a recording that starts meanwhile is never touched.

import { call, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { finishDeletion } from '#core/deletion/sagas.js'
import { guardSaga } from '#core/errors/guard-saga.js'
import { joinRequested } from '#core/join/actions.js'
import { createAudioChanges, removeJoinedSegments, retryPendingJoins } from '#core/join/sagas.js'
import { isUnfinished, selectRecording } from '#core/library/selectors.js'
import { recordingsAdded, recordingUpdated } from '#core/library/slice.js'
import { noticeRaised } from '#core/notices/slice.js'
import { measureRecordingFiles } from '#storage/join-recording.js'
import { createRecordingRow } from '#storage/library-schema.js'
import { listRecordingFiles, removeDirectoryWithoutAudio } from '#storage/recording-files.js'
import { appendNameSuffix } from '#storage/recording-name.js'

import { recoveredRecordingKept } from './slice.js'

// Each change of the library saves all of it, so restored rows enter it complete and in batches.
const RESTORE_BATCH_SIZE = 100

const readJoinedFile = guardSaga('readJoinedFile', measureRecordingFiles, null)

/** Returns a row for a directory that has none, or null when the directory holds no audio. */
function * createRowFromFiles (recordingId) {
  const { fileSystem } = yield getContext('services')
  if (yield call(removeDirectoryWithoutAudio, fileSystem, recordingId)) return null
  const { hasJoinedFile, modifiedAt } = yield call(listRecordingFiles, fileSystem, recordingId)
  const recording = createRecordingRow({ id: recordingId, createdAt: modifiedAt, status: hasJoinedFile ? 'saved' : 'finalizing' })
  const { audioFields } = (hasJoinedFile && (yield call(readJoinedFile, { fileSystem, recordingId }))) || {}
  // A row without a filePath goes to the join, which reads its segments or marks it as damaged.
  return audioFields ? { ...recording, ...createAudioChanges({ recording, audioFields, joinedStatus: 'saved' }) } : recording
}

function * restoreRows (recordingIds) {
  const rows = []
  for (const recordingId of recordingIds) {
    const row = yield call(guardSaga('restoreRow', createRowFromFiles, null), recordingId)
    if (row) rows.push(row)
  }
  if (rows.length > 0) yield put(recordingsAdded(rows))
  return rows
}

function * restoreMissingRows ({ library, directoryIds, isLibraryLost }) {
  const knownIds = new Set(library.recordings.map(({ id }) => id))
  const missingIds = directoryIds.filter(id => !knownIds.has(id))
  const restoredRows = []
  for (let index = 0; index < missingIds.length; index += RESTORE_BATCH_SIZE) {
    restoredRows.push(...(yield call(restoreRows, missingIds.slice(index, index + RESTORE_BATCH_SIZE))))
  }

  // An unfinished row gets the recovery dialog, which needs no notice beside it.
  if (isLibraryLost || !restoredRows.every(isUnfinished)) {
    yield put(noticeRaised({ kind: 'libraryRebuilt', recordingCount: restoredRows.length }))
  }
  return restoredRows
}

export function * reconcileLibrary (storedData) {
  const { library, trashedIds } = storedData
  const deletedIds = new Set([...trashedIds, ...library.recordings.filter(row => row.deletedAt).map(({ id }) => id)])
  // Deletions go first, because the joins may need their space.
  if (deletedIds.size > 0) yield call(finishDeletion, [...deletedIds])

  const keptRows = library.recordings.filter(({ id }) => !deletedIds.has(id))
  const segmentOwnerIds = new Set(library.segments.map(({ recordingId }) => recordingId))
  for (const { id, filePath } of keptRows) {
    if (filePath && segmentOwnerIds.has(id)) yield call(removeJoinedSegments, id)
  }

  const restoredRows = yield call(restoreMissingRows, storedData)
  yield call(retryPendingJoins)
  for (const row of [...keptRows, ...restoredRows]) {
    const isInterrupted = isUnfinished(row) || row.status === 'damaged'
    if (isInterrupted) yield put(joinRequested({ recordingId: row.id, joinedStatus: 'recovered' }))
  }
}

function * keepRecoveredRecording ({ payload: recordingId }) {
  const recording = yield select(selectRecording, recordingId)
  if (recording?.status !== 'recovered') return
  const changes = { status: 'saved', name: appendNameSuffix(recording.name, ' (recovered)') }
  yield put(recordingUpdated({ recordingId, changes }))
}

export function * watchRecovery () {
  yield takeEvery(recoveredRecordingKept.type, guardSaga('keepRecovered', keepRecoveredRecording))
}
