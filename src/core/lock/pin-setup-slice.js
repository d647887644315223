// The steps of the PIN page in Settings. The digits themselves never enter the store.

import { createAction, createSlice } from '@reduxjs/toolkit'

/** The payload is the mode: 'enable', 'change' or 'disable'. */
export const pinSetupOpened = createAction('pinSetup/pinSetupOpened')
/** The payload is the PIN that was typed for the current step. */
export const setupPinSubmitted = createAction('pinSetup/setupPinSubmitted')

const slice = createSlice({
  name: 'pinSetup',
  initialState: {
    mode: 'enable',
    // 'current', 'new', 'confirm', 'saving' or 'done'.
    step: 'new',
    hasMismatch: false
  },
  reducers: {
    pinStepChanged (state, { payload: { step, hasMismatch = false } }) {
      Object.assign(state, { step, hasMismatch })
    }
  },
  extraReducers: builder => builder.addCase(pinSetupOpened, (state, { payload: mode }) => {
    state.mode = mode
  }),
  selectors: {
    selectPinSetup: state => state
  }
})

export const pinSetupReducer = slice.reducer
export const { pinStepChanged } = slice.actions
export const { selectPinSetup } = slice.selectors
