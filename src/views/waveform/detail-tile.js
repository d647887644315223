// The detail waveform is a row of tiles of equal duration. Only the tiles around the playhead exist, and each is
// built once, so the cost of playback and scrubbing does not depend on the length of the recording.

import { convertMsToFrames } from '#audio/frame-time.js'
import { MS_PER_SECOND } from '#core/format-duration.js'

import { createBarPath } from './bar-path.js'
import { computeFrameBarHeights } from './frame-bars.js'

export const VISIBLE_DURATION_MS = 10_000
export const TILE_DURATION_MS = 4000
export const TICK_HEIGHT = 5

// The animation runs ahead of the position in the store, and labels extend beyond their tile.
const OVERSCAN_MS = 1000
const TILE_COUNT = (VISIBLE_DURATION_MS + 2 * OVERSCAN_MS) / TILE_DURATION_MS + 1
const TARGET_BAR_STEP = 4
const BAR_WIDTH = 2

export function getFirstTileIndex (positionMs) {
  return Math.floor((positionMs - VISIBLE_DURATION_MS / 2 - OVERSCAN_MS) / TILE_DURATION_MS)
}

function listTileStartsMs (firstTileIndex, durationMs) {
  return Array.from({ length: TILE_COUNT }, (_, offset) => (firstTileIndex + offset) * TILE_DURATION_MS)
    .filter(startMs => startMs >= 0 && startMs <= durationMs)
}

/** Returns the times at which the tile at startMs has a mark, every intervalMs up to the end of the recording. */
export function listMarkTimesMs ({ startMs, intervalMs, durationMs }) {
  return Array.from({ length: TILE_DURATION_MS / intervalMs }, (_, index) => startMs + index * intervalMs)
    .filter(timeMs => timeMs <= durationMs)
}

function createTileBarPath ({ framePeaks, sampleRateHz, fullHeightPeakLevel, startMs, tileWidth, height }) {
  const fullBarCount = Math.round(tileWidth / TARGET_BAR_STEP)
  const framesPerBar = convertMsToFrames(TILE_DURATION_MS, sampleRateHz) / fullBarCount
  const startFrameIndex = convertMsToFrames(startMs, sampleRateHz)
  const barCount = Math.min(fullBarCount, Math.ceil((framePeaks.length - startFrameIndex) / framesPerBar))
  const heights = computeFrameBarHeights({ framePeaks, startFrameIndex, framesPerBar, barCount, fullHeightPeakLevel })
  return createBarPath({ heights, barWidth: BAR_WIDTH, barStep: tileWidth / fullBarCount, height })
}

function createTickPath ({ startMs, durationMs, tileWidth }) {
  return listMarkTimesMs({ startMs, intervalMs: MS_PER_SECOND, durationMs })
    .map(timeMs => `M${(timeMs - startMs) * tileWidth / TILE_DURATION_MS} 0h1v${TICK_HEIGHT}h-1z`)
    .join('')
}

/**
 * Returns getTiles(firstTileIndex), which gives `{ startMs, barPath, tickPath }` for the tiles around the playhead and
 * reuses those of its previous call. options is `{ framePeaks, sampleRateHz, durationMs, fullHeightPeakLevel, tileWidth, height }`.
 */
export function createTileCache (options) {
  let tiles = []

  function createTile (startMs) {
    const tileOptions = { ...options, startMs }
    return { startMs, barPath: createTileBarPath(tileOptions), tickPath: createTickPath(tileOptions) }
  }

  return function getTiles (firstTileIndex) {
    tiles = listTileStartsMs(firstTileIndex, options.durationMs)
      .map(startMs => tiles.find(tile => tile.startMs === startMs) ?? createTile(startMs))
    return tiles
  }
}
