import { convertDbfsToPeakLevel } from '#audio/peaks.js'

// A longer recording is sampled evenly.
const MAX_FRAMES_READ = 4000
const FULL_HEIGHT_QUANTILE = 0.995
// An empty room is not scaled up to full height.
const MIN_FULL_HEIGHT_LEVEL = convertDbfsToPeakLevel(-40)

/** Returns the peak level of the loud parts. Drawing it at full height makes a quiet recording as readable as a loud one. */
export function findFullHeightPeakLevel (framePeaks) {
  const stride = Math.ceil(framePeaks.length / MAX_FRAMES_READ)
  const sampleCount = Math.ceil(framePeaks.length / stride)
  const sortedLevels = Uint8Array.from({ length: sampleCount }, (_, index) => framePeaks.charCodeAt(index * stride)).sort()
  return Math.max(MIN_FULL_HEIGHT_LEVEL, sortedLevels[Math.floor(FULL_HEIGHT_QUANTILE * sampleCount)])
}
