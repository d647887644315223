import { call, getContext, put, select, takeEvery } from 'redux-saga/effects'
import { v4 as createUuid } from 'uuid'

import { guardSaga } from '#core/errors/guard-saga.js'
import { selectRecording } from '#core/library/selectors.js'
import { bookmarkAdded } from '#core/library/slice.js'
import { selectPositionMs } from '#core/player/position-slice.js'
import { playerBookmarkRequested, selectPlayerRecordingId } from '#core/player/slice.js'
import { recordingBookmarkRequested, selectActiveRecordingId } from '#core/recorder/slice.js'

const DEFAULT_LABEL_PATTERN = /^Bookmark (\d+)$/
// A double tap, or a second tap while paused, does not add a second bookmark.
const MIN_BOOKMARK_DISTANCE_MS = 500

function createDefaultLabel (bookmarks) {
  const usedNumbers = bookmarks.map(({ label }) => Number(DEFAULT_LABEL_PATTERN.exec(label)?.[1] ?? 0))
  return `Bookmark ${Math.max(bookmarks.length, ...usedNumbers) + 1}`
}

function * addBookmark (recordingId, positionMs) {
  const recording = yield select(selectRecording, recordingId)
  if (!recording) return
  const { bookmarks } = recording
  if (bookmarks.some(bookmark => Math.abs(bookmark.positionMs - positionMs) < MIN_BOOKMARK_DISTANCE_MS)) return
  const bookmark = { id: createUuid(), positionMs: Math.round(positionMs), label: createDefaultLabel(bookmarks) }
  yield put(bookmarkAdded({ recordingId, bookmark }))
}

function * addRecordingBookmark () {
  const recordingId = yield select(selectActiveRecordingId)
  if (!recordingId) return
  // The elapsed time in the store stands still in the background, so the recorder is asked.
  const { recorder } = yield getContext('services')
  const { durationMs } = yield call(recorder.getRecorderStatus)
  yield call(addBookmark, recordingId, durationMs)
}

function * addPlayerBookmark () {
  yield call(addBookmark, yield select(selectPlayerRecordingId), yield select(selectPositionMs))
}

export function * watchBookmarks () {
  yield takeEvery(recordingBookmarkRequested.type, guardSaga('addBookmark', addRecordingBookmark))
  yield takeEvery(playerBookmarkRequested.type, guardSaga('addBookmark', addPlayerBookmark))
}
