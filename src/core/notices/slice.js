// Messages that wait until the user dismisses them, at most one of each kind. The views own their wording.

import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'notices',
  initialState: { queue: [] },
  reducers: {
    noticeRaised (state, { payload: notice }) {
      const index = state.queue.findIndex(({ kind }) => kind === notice.kind)
      state.queue[index === -1 ? state.queue.length : index] = notice
    },
    noticeDismissed (state, { payload: kind }) {
      state.queue = state.queue.filter(notice => notice.kind !== kind)
    }
  },
  selectors: {
    selectCurrentNotice: state => state.queue[0] ?? null
  }
})

export const noticesReducer = slice.reducer
export const { noticeRaised, noticeDismissed } = slice.actions
export const { selectCurrentNotice } = slice.selectors
