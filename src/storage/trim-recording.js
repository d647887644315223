import { convertFramesToMs, convertMsToFrames } from '#audio/frame-time.js'
import { trimM4a } from '#audio/trim-m4a.js'
import { computeWaveformPeaks } from '#audio/waveform.js'

import { createSpaceGuard } from './disk-space.js'
import { verifyFileSize, withTemporaryPath, writeFileAtomically } from './file-operations.js'
import { AUDIO_FILE_NAME, getAudioPath, getRecordingDirectory, PEAKS_FILE_NAME, resolveDataPath } from './paths.js'
import { readJoinedPeaks } from './recording-files.js'

/**
 * Copies the frames of a joined recording between startMs and endMs into the directory of trimmedId, which
 * appears in recordings/ only when it is complete. offsetMs is the position of the first copied frame.
 */
export function trimRecordingFiles ({ fileSystem, recording, trimmedId, startMs, endMs, onProgress }) {
  const startFrameIndex = convertMsToFrames(startMs, recording.sampleRateHz)
  const endFrameIndex = convertMsToFrames(Math.min(endMs, recording.durationMs), recording.sampleRateHz)
  const totalBytes = recording.sizeBytes * (endMs - startMs) / recording.durationMs

  return withTemporaryPath(fileSystem, async outputDirectory => {
    const checkRemainingSpace = await createSpaceGuard({ fileSystem, totalBytes, onProgress })
    await fileSystem.mkdir(outputDirectory)
    const outputPath = `${outputDirectory}/partial.m4a`
    const { durationMs, sizeBytes } = await trimM4a({
      fileSystem,
      inputPath: resolveDataPath(fileSystem, recording.filePath),
      outputPath,
      startFrameIndex,
      endFrameIndex,
      onProgress: checkRemainingSpace
    })
    await verifyFileSize(fileSystem, outputPath, sizeBytes)
    await fileSystem.commitFile(outputPath, `${outputDirectory}/${AUDIO_FILE_NAME}`)

    const framePeaks = (await readJoinedPeaks(fileSystem, recording.id)).slice(startFrameIndex, endFrameIndex)
    await writeFileAtomically(fileSystem, `${outputDirectory}/${PEAKS_FILE_NAME}`, btoa(framePeaks))
    await fileSystem.moveFile(outputDirectory, resolveDataPath(fileSystem, getRecordingDirectory(trimmedId)))

    const waveformPeaks = computeWaveformPeaks(framePeaks)
    return {
      audioFields: { filePath: getAudioPath(trimmedId), durationMs, sizeBytes, waveformPeaks },
      offsetMs: convertFramesToMs(startFrameIndex, recording.sampleRateHz)
    }
  })
}
