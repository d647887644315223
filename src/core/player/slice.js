import { createAction, createSlice } from '@reduxjs/toolkit'

export const SKIP_INTERVAL_MS = 10_000

/** Loads the recording with this id, unless it is the current one, and shows its page. */
export const playerOpened = createAction('player/playerOpened')
export const playRequested = createAction('player/playRequested')
/** The payload is a position in the recording, in ms. It is clamped, and it ends a scrub. */
export const seekRequested = createAction('player/seekRequested')
/** The payload is a signed offset in ms. */
export const skipRequested = createAction('player/skipRequested')
export const speedCycleRequested = createAction('player/speedCycleRequested')
export const playerBookmarkRequested = createAction('player/playerBookmarkRequested')
export const sourceRequested = createAction('player/sourceRequested')

// The AudioPlayer reports these. Its positions are relative to the source, which can be one segment.
export const sourceProgressed = createAction('player/sourceProgressed')
export const sourceEnded = createAction('player/sourceEnded')
export const sourceFailed = createAction('player/sourceFailed')
/** The payload is isPlaying, after a change through the lock screen or the audio focus. */
export const systemPlaybackChanged = createAction('player/systemPlaybackChanged')

const INITIAL_STATE = {
  recordingId: null,
  // 'ready', 'missing' or 'failed'.
  status: 'ready',
  isPlaying: false,
  // `{ path, offsetMs, endMs }`. The AudioPlayer is mounted only while there is a source.
  source: null,
  // `{ positionMs }` within the source. Each new object makes the AudioPlayer seek.
  cue: null,
  // One byte per frame as a binary string: null while loading, empty without a peaks file.
  framePeaks: null,
  isAudioPlayerMounted: false
}

function clearSource (state) {
  Object.assign(state, { isPlaying: false, source: null, cue: null })
}

const slice = createSlice({
  name: 'player',
  initialState: INITIAL_STATE,
  reducers: {
    /** `{ recordingId, positionMs }`. A null recordingId empties the player. */
    playerLoaded: ({ isAudioPlayerMounted }, { payload: { recordingId } }) => (
      { ...INITIAL_STATE, isAudioPlayerMounted, recordingId }
    ),
    framePeaksLoaded (state, { payload: framePeaks }) {
      state.framePeaks = framePeaks
    },
    playbackStarted (state) {
      Object.assign(state, { isPlaying: true, status: 'ready' })
    },
    sourceLoaded (state, { payload: { source, positionMs } }) {
      Object.assign(state, { source, cue: { positionMs: positionMs - source.offsetMs } })
    },
    pauseRequested (state) {
      state.isPlaying = false
    },
    /** Unmounts the AudioPlayer, and with it the lock-screen controls. The position is kept. */
    playbackStopped: clearSource,
    /** The payload is the status 'missing' or 'failed'. */
    playbackFailed (state, { payload: status }) {
      clearSource(state)
      state.status = status
    },
    audioPlayerMountChanged (state, { payload: isMounted }) {
      state.isAudioPlayerMounted = isMounted
      // When Android destroys the activity, the player goes with it and must not start again on the next mount.
      if (!isMounted && state.source) clearSource(state)
    }
  },
  selectors: {
    selectPlayerRecordingId: state => state.recordingId,
    selectPlayerStatus: state => state.status,
    selectIsPlaying: state => state.isPlaying,
    selectSource: state => state.source,
    selectCue: state => state.cue,
    selectFramePeaks: state => state.framePeaks,
    selectIsAudioPlayerMounted: state => state.isAudioPlayerMounted,
    /** The recording that is playing or paused in mid-playback, or null. */
    selectPlaybackRecordingId: state => state.source || state.isPlaying ? state.recordingId : null
  }
})

export const playerReducer = slice.reducer
export const {
  playerLoaded, framePeaksLoaded, playbackStarted, sourceLoaded, pauseRequested, playbackStopped, playbackFailed,
  audioPlayerMountChanged
} = slice.actions
export const {
  selectPlayerRecordingId, selectPlayerStatus, selectIsPlaying, selectSource, selectCue, selectFramePeaks,
  selectIsAudioPlayerMounted, selectPlaybackRecordingId
} = slice.selectors
