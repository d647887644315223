// This state changes 20 times a second, so it is apart from the rest and only small components select it.

import { createSlice, original } from '@reduxjs/toolkit'

import { recorderStatusApplied, recordingStarting, recordingStopped, selectRecorder } from './slice.js'

// About 20 s at 48 kHz, which fills the rolling waveform on a tablet.
const MAX_LEVEL_COUNT = 1000
// No levels arrive in the background. After a longer gap the old ones would be drawn at the wrong time.
const MAX_GAP_MS = 1000

const INITIAL_STATE = {
  elapsedMs: 0,
  // The peaks of the last frames, up to elapsedMs, as a binary string.
  recentPeaks: ''
}

function advanceMeter (state, durationMs, newPeaks = '') {
  const { elapsedMs, recentPeaks } = original(state)
  const keptPeaks = durationMs - elapsedMs > MAX_GAP_MS ? '' : recentPeaks
  state.elapsedMs = Math.max(elapsedMs, durationMs)
  state.recentPeaks = (keptPeaks + newPeaks).slice(-MAX_LEVEL_COUNT)
}

const slice = createSlice({
  name: 'meter',
  initialState: INITIAL_STATE,
  reducers: {
    levelsMeasured (state, { payload: { durationMs, peakLevels } }) {
      advanceMeter(state, durationMs, String.fromCharCode(...peakLevels.slice(-MAX_LEVEL_COUNT)))
    }
  },
  extraReducers: builder => builder
    .addCase(recordingStarting, () => INITIAL_STATE)
    .addCase(recorderStatusApplied, (state, { payload }) => advanceMeter(state, payload.durationMs))
    .addCase(recordingStopped, (state, { payload }) => advanceMeter(state, payload.durationMs)),
  selectors: {
    selectElapsedMs: state => state.elapsedMs,
    selectRecentPeaks: state => state.recentPeaks
  }
})

export const meterReducer = slice.reducer
export const { levelsMeasured } = slice.actions
export const { selectElapsedMs, selectRecentPeaks } = slice.selectors

/** The recording time that is left, or null until the free space is measured. */
export function selectTimeLeftMs (state) {
  const { maxDurationMs } = selectRecorder(state)
  return maxDurationMs === null ? null : Math.max(0, maxDurationMs - selectElapsedMs(state))
}
