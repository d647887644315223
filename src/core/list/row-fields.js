import { selectJoinProgress } from '#core/jobs/slice.js'
import { isUnfinished, selectRecording } from '#core/library/selectors.js'
import { selectPlaybackRecordingId } from '#core/player/slice.js'

import { selectIsSelected } from './selectors.js'
import { selectIsSelecting } from './slice.js'

/**
 * What a Library row shows, or null once the recording is removed. All values are primitives and none depends on the
 * playback position, so under shallowEqual a row renders only when its look changes.
 */
export function selectRowFields (state, recordingId) {
  const recording = selectRecording(state, recordingId)
  if (!recording) return null
  const { id, name, createdAt, durationMs, sizeBytes, waveformPeaks, bookmarks, status } = recording
  const isDamaged = status === 'damaged'
  return {
    id,
    name,
    createdAt,
    durationMs,
    sizeBytes,
    waveformPeaks,
    bookmarkCount: bookmarks.length,
    isDamaged,
    isJoining: !isDamaged && (isUnfinished(recording) || selectJoinProgress(state, id) !== null),
    isCurrent: selectPlaybackRecordingId(state) === id,
    isSelecting: selectIsSelecting(state),
    isSelected: selectIsSelected(state, id)
  }
}
