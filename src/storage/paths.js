// Stored paths are relative to the data directory, because iOS can move the app container in an update.

export const RECORDINGS_DIRECTORY = 'recordings'
export const TEMPORARY_DIRECTORY = 'tmp'
export const TRASH_DIRECTORY = 'trash'
export const AUDIO_FILE_NAME = 'audio.m4a'
export const PEAKS_FILE_NAME = 'audio.peaks'

const SEGMENT_FILE_PATTERN = /^segment-(\d+)\.aac$/
const SEGMENT_INDEX_DIGITS = 5

export function resolveDataPath (fileSystem, ...relativePaths) {
  return [fileSystem.dataDirectory, ...relativePaths].join('/')
}

export function getShareDirectory (fileSystem) {
  return `${fileSystem.cacheDirectory}/share`
}

export function getPlaybackDirectory (fileSystem) {
  return `${fileSystem.cacheDirectory}/playback`
}

export function getRecordingDirectory (recordingId) {
  return `${RECORDINGS_DIRECTORY}/${recordingId}`
}

export function getAudioPath (recordingId) {
  return `${getRecordingDirectory(recordingId)}/${AUDIO_FILE_NAME}`
}

export function getPeaksPath (recordingId) {
  return `${getRecordingDirectory(recordingId)}/${PEAKS_FILE_NAME}`
}

export function getSegmentPath (recordingId, index, extension = 'aac') {
  const paddedIndex = String(index).padStart(SEGMENT_INDEX_DIGITS, '0')
  return `${getRecordingDirectory(recordingId)}/segment-${paddedIndex}.${extension}`
}

/** Returns `{ recordingId, index }`, or null when path is not an audio segment. */
export function parseSegmentPath (path) {
  const [recordingId, fileName] = path.split('/').slice(-2)
  const match = SEGMENT_FILE_PATTERN.exec(fileName)
  return match && { recordingId, index: Number(match[1]) }
}
