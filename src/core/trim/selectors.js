import { selectPositionMs } from '#core/player/position-slice.js'

import { MIN_TRIM_DURATION_MS, selectTrim } from './slice.js'

export function selectHasTrimmedPart (state) {
  const { range, durationMs } = selectTrim(state)
  return range.startMs > 0 || range.endMs < durationMs
}

/** Whether the range would keep its minimum duration with this edge at the playhead. */
export function selectCanMoveEdgeToPlayhead (state, edge) {
  const { startMs, endMs } = { ...selectTrim(state).range, [edge]: selectPositionMs(state) }
  return endMs - startMs >= MIN_TRIM_DURATION_MS
}
