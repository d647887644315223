import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'persistence',
  // Whether the last save of each document failed.
  initialState: { settings: false, library: false },
  reducers: {
    saveSettled (state, { payload: { documentName, hasFailed } }) {
      state[documentName] = hasFailed
    }
  },
  selectors: {
    selectHasFailedSave: state => state.settings || state.library
  }
})

export const persistenceReducer = slice.reducer
export const { saveSettled } = slice.actions
export const { selectHasFailedSave } = slice.selectors
