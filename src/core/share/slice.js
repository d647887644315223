import { createAction, createSlice } from '@reduxjs/toolkit'

/** The payload is an array of recording ids. */
export const shareRequested = createAction('share/shareRequested')
export const shareCancelRequested = createAction('share/shareCancelRequested')
export const errorReportShareRequested = createAction('share/errorReportShareRequested')

const slice = createSlice({
  name: 'share',
  // The number of recordings being copied, once that has taken over half a second; otherwise 0.
  initialState: { preparingCount: 0 },
  reducers: {
    sharePreparingChanged (state, { payload: preparingCount }) {
      state.preparingCount = preparingCount
    }
  },
  selectors: {
    selectSharePreparingCount: state => state.preparingCount
  }
})

export const shareReducer = slice.reducer
export const { sharePreparingChanged } = slice.actions
export const { selectSharePreparingCount } = slice.selectors
