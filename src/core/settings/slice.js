// The values that settings.json stores.

import { createSlice } from '@reduxjs/toolkit'

import { DEFAULT_SETTINGS, QUALITY_PRESETS } from '#storage/settings-schema.js'

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged (state, { payload: changes }) {
      Object.assign(state, changes)
    },
    qualityPresetChosen (state, { payload: qualityPreset }) {
      const { sampleRateHz, channels } = QUALITY_PRESETS[qualityPreset]
      Object.assign(state, { qualityPreset, sampleRateHz, channels })
    }
  },
  selectors: {
    selectSettings: state => state
  }
})

export const settingsReducer = slice.reducer
export const { settingsChanged, qualityPresetChosen } = slice.actions
export const { selectSettings } = slice.selectors
