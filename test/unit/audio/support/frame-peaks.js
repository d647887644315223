import { convertDbfsToPeakLevel } from '#audio/peaks.js'

export function createPeaks (dbfs, frameCount) {
  return String.fromCharCode(convertDbfsToPeakLevel(dbfs)).repeat(frameCount)
}
