// What this device offers and holds. Each value is null until it is known.

import { createAction, createSlice } from '@reduxjs/toolkit'

/** Settings became visible, so the values are read again. */
export const deviceRefreshRequested = createAction('device/deviceRefreshRequested')

const slice = createSlice({
  name: 'device',
  initialState: { capabilities: null, biometryType: null, usedBytes: null, availableBytes: null },
  reducers: {
    deviceMeasured (state, { payload: values }) {
      Object.assign(state, values)
    }
  },
  selectors: {
    selectDevice: state => state,
    selectCapabilities: state => state.capabilities,
    selectBiometryType: state => state.biometryType
  }
})

export const deviceReducer = slice.reducer
export const { deviceMeasured } = slice.actions
export const { selectDevice, selectCapabilities, selectBiometryType } = slice.selectors
