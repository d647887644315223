// phase: idle → starting → recording ⇄ paused → finalizing → idle. After that the row carries the status.

import { createAction, createSlice } from '@reduxjs/toolkit'

export const recordRequested = createAction('recorder/recordRequested')
export const recordingPageRequested = createAction('recorder/recordingPageRequested')
export const recordingPauseRequested = createAction('recorder/recordingPauseRequested')
export const recordingResumeRequested = createAction('recorder/recordingResumeRequested')
export const recordingBookmarkRequested = createAction('recorder/recordingBookmarkRequested')
/** `{ shouldAskForName }`. Without the name dialog the recording keeps its default name. */
export const recordingStopRequested = createAction('recorder/recordingStopRequested')
export const recordingDiscardRequested = createAction('recorder/recordingDiscardRequested')
/** Closes the name dialog. The payload is the name, or null to keep the default name. */
export const recordingNameSubmitted = createAction('recorder/recordingNameSubmitted')
export const recorderStateChanged = createAction('recorder/recorderStateChanged')
export const segmentClosed = createAction('recorder/segmentClosed')

const INITIAL_STATE = {
  phase: 'idle',
  // The current recording, or the last one while phase is 'idle'.
  recordingId: null,
  // `{ qualityName, sampleRateHz, channels, bitrateKbps }` as the recorder applied it.
  format: null,
  // 'userRequested', 'interrupted' or 'inputLost' while paused.
  pauseReason: null,
  // 'microphoneDenied', 'noSpace', 'callActive' or 'failed'.
  startFailure: null,
  // 'noSpace', 'callActive' or 'failed'.
  resumeFailure: null,
  isMicrophoneGranted: false,
  isInputSilent: false,
  // The duration at which the free space or the 12-hour limit stops the recording.
  maxDurationMs: null,
  isAskingForName: false,
  // The stopped recording whose join still needs the foreground service.
  savingRecordingId: null
}

function isActive ({ phase }) {
  return phase === 'recording' || phase === 'paused'
}

const slice = createSlice({
  name: 'recorder',
  initialState: INITIAL_STATE,
  reducers: {
    recordingStarting: ({ savingRecordingId }) => ({ ...INITIAL_STATE, savingRecordingId, phase: 'starting' }),
    microphoneGranted (state) {
      state.isMicrophoneGranted = true
    },
    recordingStartFailed (state, { payload: startFailure }) {
      Object.assign(state, { phase: 'idle', startFailure })
    },
    recordingStarted (state, { payload: { recordingId, format } }) {
      Object.assign(state, { phase: 'recording', recordingId, format })
    },
    recorderStatusApplied (state, { payload: { recorderState, transitionReason } }) {
      state.phase = recorderState
      state.pauseReason = recorderState === 'paused' ? transitionReason : null
      if (recorderState === 'recording') state.resumeFailure = null
    },
    recordingResumeFailed (state, { payload: resumeFailure }) {
      state.resumeFailure = resumeFailure
    },
    inputChanged (state, { payload: { isSilent } }) {
      state.isInputSilent = isSilent
    },
    maxDurationMeasured (state, { payload: maxDurationMs }) {
      state.maxDurationMs = maxDurationMs
    },
    recordingFinalizing (state) {
      Object.assign(state, { phase: 'finalizing', pauseReason: null, resumeFailure: null, isInputSilent: false })
    },
    recordingStopped (state, { payload: { shouldAskForName } }) {
      Object.assign(state, { phase: 'idle', isAskingForName: shouldAskForName, savingRecordingId: state.recordingId })
    },
    recordingDiscarded (state) {
      Object.assign(state, { phase: 'idle', recordingId: null })
    },
    recordingNamed (state) {
      state.isAskingForName = false
    },
    recordingSaved (state, { payload: recordingId }) {
      if (state.savingRecordingId === recordingId) state.savingRecordingId = null
    }
  },
  selectors: {
    selectRecorder: state => state,
    selectRecorderPhase: state => state.phase,
    /** Whether the recorder is recording or paused. */
    selectIsRecordingActive: isActive,
    selectIsRecordingPaused: state => state.phase === 'paused',
    selectActiveRecordingId: state => state.phase === 'idle' ? null : state.recordingId,
    /** The recording whose name dialog is due, or null. */
    selectNamingRecordingId: state => state.isAskingForName ? state.recordingId : null
  }
})

export const recorderReducer = slice.reducer
export const {
  recordingStarting, microphoneGranted, recordingStartFailed, recordingStarted, recorderStatusApplied, recordingResumeFailed,
  inputChanged, maxDurationMeasured, recordingFinalizing, recordingStopped, recordingDiscarded, recordingNamed, recordingSaved
} = slice.actions
export const {
  selectRecorder, selectRecorderPhase, selectIsRecordingActive, selectIsRecordingPaused, selectActiveRecordingId,
  selectNamingRecordingId
} = slice.selectors
