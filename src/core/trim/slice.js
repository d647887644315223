import { createAction, createSlice } from '@reduxjs/toolkit'

import { getTrimPath } from '#core/navigation/routes.js'
import { selectCurrentPath } from '#core/navigation/slice.js'

export const MIN_TRIM_DURATION_MS = 500

/** Opens the Trim page for the recording in the player. */
export const trimOpened = createAction('trim/trimOpened')
export const trimSaveRequested = createAction('trim/trimSaveRequested')
export const trimCancelRequested = createAction('trim/trimCancelRequested')

function clamp (value, min, max) {
  return Math.round(Math.min(Math.max(value, min), max))
}

const slice = createSlice({
  name: 'trim',
  initialState: { recordingId: null, durationMs: 0, range: { startMs: 0, endMs: 0 }, isSaving: false },
  reducers: {
    trimStarted (state, { payload: { recordingId, durationMs } }) {
      Object.assign(state, { recordingId, durationMs, range: { startMs: 0, endMs: durationMs } })
    },
    trimStartMoved ({ range }, { payload: startMs }) {
      range.startMs = clamp(startMs, 0, Math.max(0, range.endMs - MIN_TRIM_DURATION_MS))
    },
    trimEndMoved ({ range, durationMs }, { payload: endMs }) {
      range.endMs = clamp(endMs, range.startMs + MIN_TRIM_DURATION_MS, durationMs)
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
export const { trimStarted, trimStartMoved, trimEndMoved, trimSavingChanged } = slice.actions
export const { selectTrim } = slice.selectors

/** The range that limits playback while the Trim page is shown, otherwise null. */
export function selectTrimRange (state) {
  const { recordingId, range } = selectTrim(state)
  return selectCurrentPath(state) === getTrimPath(recordingId) ? range : null
}
