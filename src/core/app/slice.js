import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'app',
  initialState: {
    // 'loading', 'ready', 'unreadable' or 'newerVersion'
    launchStatus: 'loading',
    isInForeground: true
  },
  reducers: {
    launchCompleted (state) {
      state.launchStatus = 'ready'
    },
    launchFailed (state, { payload: launchStatus }) {
      state.launchStatus = launchStatus
    },
    launchRetried (state) {
      if (state.launchStatus !== 'ready') state.launchStatus = 'loading'
    },
    appForegrounded (state) {
      state.isInForeground = true
    },
    appBackgrounded (state) {
      state.isInForeground = false
    }
  },
  selectors: {
    selectLaunchStatus: state => state.launchStatus,
    selectIsInForeground: state => state.isInForeground
  }
})

export const appReducer = slice.reducer
export const { launchCompleted, launchFailed, launchRetried, appForegrounded, appBackgrounded } = slice.actions
export const { selectLaunchStatus, selectIsInForeground } = slice.selectors
