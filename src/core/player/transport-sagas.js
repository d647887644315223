import { call, put, select } from 'redux-saga/effects'

import { findSkipTargetMs } from '#audio/silence.js'
import { errorOccurred } from '#core/errors/slice.js'
import { selectIsLockDue } from '#core/lock/slice.js'
import { selectSettings, settingsChanged } from '#core/settings/slice.js'
import { selectTrimRange } from '#core/trim/slice.js'
import { PLAYBACK_SPEEDS } from '#storage/settings-schema.js'

import { isAudioMissing, saveLastPosition } from './page-sagas.js'
import { positionChanged, selectIsSourcePending, selectPlaybackPositionMs } from './position-slice.js'
import { selectHasEnded, selectIsPlaybackBlocked, selectPlayerRecording, selectSkippedRanges } from './selectors.js'
import {
  pauseRequested, playbackFailed, playbackStarted, playbackStopped, selectIsPlaying, selectPlaybackRecordingId,
  selectSource, sourceRequested
} from './slice.js'

// Bounds what a crash loses of the position, without saving the library on every progress tick.
const POSITION_SAVE_INTERVAL_MS = 60_000

function * endPlayback () {
  const { durationMs } = yield select(selectPlayerRecording)
  yield put(positionChanged(durationMs))
  yield put(playbackStopped())
}

function * seekTo (requestedPositionMs) {
  const recording = yield select(selectPlayerRecording)
  if (!recording) return
  if (requestedPositionMs >= recording.durationMs) return yield call(endPlayback)
  yield put(positionChanged(Math.max(0, Math.round(requestedPositionMs))))
  if (yield select(selectPlaybackRecordingId)) yield put(sourceRequested())
}

export function * seekToPosition ({ payload: positionMs }) {
  yield call(seekTo, positionMs)
}

export function * skipPlayback ({ payload: offsetMs }) {
  yield call(seekTo, (yield select(selectPlaybackPositionMs)) + offsetMs)
}

export function * startPlayback () {
  if ((yield select(selectIsPlaybackBlocked)) || !(yield select(selectPlayerRecording))) return
  const trimRange = yield select(selectTrimRange)
  const positionMs = yield select(selectPlaybackPositionMs)
  if (trimRange && (positionMs < trimRange.startMs || positionMs >= trimRange.endMs)) yield call(seekTo, trimRange.startMs)
  else if (yield select(selectHasEnded)) yield call(seekTo, 0)

  yield put(playbackStarted())
  if (!(yield select(selectSource))) yield put(sourceRequested())
}

export function * applySystemPlaybackChange ({ payload: isPlaying }) {
  if (!isPlaying) yield put(pauseRequested())
  else if (yield select(selectIsLockDue, Date.now())) yield put(playbackStopped())
  else yield call(startPlayback)
}

export function * trackProgress ({ payload: sourcePositionMs }) {
  const source = yield select(selectSource)
  if (!source || !(yield select(selectIsPlaying)) || (yield select(selectIsSourcePending))) return
  // The position reaches endMs only when the AudioPlayer reports the end.
  const positionMs = Math.min(source.offsetMs + sourcePositionMs, source.endMs - 1)

  const trimRange = yield select(selectTrimRange)
  if (trimRange && positionMs >= trimRange.endMs) {
    yield put(pauseRequested())
    return yield call(seekTo, trimRange.endMs)
  }
  // The preview of a trim plays exactly what will be saved, pauses included.
  const skipTargetMs = trimRange ? null : findSkipTargetMs(yield select(selectSkippedRanges), positionMs)
  if (skipTargetMs !== null) return yield call(seekTo, skipTargetMs)

  yield put(positionChanged(positionMs))
  const { lastPositionMs } = yield select(selectPlayerRecording)
  if (Math.abs(positionMs - lastPositionMs) >= POSITION_SAVE_INTERVAL_MS) yield call(saveLastPosition)
}

/** Continues with the next segment, or ends the playback after the last source. */
export function * advanceSource () {
  const source = yield select(selectSource)
  if (source && !(yield select(selectIsSourcePending))) yield call(seekTo, source.endMs)
}

export function * failPlayback () {
  const recording = yield select(selectPlayerRecording)
  yield put(errorOccurred('playAudio', { code: 'failed' }))
  yield put(playbackFailed('failed'))
  if (recording && (yield call(isAudioMissing, recording))) yield put(playbackFailed('missing'))
}

export function * cycleSpeed () {
  const { playbackSpeed } = yield select(selectSettings)
  const nextIndex = (PLAYBACK_SPEEDS.indexOf(playbackSpeed) + 1) % PLAYBACK_SPEEDS.length
  yield put(settingsChanged({ playbackSpeed: PLAYBACK_SPEEDS[nextIndex] }))
}
