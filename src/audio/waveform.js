// The full waveform: the mean peak amplitude of each bucket, scaled per recording to a display height.
import { convertPeakLevelToDbfs, MAX_PEAK_LEVEL } from '#audio/peaks.js'

export const WAVEFORM_BUCKET_COUNT = 200

const MAX_HEIGHT_BYTE = 255
// A longer bucket is sampled evenly, so 12 hours cost no more than 1 hour.
const MAX_FRAMES_READ_PER_BUCKET = 1000

const FULL_HEIGHT_QUANTILE = 0.98
const MAX_CLIPPING_RATIO = 4
// -55 dBFS: an empty room is not scaled up to full height.
const MIN_FULL_HEIGHT_AMPLITUDE = 0.0018

const MIN_AUDIBLE_HEIGHT = 0.1
const KNEE_QUANTILE = 0.05
const EXPANDED_KNEE_HEIGHT = 0.3
const MAX_EXPANSION_RATIO = 6

const AMPLITUDE_BY_PEAK_LEVEL = Array.from(
  { length: MAX_PEAK_LEVEL + 1 },
  (_, peakLevel) => peakLevel === 0 ? 0 : 10 ** (convertPeakLevelToDbfs(peakLevel) / 20)
)

/** Returns the base64 of one height byte per bucket. `framePeaks` may have any length. */
export function computeWaveformPeaks (framePeaks) {
  const amplitudes = Array.from({ length: WAVEFORM_BUCKET_COUNT }, (_, bucketIndex) => computeMeanAmplitude(framePeaks, bucketIndex))
  const heights = expandContrast(normalizeAmplitudes(amplitudes))
  return btoa(String.fromCharCode(...heights.map(height => Math.round(height * MAX_HEIGHT_BYTE))))
}

/** Returns one height from 0 to 1 per bucket; all are 0 for an empty string. */
export function decodeWaveformPeaks (waveformPeaks) {
  const heightBytes = atob(waveformPeaks).padEnd(WAVEFORM_BUCKET_COUNT, '\0')
  return Array.from({ length: WAVEFORM_BUCKET_COUNT }, (_, bucketIndex) => heightBytes.charCodeAt(bucketIndex) / MAX_HEIGHT_BYTE)
}

function computeMeanAmplitude (framePeaks, bucketIndex) {
  if (framePeaks.length === 0) return 0
  const startIndex = Math.floor(bucketIndex * framePeaks.length / WAVEFORM_BUCKET_COUNT)
  // With fewer frames than buckets, adjacent buckets share a frame.
  const endIndex = Math.max(startIndex + 1, Math.floor((bucketIndex + 1) * framePeaks.length / WAVEFORM_BUCKET_COUNT))
  const stride = Math.ceil((endIndex - startIndex) / MAX_FRAMES_READ_PER_BUCKET)
  let amplitudeSum = 0
  for (let index = startIndex; index < endIndex; index += stride) {
    amplitudeSum += AMPLITUDE_BY_PEAK_LEVEL[framePeaks.charCodeAt(index)]
  }
  return amplitudeSum / Math.ceil((endIndex - startIndex) / stride)
}

// The loudest few buckets are clipped, so that one bang does not flatten the rest.
function normalizeAmplitudes (amplitudes) {
  const fullHeightAmplitude = Math.max(
    computeQuantile(amplitudes, FULL_HEIGHT_QUANTILE),
    Math.max(...amplitudes) / MAX_CLIPPING_RATIO,
    MIN_FULL_HEIGHT_AMPLITUDE
  )
  return amplitudes.map(amplitude => Math.min(1, amplitude / fullHeightAmplitude))
}

// Long buckets of speech have nearly equal means. Two linear pieces that meet at the knee, the height of
// the quietest audible buckets, spread them out while keeping their order and keeping silence at 0.
function expandContrast (heights) {
  const audibleHeights = heights.filter(height => height >= MIN_AUDIBLE_HEIGHT)
  if (audibleHeights.length === 0) return heights
  const knee = computeQuantile(audibleHeights, KNEE_QUANTILE)
  const expandedKnee = Math.max(Math.min(knee, EXPANDED_KNEE_HEIGHT), 1 - (1 - knee) * MAX_EXPANSION_RATIO)
  return heights.map(height => height <= knee
    ? expandedKnee * height / knee
    : expandedKnee + (1 - expandedKnee) * (height - knee) / (1 - knee))
}

function computeQuantile (values, quantile) {
  const sortedValues = [...values].sort((first, second) => first - second)
  return sortedValues[Math.floor(quantile * (values.length - 1))]
}
