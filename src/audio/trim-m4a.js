import { openM4a } from '#audio/m4a-reader.js'
import { createM4aWriter } from '#audio/m4a-writer.js'

// About 1 MB at 192 kbps.
const FRAMES_PER_BATCH = 2048

/**
 * Copies the frames from `startFrameIndex` to `endFrameIndex` (exclusive) into a new .m4a and resolves
 * with `{ durationMs, sizeBytes }`. After a rejection the caller removes `outputPath`.
 */
export async function trimM4a ({ fileSystem, inputPath, outputPath, startFrameIndex, endFrameIndex, onProgress }) {
  const { info, readFrames } = await openM4a({ fileSystem, path: inputPath })
  assertFrameRange({ startFrameIndex, endFrameIndex, frameCount: info.frameCount })

  const writer = createM4aWriter({ fileSystem, outputPath })
  for (let batchStartIndex = startFrameIndex; batchStartIndex < endFrameIndex; batchStartIndex += FRAMES_PER_BATCH) {
    const batchEndIndex = Math.min(batchStartIndex + FRAMES_PER_BATCH, endFrameIndex)
    await writer.appendFrames(await readFrames(batchStartIndex, batchEndIndex))
    await onProgress?.((batchEndIndex - startFrameIndex) / (endFrameIndex - startFrameIndex))
  }
  return writer.finishFile(info)
}

function assertFrameRange ({ startFrameIndex, endFrameIndex, frameCount }) {
  const areIntegers = Number.isInteger(startFrameIndex) && Number.isInteger(endFrameIndex)
  if (!areIntegers || startFrameIndex < 0 || startFrameIndex >= endFrameIndex || endFrameIndex > frameCount) {
    throw new RangeError(`startFrameIndex and endFrameIndex must be ascending integers from 0 to ${frameCount}, received ${startFrameIndex} and ${endFrameIndex}`)
  }
}
