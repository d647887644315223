import { convertFramesToMs, convertMsToFrames } from '#audio/frame-time.js'
import { computeSilenceThreshold } from '#audio/silence-threshold.js'

const MIN_PAUSE_MS = 1500
// Kept on both sides of a pause, for word endings and onsets below the threshold.
export const SILENCE_MARGIN_MS = 250
// A player can report a position slightly before a seek target; seeking again would loop.
const MIN_SKIP_MS = 100

/** Returns the sorted `{ startMs, endMs }` ranges to skip, with the margins already removed. */
export function findSilentRanges ({ framePeaks, sampleRateHz }) {
  const thresholdLevel = computeSilenceThreshold(framePeaks)
  if (thresholdLevel === null) return []
  const minFrameCount = convertMsToFrames(MIN_PAUSE_MS, sampleRateHz) + 1
  return findPauses({ framePeaks, thresholdLevel, minFrameCount }).map(({ startIndex, endIndex }) => ({
    startMs: convertFramesToMs(startIndex, sampleRateHz) + SILENCE_MARGIN_MS,
    endMs: convertFramesToMs(endIndex, sampleRateHz) - SILENCE_MARGIN_MS
  }))
}

/** Returns the end of the range that contains `positionMs`, or null when playback should continue. */
export function findSkipTargetMs (silentRanges, positionMs) {
  let lowIndex = 0
  let highIndex = silentRanges.length
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1
    if (silentRanges[middleIndex].startMs <= positionMs) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  const range = silentRanges[lowIndex - 1]
  return range && range.endMs - positionMs >= MIN_SKIP_MS ? range.endMs : null
}

// Every pause covers one of any probes minFrameCount apart, so most frames of speech are never read.
function findPauses ({ framePeaks, thresholdLevel, minFrameCount }) {
  const pauses = []
  for (let probeIndex = 0; probeIndex < framePeaks.length; probeIndex += minFrameCount) {
    if (framePeaks.charCodeAt(probeIndex) > thresholdLevel) continue
    let startIndex = probeIndex
    let endIndex = probeIndex
    // Outside the string charCodeAt is NaN, which ends each loop.
    while (framePeaks.charCodeAt(startIndex - 1) <= thresholdLevel) startIndex -= 1
    while (framePeaks.charCodeAt(endIndex) <= thresholdLevel) endIndex += 1
    if (endIndex - startIndex >= minFrameCount) pauses.push({ startIndex, endIndex })
    probeIndex = endIndex
  }
  return pauses
}
