import { createAction, createSlice } from '@reduxjs/toolkit'

import { createLastResultSelector, selectRecordings } from '#core/library/selectors.js'

/** The payload is a recording id. Discard is an ordinary deleteRequested. */
export const recoveredRecordingKept = createAction('recovery/recoveredRecordingKept')

const slice = createSlice({
  name: 'recovery',
  initialState: { postponedIds: [] },
  reducers: {
    /** The dialog was closed without an answer. The row stays 'recovered', so the next launch asks again. */
    recoveryPostponed (state, { payload: recordingId }) {
      state.postponedIds.push(recordingId)
    }
  }
})

export const recoveryReducer = slice.reducer
export const { recoveryPostponed } = slice.actions

/** The recovered recording to offer next, or null. */
export const selectOfferedRecording = createLastResultSelector(
  [selectRecordings, state => state.recovery.postponedIds],
  (recordings, postponedIds) => (
    recordings.find(row => row.status === 'recovered' && row.deletedAt === null && !postponedIds.includes(row.id)) ?? null
  )
)
