import { MS_PER_SECOND } from '#core/format-duration.js'

/** The resolution of a scrub and of a trim handle. */
export const FINE_STEP_MS = 100

const COARSE_STEP_COUNT = 20

export function clampPosition (positionMs, minMs, maxMs) {
  return Math.min(Math.max(positionMs, minMs), maxMs)
}

/** Rounds to FINE_STEP_MS. The end of the recording stays exact, so that it can be reached. */
export function roundPosition (positionMs, durationMs) {
  return positionMs >= durationMs ? durationMs : Math.round(positionMs / FINE_STEP_MS) * FINE_STEP_MS
}

/** Returns a step of whole seconds, at least one, that crosses the recording in about 20 steps. */
export function getCoarseStepMs (durationMs) {
  return Math.max(1, Math.round(durationMs / COARSE_STEP_COUNT / MS_PER_SECOND)) * MS_PER_SECOND
}
