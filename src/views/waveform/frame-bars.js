// Bars for a waveform that scrolls. Each bar covers fixed frames, so it keeps its height while it moves.

import { convertPeakLevelToDbfs, MAX_PEAK_LEVEL } from '#audio/peaks.js'

const FLOOR_DBFS = -60
// On a plain decibel scale, room noise has a third of the height and all syllables look alike.
const CONTRAST_EXPONENT = 3.5

/** Returns the largest peak level from startIndex up to endIndex. Frames outside framePeaks count as silent. */
export function findMaxPeakLevel (framePeaks, startIndex, endIndex) {
  let maxPeakLevel = 0
  for (let index = Math.max(0, startIndex); index < Math.min(endIndex, framePeaks.length); index++) {
    maxPeakLevel = Math.max(maxPeakLevel, framePeaks.charCodeAt(index))
  }
  return maxPeakLevel
}

/** Returns 0 at or below FLOOR_DBFS and 1 at full scale, linear in decibels. */
export function convertPeakLevelToFraction (peakLevel) {
  return Math.max(0, 1 - convertPeakLevelToDbfs(peakLevel) / FLOOR_DBFS)
}

/** Returns barCount heights from 0 to 1. A bar at fullHeightPeakLevel has the full height. */
export function computeFrameBarHeights ({ framePeaks, startFrameIndex, framesPerBar, barCount, fullHeightPeakLevel = MAX_PEAK_LEVEL }) {
  const gainLevels = MAX_PEAK_LEVEL - fullHeightPeakLevel
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = startFrameIndex + barIndex * framesPerBar
    const peakLevel = findMaxPeakLevel(framePeaks, startIndex, startIndex + framesPerBar)
    return peakLevel === 0 ? 0 : Math.min(1, convertPeakLevelToFraction(peakLevel + gainLevels)) ** CONTRAST_EXPONENT
  })
}
