import { findSilentRanges } from '#audio/silence.js'
import { createLastResultSelector, isUnfinished, selectRecording, selectSegments } from '#core/library/selectors.js'
import { selectRecorderPhase } from '#core/recorder/slice.js'
import { selectSettings } from '#core/settings/slice.js'

import { selectPlaybackPositionMs } from './position-slice.js'
import { selectFramePeaks, selectPlayerRecordingId } from './slice.js'

const NO_RANGES = []

export const selectPlayerRecording = state => selectRecording(state, selectPlayerRecordingId(state))

/** The player and the recorder cannot share the audio session. */
export const selectIsPlaybackBlocked = state => selectRecorderPhase(state) !== 'idle'

export function selectHasEnded (state) {
  const durationMs = selectPlayerRecording(state)?.durationMs ?? 0
  return durationMs > 0 && selectPlaybackPositionMs(state) >= durationMs
}

/** Whether the rows describe all of the audio. After an interruption or a lost event, that waits for the join. */
export function selectIsAudioDescribed (state) {
  const recording = selectPlayerRecording(state)
  if (!recording || recording.filePath || recording.status === 'damaged') return true
  if (recording.durationMs === 0) return false
  const segments = selectSegments(state, recording.id)
  const segmentsDurationMs = segments.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0)
  // Each duration is rounded, by less than 1 ms.
  return !isUnfinished(recording) || Math.abs(segmentsDurationMs - recording.durationMs) <= segments.length
}

/** The ranges that playback skips. They are computed once per recording, and only while the setting is on. */
export const selectSkippedRanges = createLastResultSelector(
  [
    state => selectSettings(state).skipSilence ? selectFramePeaks(state) : null,
    state => selectPlayerRecording(state)?.sampleRateHz
  ],
  (framePeaks, sampleRateHz) => framePeaks && sampleRateHz ? findSilentRanges({ framePeaks, sampleRateHz }) : NO_RANGES
)
