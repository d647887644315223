// Decides which peak levels of a recording are background noise. Skipping speech is worse than playing a
// pause, so every doubtful case has no threshold.
import { convertPeakLevelToDbfs, encodePeakLevel, MAX_PEAK_LEVEL } from '#audio/peaks.js'

// A longer recording is sampled evenly.
const MAX_FRAMES_READ = 50_000

const NOISE_FLOOR_QUANTILE = 0.05
const SIGNAL_QUANTILE = 0.98
const NOISE_VARIATION_DB = 7
const MIN_SIGNAL_ABOVE_THRESHOLD_DB = 6
// Covers the residue of a noise suppressor, whose floor is digital silence.
const MIN_THRESHOLD_DBFS = -70
const MAX_THRESHOLD_DBFS = -24

/** Returns the highest peak level that counts as silence, or null if sound and noise are inseparable. */
export function computeSilenceThreshold (framePeaks) {
  const histogram = computeHistogram(framePeaks)
  const thresholdDbfs = Math.max(MIN_THRESHOLD_DBFS, findQuantileDbfs(histogram, NOISE_FLOOR_QUANTILE) + NOISE_VARIATION_DB)
  const signalDbfs = findQuantileDbfs(histogram, SIGNAL_QUANTILE)
  if (thresholdDbfs > MAX_THRESHOLD_DBFS || signalDbfs - thresholdDbfs < MIN_SIGNAL_ABOVE_THRESHOLD_DB) return null
  return encodePeakLevel(10 ** (thresholdDbfs / 20))
}

function computeHistogram (framePeaks) {
  const histogram = new Array(MAX_PEAK_LEVEL + 1).fill(0)
  const stride = Math.ceil(framePeaks.length / MAX_FRAMES_READ)
  for (let index = 0; index < framePeaks.length; index += stride) histogram[framePeaks.charCodeAt(index)] += 1
  return histogram
}

function findQuantileDbfs (histogram, quantile) {
  const rank = quantile * histogram.reduce((total, count) => total + count, 0)
  let cumulativeCount = 0
  return convertPeakLevelToDbfs(histogram.findIndex(count => {
    cumulativeCount += count
    return cumulativeCount >= rank
  }))
}
