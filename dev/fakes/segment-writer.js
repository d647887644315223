import { convertFramesToMs, SAMPLES_PER_FRAME } from '#audio/frame-time.js'

const SEGMENT_DURATION_SECONDS = 60

/**
 * Appends ADTS frames and their peak bytes, unbuffered, to numbered segment files. A file is created by its first
 * frame, so no segment is empty.
 */
export function createSegmentWriter ({ fileSystem, outputDirectory, sampleRateHz, onSegmentClosed }) {
  const maxSegmentFrameCount = Math.floor(SEGMENT_DURATION_SECONDS * sampleRateHz / SAMPLES_PER_FRAME)
  let segmentIndex = 0
  let segmentFrameCount = 0
  let totalFrameCount = 0

  function getSegmentPath (extension) {
    return `${outputDirectory}/segment-${String(segmentIndex).padStart(5, '0')}.${extension}`
  }

  function closeSegment () {
    if (segmentFrameCount === 0) return
    const segment = { path: getSegmentPath('aac'), durationMs: convertFramesToMs(segmentFrameCount, sampleRateHz) }
    segmentIndex += 1
    segmentFrameCount = 0
    onSegmentClosed(segment)
  }

  /** `frames` is an array of binary strings and `framePeaks` a binary string with one byte per frame. */
  async function appendFrames ({ frames, framePeaks }) {
    let startIndex = 0
    while (startIndex < frames.length) {
      const endIndex = Math.min(frames.length, startIndex + maxSegmentFrameCount - segmentFrameCount)
      await fileSystem.appendFile(getSegmentPath('aac'), btoa(frames.slice(startIndex, endIndex).join('')), 'base64')
      segmentFrameCount += endIndex - startIndex
      totalFrameCount += endIndex - startIndex
      await fileSystem.appendFile(getSegmentPath('peaks'), btoa(framePeaks.slice(startIndex, endIndex)), 'base64')
      if (segmentFrameCount === maxSegmentFrameCount) closeSegment()
      startIndex = endIndex
    }
  }

  return { appendFrames, closeSegment, getFrameCount: () => totalFrameCount }
}
