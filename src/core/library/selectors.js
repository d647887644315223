import { createSelector, lruMemoize } from '@reduxjs/toolkit'

// The default memoizer keeps a result per argument for as long as the argument lives, which never ends for
// search texts. These selectors keep only their last result.
export function createLastResultSelector (inputSelectors, combiner, memoizeOptions) {
  return createSelector(inputSelectors, combiner, { memoize: lruMemoize, memoizeOptions })
}

export const selectLibrary = state => state.library
export const selectRecordings = state => state.library.recordings

const selectRecordingsById = createLastResultSelector([selectRecordings], recordings => {
  const recordingsById = new Map()
  for (const recording of recordings) recordingsById.set(recording.id, recording)
  return recordingsById
})

/** Returns the row, or undefined once it is removed. */
export function selectRecording (state, recordingId) {
  return selectRecordingsById(state).get(recordingId)
}

export function selectSegments (state, recordingId) {
  return state.library.segments
    .filter(segment => segment.recordingId === recordingId)
    .sort((first, second) => first.index - second.index)
}

/** Whether the row still waits for its first join, after Stop or after an interruption. */
export function isUnfinished ({ status }) {
  return status === 'recording' || status === 'paused' || status === 'finalizing'
}
