import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'ads',
  initialState: { isLoaded: false, isConsentRequired: false },
  reducers: {
    adStatusChanged (state, { payload: status }) {
      state.isLoaded = status === 'loaded'
      state.isConsentRequired ||= status === 'consentRequired'
    }
  },
  selectors: {
    selectIsAdLoaded: state => state.isLoaded,
    selectIsAdConsentRequired: state => state.isConsentRequired
  }
})

export const adsReducer = slice.reducer
export const { adStatusChanged } = slice.actions
export const { selectIsAdLoaded, selectIsAdConsentRequired } = slice.selectors
