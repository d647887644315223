import { convertMsToFrames } from '#audio/frame-time.js'
import { fitPeaks } from '#audio/peaks.js'

import { listDirectory, removePath } from './file-operations.js'
import { AUDIO_FILE_NAME, getPeaksPath, getRecordingDirectory, getSegmentPath, parseSegmentPath, resolveDataPath } from './paths.js'

function resolveRecordingDirectory (fileSystem, recordingId) {
  return resolveDataPath(fileSystem, getRecordingDirectory(recordingId))
}

/** Resolves with the absolute path of the new directory. */
export async function createRecordingDirectory (fileSystem, recordingId) {
  const directory = resolveRecordingDirectory(fileSystem, recordingId)
  await fileSystem.mkdir(directory)
  return directory
}

/** segmentFiles are in recording order. modifiedAt is the time of the last write, or null without files. */
export async function listRecordingFiles (fileSystem, recordingId) {
  const entries = await listDirectory(fileSystem, resolveRecordingDirectory(fileSystem, recordingId))
  const segmentFiles = entries
    .filter(entry => entry.size > 0 && parseSegmentPath(entry.path))
    .map(entry => ({ index: parseSegmentPath(entry.path).index, path: entry.path, sizeBytes: entry.size }))
    .sort((first, second) => first.index - second.index)
  const hasJoinedFile = entries.some(entry => entry.name === AUDIO_FILE_NAME)
  const modifiedAt = entries.length > 0 ? new Date(Math.max(...entries.map(entry => entry.mtime))).toISOString() : null
  return { segmentFiles, hasJoinedFile, hasAudio: hasJoinedFile || segmentFiles.length > 0, modifiedAt }
}

/** Resolves with whether the directory was removed. A directory that holds any audio is kept. */
export async function removeDirectoryWithoutAudio (fileSystem, recordingId) {
  const { hasAudio } = await listRecordingFiles(fileSystem, recordingId)
  if (!hasAudio) await removePath(fileSystem, resolveRecordingDirectory(fileSystem, recordingId))
  return !hasAudio
}

export async function removeSegmentFiles (fileSystem, recordingId) {
  for (const entry of await listDirectory(fileSystem, resolveRecordingDirectory(fileSystem, recordingId))) {
    if (entry.name.startsWith('segment-')) await removePath(fileSystem, entry.path)
  }
}

async function readPeaksFile (fileSystem, relativePath) {
  const path = resolveDataPath(fileSystem, relativePath)
  return await fileSystem.exists(path) ? atob(await fileSystem.readFile(path, 'base64')) : ''
}

/** Resolves with one byte per frame as a binary string, which is empty without a peaks file. */
export function readJoinedPeaks (fileSystem, recordingId) {
  return readPeaksFile(fileSystem, getPeaksPath(recordingId))
}

/** Concatenates the peaks of the segment rows. A crash can leave a peaks file longer or shorter than its audio. */
export async function readSegmentPeaks (fileSystem, segments, sampleRateHz) {
  const parts = []
  for (const { recordingId, index, durationMs } of segments) {
    // An unreadable peaks file costs its part of the waveform, and must not keep the audio from being joined.
    const framePeaks = await readPeaksFile(fileSystem, getSegmentPath(recordingId, index, 'peaks')).catch(() => '')
    parts.push(fitPeaks(framePeaks, convertMsToFrames(durationMs, sampleRateHz)))
  }
  return parts.join('')
}
