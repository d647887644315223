// Chooses the file that the AudioPlayer plays: the joined file, or the segment that holds the position.

import { call, getContext, put, select } from 'redux-saga/effects'

import { guardSaga } from '#core/errors/guard-saga.js'
import { errorOccurred } from '#core/errors/slice.js'
import { selectSegments } from '#core/library/selectors.js'
import { waitUntil } from '#core/saga-effects.js'
import { resolveDataPath } from '#storage/paths.js'

import { selectPlaybackPositionMs } from './position-slice.js'
import { selectIsAudioDescribed, selectPlayerRecording } from './selectors.js'
import { playbackFailed, sourceLoaded } from './slice.js'

function locateSegment (segments, positionMs) {
  let index = 0
  let offsetMs = 0
  while (index < segments.length - 1 && offsetMs + segments[index].durationMs <= positionMs) {
    offsetMs += segments[index].durationMs
    index++
  }
  return { segment: segments[index], nextSegment: segments[index + 1], offsetMs }
}

function * loadJoinedSource ({ filePath, durationMs }, positionMs) {
  const { fileSystem } = yield getContext('services')
  const source = { path: resolveDataPath(fileSystem, filePath), offsetMs: 0, endMs: durationMs }
  yield put(sourceLoaded({ source, positionMs }))
}

function * loadSegmentSource (recording, positionMs) {
  const segmentCache = yield getContext('segmentCache')
  const { segment, nextSegment, offsetMs } = locateSegment(yield select(selectSegments, recording.id), positionMs)
  if (!segment) return yield put(playbackFailed('missing'))

  const path = yield call(segmentCache.prepareSegment, segment)
  const endMs = nextSegment ? offsetMs + segment.durationMs : recording.durationMs
  yield put(sourceLoaded({ source: { path, offsetMs, endMs }, positionMs }))
  // The next segment is ready before it is needed, which keeps the gap between the two short.
  if (nextSegment) yield call(guardSaga('prepareSegment', segmentCache.prepareSegment, null), nextSegment)
}

export function * loadSource () {
  yield call(waitUntil, selectIsAudioDescribed)
  const recording = yield select(selectPlayerRecording)
  try {
    yield call(recording.filePath ? loadJoinedSource : loadSegmentSource, recording, yield select(selectPlaybackPositionMs))
  } catch (error) {
    yield put(errorOccurred('loadSource', error))
    yield put(playbackFailed('failed'))
  }
}

export function * clearSegmentCache () {
  const segmentCache = yield getContext('segmentCache')
  yield call(segmentCache.clearSegments)
}
