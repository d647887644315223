// Both exports resolve with `{ audioFields, segments }`: the row fields that the audio determines, and the
// rows of the segments that are on disk.

import { convertFramesToMs } from '#audio/frame-time.js'
import { joinSegments } from '#audio/join-segments.js'
import { readM4aInfo } from '#audio/m4a-reader.js'
import { measureSegments } from '#audio/measure-segments.js'
import { computeWaveformPeaks } from '#audio/waveform.js'

import { createSpaceGuard, sumSizeBytes } from './disk-space.js'
import { verifyFileSize, withTemporaryPath, writeFileAtomically } from './file-operations.js'
import { createSegmentRow } from './library-schema.js'
import { getAudioPath, getPeaksPath, resolveDataPath } from './paths.js'
import { listRecordingFiles, readJoinedPeaks, readSegmentPeaks, removeSegmentFiles } from './recording-files.js'

async function summarizeSegments ({ fileSystem, recordingId, segmentFiles, readResults }) {
  const { sampleRateHz, channels } = readResults.find(result => result.format).format
  const frameCount = readResults.reduce((total, result) => total + result.frameCount, 0)
  const segments = segmentFiles
    .map(({ index }, fileIndex) => {
      const durationMs = convertFramesToMs(readResults[fileIndex].frameCount, sampleRateHz)
      return createSegmentRow({ recordingId, index, durationMs })
    })
    .filter(segment => segment.durationMs > 0)
  const framePeaks = await readSegmentPeaks(fileSystem, segments, sampleRateHz)
  const durationMs = convertFramesToMs(frameCount, sampleRateHz)
  const audioFields = { durationMs, sampleRateHz, channels, waveformPeaks: computeWaveformPeaks(framePeaks) }
  return { audioFields, segments, framePeaks }
}

async function adoptJoinedFile (fileSystem, recordingId) {
  const filePath = getAudioPath(recordingId)
  const path = resolveDataPath(fileSystem, filePath)
  const { durationMs, sizeBytes, sampleRateHz, channels } = await readM4aInfo({ fileSystem, path })
  const waveformPeaks = computeWaveformPeaks(await readJoinedPeaks(fileSystem, recordingId))
  await removeSegmentFiles(fileSystem, recordingId)
  return { audioFields: { filePath, durationMs, sizeBytes, sampleRateHz, channels, waveformPeaks }, segments: [] }
}

/**
 * Commits audio.peaks and then audio.m4a, and leaves the segments for the caller to remove.
 * A committed audio.m4a is final: it is read and never joined over, since some segments may be gone already.
 */
export async function joinRecordingFiles ({ fileSystem, recordingId, onProgress }) {
  const { segmentFiles, hasJoinedFile } = await listRecordingFiles(fileSystem, recordingId)
  if (hasJoinedFile) return adoptJoinedFile(fileSystem, recordingId)

  return withTemporaryPath(fileSystem, async outputPath => {
    const readResults = []
    const { sizeBytes } = await joinSegments({
      fileSystem,
      segmentPaths: segmentFiles.map(file => file.path),
      outputPath,
      onProgress: await createSpaceGuard({ fileSystem, totalBytes: sumSizeBytes(segmentFiles), onProgress }),
      onSegmentRead: result => readResults.push(result)
    })
    await verifyFileSize(fileSystem, outputPath, sizeBytes)

    const { audioFields, segments, framePeaks } = await summarizeSegments({ fileSystem, recordingId, segmentFiles, readResults })
    const filePath = getAudioPath(recordingId)
    await writeFileAtomically(fileSystem, resolveDataPath(fileSystem, getPeaksPath(recordingId)), btoa(framePeaks))
    await fileSystem.commitFile(outputPath, resolveDataPath(fileSystem, filePath))
    return { audioFields: { ...audioFields, filePath, sizeBytes }, segments }
  })
}

/** Describes a recording that could not be joined, so that it plays from its segments. Needs no free space. */
export async function measureRecordingFiles ({ fileSystem, recordingId, onProgress }) {
  const { segmentFiles, hasJoinedFile } = await listRecordingFiles(fileSystem, recordingId)
  if (hasJoinedFile) return adoptJoinedFile(fileSystem, recordingId)

  const readResults = []
  await measureSegments({
    fileSystem,
    segmentPaths: segmentFiles.map(file => file.path),
    onProgress,
    onSegmentRead: result => readResults.push(result)
  })
  const { audioFields, segments } = await summarizeSegments({ fileSystem, recordingId, segmentFiles, readResults })
  return { audioFields: { ...audioFields, filePath: null, sizeBytes: sumSizeBytes(segmentFiles) }, segments }
}
