import { convertFramesToMs, convertMsToFrames } from '#audio/frame-time.js'
import { computeNoiseProfile } from '#audio/noise-profile.js'
import { convertDbfsToPeakLevel } from '#audio/peaks.js'

const MIN_PAUSE_MS = 1500
// Kept on both sides of a pause, for word endings and onsets below the threshold.
export const SILENCE_MARGIN_MS = 250
// Beside speech that barely exceeds the noise, whole words can be below the threshold.
const FAINT_EDGE_MARGIN_MS = 600
const EDGE_SEARCH_MS = 700

// Above this threshold a pause could be a soft passage of music, so the recording must resemble speech.
const MAX_UNVERIFIED_THRESHOLD_LEVEL = convertDbfsToPeakLevel(-50)
const MIN_SHORT_GAP_FRACTION = 0.03

// A player can report a position slightly before a seek target; seeking again would loop.
const MIN_SKIP_MS = 100

/** Returns the sorted `{ startMs, endMs }` ranges to skip, with the margins already removed. */
export function findSilentRanges ({ framePeaks, sampleRateHz }) {
  const noiseProfile = computeNoiseProfile(framePeaks)
  if (!noiseProfile) return []
  const { thresholdLevel, clearSoundLevel, silentFrameCount } = noiseProfile

  const pauses = findPauses({ framePeaks, thresholdLevel, minFrameCount: convertMsToFrames(MIN_PAUSE_MS, sampleRateHz) + 1 })
  if (thresholdLevel > MAX_UNVERIFIED_THRESHOLD_LEVEL && !hasShortGaps({ pauses, silentFrameCount, frameCount: framePeaks.length })) return []

  const searchFrameCount = convertMsToFrames(EDGE_SEARCH_MS, sampleRateHz)
  function findMarginMs (edgeIndex, direction) {
    for (let distance = 0; distance < searchFrameCount; distance += 1) {
      // Outside the recording charCodeAt is NaN, and there is no speech to protect.
      const isFaint = framePeaks.charCodeAt(edgeIndex + direction * distance) < clearSoundLevel
      if (!isFaint) return SILENCE_MARGIN_MS
    }
    return FAINT_EDGE_MARGIN_MS
  }

  return pauses.map(({ startIndex, endIndex }) => ({
    startMs: convertFramesToMs(startIndex, sampleRateHz) + findMarginMs(startIndex - 1, -1),
    endMs: convertFramesToMs(endIndex, sampleRateHz) - findMarginMs(endIndex, 1)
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

// Probes are minFrameCount apart, so every pause contains one and most frames of speech are never read.
function findPauses ({ framePeaks, thresholdLevel, minFrameCount }) {
  // The regular expression engine scans hours of silence several times faster than an interpreted loop.
  const soundPattern = new RegExp(`[^\\x00-\\x${thresholdLevel.toString(16).padStart(2, '0')}]`, 'g')
  const pauses = []
  for (let probeIndex = 0; probeIndex < framePeaks.length; probeIndex += minFrameCount) {
    if (framePeaks.charCodeAt(probeIndex) > thresholdLevel) continue
    let startIndex = probeIndex
    while (startIndex > 0 && framePeaks.charCodeAt(startIndex - 1) <= thresholdLevel) startIndex -= 1
    soundPattern.lastIndex = probeIndex
    const endIndex = soundPattern.exec(framePeaks)?.index ?? framePeaks.length
    if (endIndex - startIndex >= minFrameCount) pauses.push({ startIndex, endIndex })
    probeIndex = endIndex
  }
  return pauses
}

// Speech falls to the noise floor between words; the loud part of music does not fall to its soft part.
function hasShortGaps ({ pauses, silentFrameCount, frameCount }) {
  const pauseFrameCount = pauses.reduce((total, { startIndex, endIndex }) => total + endIndex - startIndex, 0)
  return silentFrameCount - pauseFrameCount >= MIN_SHORT_GAP_FRACTION * (frameCount - pauseFrameCount)
}
