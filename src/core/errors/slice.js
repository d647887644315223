import { createSlice } from '@reduxjs/toolkit'

import { getErrorCode } from './error-report.js'

const MAX_ENTRY_COUNT = 50

const slice = createSlice({
  name: 'errors',
  initialState: { entries: [] },
  reducers: {
    // The error itself never enters the store, because its message can contain a path or a name.
    errorOccurred: {
      prepare: (operation, error) => ({ payload: { operation, errorCode: getErrorCode(error) } }),
      reducer (state, { payload }) {
        state.entries = [...state.entries, payload].slice(-MAX_ENTRY_COUNT)
      }
    }
  },
  selectors: {
    selectErrorEntries: state => state.entries
  }
})

export const errorsReducer = slice.reducer
export const { errorOccurred } = slice.actions
export const { selectErrorEntries } = slice.selectors
