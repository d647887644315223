import { call, put, select } from 'redux-saga/effects'

import { positionChanged, scrubMoved, selectPositionMs } from '#core/player/position-slice.js'
import { playbackStopped, selectPlaybackRecordingId } from '#core/player/slice.js'

import { selectTrim, trimEdgeMoved } from './slice.js'

/** Moves an edge, and the playhead with it, so that the detail waveform shows the cut. */
export function * adjustEdge ({ payload: { edge, positionMs } }) {
  // Without a mounted player, the updates of a drag cause no seeks.
  if (yield select(selectPlaybackRecordingId)) yield put(playbackStopped())
  yield put(trimEdgeMoved({ edge, positionMs }))
  const { range } = yield select(selectTrim)
  yield put(scrubMoved(null))
  yield put(positionChanged(range[edge]))
}

export function * stepEdge ({ payload: { edge, offsetMs } }) {
  const { range } = yield select(selectTrim)
  yield call(adjustEdge, { payload: { edge, positionMs: range[edge] + offsetMs } })
}

export function * moveEdgeToPlayhead ({ payload: edge }) {
  yield put(trimEdgeMoved({ edge, positionMs: yield select(selectPositionMs) }))
}
