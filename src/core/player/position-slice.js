// This state changes with every progress tick, so it is apart from the rest and only small components select it.

import { createSlice, isAnyOf } from '@reduxjs/toolkit'

import { playbackFailed, playbackStopped, playerLoaded, seekRequested, sourceLoaded, sourceRequested } from './slice.js'

const slice = createSlice({
  name: 'position',
  initialState: {
    positionMs: 0,
    // The position under the user's finger, or null.
    scrubPositionMs: null,
    // While true, the AudioPlayer still reports the position from before the seek.
    isSourcePending: false
  },
  reducers: {
    positionChanged (state, { payload: positionMs }) {
      state.positionMs = positionMs
    },
    /** Shows a position during a drag, without seeking. null cancels the scrub. */
    scrubMoved (state, { payload: scrubPositionMs }) {
      state.scrubPositionMs = scrubPositionMs
    }
  },
  extraReducers: builder => builder
    .addCase(playerLoaded, (state, { payload: { positionMs } }) => ({ positionMs, scrubPositionMs: null, isSourcePending: false }))
    .addCase(seekRequested, state => {
      state.scrubPositionMs = null
    })
    .addCase(sourceRequested, state => {
      state.isSourcePending = true
    })
    .addMatcher(isAnyOf(sourceLoaded, playbackStopped, playbackFailed), state => {
      state.isSourcePending = false
    }),
  selectors: {
    /** The position to show: that of the scrub during a drag, otherwise that of the playback. */
    selectPositionMs: state => state.scrubPositionMs ?? state.positionMs,
    selectPlaybackPositionMs: state => state.positionMs,
    selectIsScrubbing: state => state.scrubPositionMs !== null,
    selectIsSourcePending: state => state.isSourcePending
  }
})

export const positionReducer = slice.reducer
export const { positionChanged, scrubMoved } = slice.actions
export const { selectPositionMs, selectPlaybackPositionMs, selectIsScrubbing, selectIsSourcePending } = slice.selectors
