export const SAMPLES_PER_FRAME = 1024

export function convertFramesToMs (frameCount, sampleRateHz) {
  return Math.round(frameCount * SAMPLES_PER_FRAME * 1000 / sampleRateHz)
}

export function convertMsToFrames (positionMs, sampleRateHz) {
  return Math.round(positionMs * sampleRateHz / (SAMPLES_PER_FRAME * 1000))
}
