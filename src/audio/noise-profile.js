// Separates a recording's background noise from its sound. Skipping speech is worse than playing a
// pause, so every doubtful case has no profile.
import { convertDbfsToPeakLevel, convertPeakLevelToDbfs, MAX_PEAK_LEVEL } from '#audio/peaks.js'

// A longer recording is sampled evenly.
const MAX_FRAMES_READ = 50_000

const NOISE_FLOOR_QUANTILE = 0.05
const SOUND_QUANTILE = 0.98
// The frame peaks of pink and brown noise rise this far above their floor.
const NOISE_VARIATION_DB = 7
const CLEAR_SOUND_ABOVE_THRESHOLD_DB = 6
// Covers the residue of a noise suppressor, whose floor is digital silence.
const MIN_THRESHOLD_DBFS = -70
const MAX_THRESHOLD_DBFS = -24

/**
 * Returns null, or `thresholdLevel` (the highest peak level that is silence), `clearSoundLevel` (the
 * lowest that is certainly not noise) and an estimate of `silentFrameCount`.
 */
export function computeNoiseProfile (framePeaks) {
  if (framePeaks.length === 0) return null
  const distribution = computeCumulativeDistribution(framePeaks)
  const findQuantileLevel = quantile => distribution.findIndex(fraction => fraction >= quantile)

  const noiseFloorDbfs = convertPeakLevelToDbfs(findQuantileLevel(NOISE_FLOOR_QUANTILE))
  const thresholdDbfs = Math.max(MIN_THRESHOLD_DBFS, noiseFloorDbfs + NOISE_VARIATION_DB)
  const thresholdLevel = convertDbfsToPeakLevel(thresholdDbfs)
  const clearSoundLevel = convertDbfsToPeakLevel(thresholdDbfs + CLEAR_SOUND_ABOVE_THRESHOLD_DB)
  if (thresholdDbfs > MAX_THRESHOLD_DBFS || findQuantileLevel(SOUND_QUANTILE) < clearSoundLevel) return null
  return { thresholdLevel, clearSoundLevel, silentFrameCount: distribution[thresholdLevel] * framePeaks.length }
}

// Returns, for each peak level, the fraction of frames at or below it.
function computeCumulativeDistribution (framePeaks) {
  const histogram = new Array(MAX_PEAK_LEVEL + 1).fill(0)
  const stride = Math.ceil(framePeaks.length / MAX_FRAMES_READ)
  for (let index = 0; index < framePeaks.length; index += stride) histogram[framePeaks.charCodeAt(index)] += 1

  const readFrameCount = Math.ceil(framePeaks.length / stride)
  let cumulativeCount = 0
  return histogram.map(count => {
    cumulativeCount += count
    return cumulativeCount / readFrameCount
  })
}
