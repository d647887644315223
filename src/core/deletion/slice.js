import { createAction, createSlice } from '@reduxjs/toolkit'

export const UNDO_TIMEOUT_MS = 5000

/** The payload is an array of recording ids. */
export const deleteRequested = createAction('deletion/deleteRequested')
/** The payload is a deletionId. */
export const undoRequested = createAction('deletion/undoRequested')

const slice = createSlice({
  name: 'deletion',
  // Each deletion has its own Undo: `{ deletionId, recordingIds, expiresAtMs }`.
  initialState: { pendingDeletions: [] },
  reducers: {
    deletionScheduled (state, { payload: deletion }) {
      state.pendingDeletions.push(deletion)
    },
    deletionSettled (state, { payload: deletionId }) {
      state.pendingDeletions = state.pendingDeletions.filter(deletion => deletion.deletionId !== deletionId)
    }
  },
  selectors: {
    selectPendingDeletions: state => state.pendingDeletions
  }
})

export const deletionReducer = slice.reducer
export const { deletionScheduled, deletionSettled } = slice.actions
export const { selectPendingDeletions } = slice.selectors
