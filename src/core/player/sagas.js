import { call, cancel, fork, put, race, select, take, takeEvery, takeLatest } from 'redux-saga/effects'

import { appBackgrounded } from '#core/app/slice.js'
import { guardSaga } from '#core/errors/guard-saga.js'
import { selectIsLocked } from '#core/lock/slice.js'
import { pageClosed } from '#core/navigation/slice.js'
import { takeEveryChange, waitForChange } from '#core/saga-effects.js'

import { loadRecordingFiles, openPlayer, saveLastPosition } from './page-sagas.js'
import { selectPlayerRecording } from './selectors.js'
import {
  pauseRequested, playbackFailed, playbackStopped, playerLoaded, playerOpened, playRequested, seekRequested,
  selectIsPlaying, selectPlaybackRecordingId, selectSource, skipRequested, sourceEnded, sourceFailed, sourceProgressed,
  sourceRequested, speedCycleRequested, systemPlaybackChanged
} from './slice.js'
import { clearSegmentCache, loadSource } from './source-sagas.js'
import {
  advanceSource, applySystemPlaybackChange, cycleSpeed, failPlayback, seekToPosition, skipPlayback, startPlayback, trackProgress
} from './transport-sagas.js'

const selectPlayerFilePath = state => selectPlayerRecording(state)?.filePath
const selectIsPausedWhileLocked = state => selectIsLocked(state) && !selectIsPlaying(state) && selectSource(state) !== null

/** Loads the files of the recording, and moves the playback to the joined file when a join completes. */
function * followRecordingFiles () {
  const loadFiles = guardSaga('loadRecordingFiles', loadRecordingFiles, null)
  const filePath = yield select(selectPlayerFilePath)
  const loadTask = yield fork(loadFiles)
  if (filePath !== null) return

  yield call(waitForChange, selectPlayerFilePath, filePath)
  yield cancel(loadTask)
  if (yield select(selectPlaybackRecordingId)) yield put(sourceRequested())
  yield call(loadFiles)
}

function * loadSourceUntilStopped () {
  yield race([call(loadSource), take([playbackStopped.type, playbackFailed.type, playerLoaded.type])])
}

/** Stopping removes the lock-screen controls, which could otherwise resume the playback without the PIN. */
function * stopPausedPlayback (isPausedWhileLocked) {
  if (isPausedWhileLocked) yield put(playbackStopped())
}

export function * watchPlayer () {
  yield takeEvery(playerOpened.type, guardSaga('openPlayer', openPlayer))
  yield takeLatest(playerLoaded.type, followRecordingFiles)
  yield takeLatest(sourceRequested.type, guardSaga('loadSource', loadSourceUntilStopped))
  yield takeEvery(playRequested.type, guardSaga('startPlayback', startPlayback))
  yield takeEvery(seekRequested.type, guardSaga('seekPlayback', seekToPosition))
  yield takeEvery(skipRequested.type, guardSaga('seekPlayback', skipPlayback))
  yield takeEvery(speedCycleRequested.type, guardSaga('cycleSpeed', cycleSpeed))
  yield takeEvery(sourceProgressed.type, guardSaga('trackProgress', trackProgress))
  yield takeEvery(sourceEnded.type, guardSaga('advanceSource', advanceSource))
  yield takeEvery(sourceFailed.type, guardSaga('failPlayback', failPlayback, null))
  yield takeEvery(systemPlaybackChanged.type, guardSaga('startPlayback', applySystemPlaybackChange))
  yield takeEvery([pauseRequested.type, playbackStopped.type, pageClosed.type, appBackgrounded.type], saveLastPosition)
  yield takeEvery([playerLoaded.type, playbackStopped.type], guardSaga('clearSegmentCache', clearSegmentCache, null))
  yield takeEveryChange(selectIsPausedWhileLocked, stopPausedPlayback)
}
