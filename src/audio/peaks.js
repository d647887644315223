// A peak level is one byte per AAC frame, linear in decibels: 255 is full scale, 1 is about -90 dBFS or
// less, and 0 means that every sample is zero. The native recorders use the same formula.

export const MAX_PEAK_LEVEL = 255
const RANGE_DB = 90

/** `amplitude` is the largest absolute sample of a frame, from 0 to 1. */
export function encodePeakLevel (amplitude) {
  return amplitude === 0 ? 0 : convertDbfsToPeakLevel(20 * Math.log10(amplitude))
}

export function convertDbfsToPeakLevel (dbfs) {
  const peakLevel = Math.round(MAX_PEAK_LEVEL * (dbfs + RANGE_DB) / RANGE_DB)
  return Math.min(MAX_PEAK_LEVEL, Math.max(1, peakLevel))
}

export function convertPeakLevelToDbfs (peakLevel) {
  return peakLevel * RANGE_DB / MAX_PEAK_LEVEL - RANGE_DB
}

// -30 dBFS. A frame whose level was lost must not look silent, or skip silence would skip its audio.
const UNKNOWN_PEAK_LEVEL = 170

/** After a crash a peaks file can be shorter or longer than its segment. */
export function fitPeaks (framePeaks, frameCount) {
  return framePeaks.slice(0, frameCount).padEnd(frameCount, String.fromCharCode(UNKNOWN_PEAK_LEVEL))
}
