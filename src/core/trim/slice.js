import { createAction, createSlice } from '@reduxjs/toolkit'

import { getTrimPath } from '#core/navigation/routes.js'
import { selectCurrentPath } from '#core/navigation/slice.js'
import { clampPosition, roundPosition } from '#core/player/position-math.js'

export const MIN_TRIM_DURATION_MS = 500

/** Opens the Trim page for the recording in the player. */
export const trimOpened = createAction('trim/trimOpened')
/** `{ edge, positionMs }`, where edge is 'startMs' or 'endMs'. The playhead follows the edge. */
export const trimEdgeAdjustRequested = createAction('trim/trimEdgeAdjustRequested')
/** `{ edge, offsetMs }`. The playhead follows the edge. */
export const trimEdgeStepRequested = createAction('trim/trimEdgeStepRequested')
/** The payload is the edge. A preview keeps playing. */
export const trimEdgeAtPlayheadRequested = createAction('trim/trimEdgeAtPlayheadRequested')
export const trimSaveRequested = createAction('trim/trimSaveRequested')
export const trimCancelRequested = createAction('trim/trimCancelRequested')

const slice = createSlice({
  name: 'trim',
  initialState: { recordingId: null, durationMs: 0, range: { startMs: 0, endMs: 0 }, isSaving: false },
  reducers: {
    trimStarted (state, { payload: { recordingId, durationMs } }) {
      Object.assign(state, { recordingId, durationMs, range: { startMs: 0, endMs: durationMs } })
    },
    /** `{ edge, positionMs }`. The position is rounded to 0.1 s, except at the end of the recording, and clamped. */
    trimEdgeMoved ({ range, durationMs }, { payload: { edge, positionMs } }) {
      const roundedMs = roundPosition(positionMs, durationMs)
      range[edge] = edge === 'startMs'
        ? clampPosition(roundedMs, 0, Math.max(0, range.endMs - MIN_TRIM_DURATION_MS))
        : clampPosition(roundedMs, range.startMs + MIN_TRIM_DURATION_MS, durationMs)
    },
    trimSavingChanged (state, { payload: isSaving }) {
      state.isSaving = isSaving
    }
  },
  selectors: {
    selectTrim: state => state
  }
})

export const trimReducer = slice.reducer
export const { trimStarted, trimEdgeMoved, trimSavingChanged } = slice.actions
export const { selectTrim } = slice.selectors

/** The range that limits playback while the Trim page is shown, otherwise null. */
export function selectTrimRange (state) {
  const { recordingId, range } = selectTrim(state)
  return selectCurrentPath(state) === getTrimPath(recordingId) ? range : null
}
