// Loads a recording into the player, and remembers where the user stopped listening.

import { call, getContext, put, select } from 'redux-saga/effects'

import { guardSaga } from '#core/errors/guard-saga.js'
import { selectRecording, selectSegments } from '#core/library/selectors.js'
import { recordingUpdated } from '#core/library/slice.js'
import { getPlayerPath } from '#core/navigation/routes.js'
import { pageClosed, pagesReplaced } from '#core/navigation/slice.js'
import { waitUntil } from '#core/saga-effects.js'
import { resolveDataPath } from '#storage/paths.js'
import { readJoinedPeaks, readSegmentPeaks } from '#storage/recording-files.js'

import { selectPlaybackPositionMs } from './position-slice.js'
import { selectHasEnded, selectIsAudioDescribed, selectPlayerRecording } from './selectors.js'
import { framePeaksLoaded, playbackFailed, playerLoaded, selectPlayerRecordingId } from './slice.js'

export function * saveLastPosition () {
  const recordingId = yield select(selectPlayerRecordingId)
  if (!recordingId) return
  const lastPositionMs = (yield select(selectHasEnded)) ? 0 : Math.round(yield select(selectPlaybackPositionMs))
  yield put(recordingUpdated({ recordingId, changes: { lastPositionMs } }))
}

export function * openPlayer ({ payload: recordingId }) {
  const recording = yield select(selectRecording, recordingId)
  if (!recording) return
  if (recordingId !== (yield select(selectPlayerRecordingId))) {
    yield call(saveLastPosition)
    yield put(playerLoaded({ recordingId, positionMs: Math.min(recording.lastPositionMs, recording.durationMs) }))
  }
  yield put(pagesReplaced(getPlayerPath(recordingId)))
}

export function * closePlayer () {
  const recordingId = yield select(selectPlayerRecordingId)
  yield call(saveLastPosition)
  yield put(playerLoaded({ recordingId: null, positionMs: 0 }))
  yield put(pageClosed(getPlayerPath(recordingId)))
}

export function * isAudioMissing ({ filePath }) {
  const { fileSystem } = yield getContext('services')
  return filePath !== null && !(yield call(fileSystem.exists, resolveDataPath(fileSystem, filePath)))
}

const readFramePeaks = guardSaga('readPeaks', function * readPeaks ({ id, filePath, sampleRateHz }) {
  const { fileSystem } = yield getContext('services')
  if (filePath) return yield call(readJoinedPeaks, fileSystem, id)
  return yield call(readSegmentPeaks, fileSystem, yield select(selectSegments, id), sampleRateHz)
}, null)

/** Runs for each recording that the player loads, and again when that recording is joined. */
export function * loadRecordingFiles () {
  yield call(waitUntil, selectIsAudioDescribed)
  const recording = yield select(selectPlayerRecording)
  if (!recording) return
  if (yield call(isAudioMissing, recording)) yield put(playbackFailed('missing'))
  yield put(framePeaksLoaded((yield call(readFramePeaks, recording)) ?? ''))
}
