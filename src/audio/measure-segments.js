import { convertFramesToMs } from '#audio/frame-time.js'
import { readSegments } from '#audio/read-segments.js'

/** Counts the frames that `joinSegments` would write, with the same callbacks and errors. */
export async function measureSegments ({ fileSystem, segmentPaths, onProgress, onSegmentRead }) {
  const { format, frameCount } = await readSegments({ fileSystem, segmentPaths, onProgress, onSegmentRead })
  return { ...format, frameCount, durationMs: convertFramesToMs(frameCount, format.sampleRateHz) }
}
