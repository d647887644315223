import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'jobs',
  // The running job, once it has taken over half a second: `{ kind, recordingId, fraction }`.
  initialState: { progress: null },
  reducers: {
    jobProgressChanged (state, { payload: progress }) {
      state.progress = progress
    }
  },
  selectors: {
    /** The progress from 0 to 1 of whichever job runs, or null. */
    selectJobProgress: state => state.progress?.fraction ?? null,
    /** The progress from 0 to 1 of the join of this recording, or null. */
    selectJoinProgress: ({ progress }, recordingId) => (
      progress?.kind === 'join' && progress.recordingId === recordingId ? progress.fraction : null
    )
  }
})

export const jobsReducer = slice.reducer
export const { jobProgressChanged } = slice.actions
export const { selectJobProgress, selectJoinProgress } = slice.selectors
