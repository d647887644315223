// A scrub shows positions without seeking, and seeks once when the finger lifts or the momentum ends.

import { clampPosition, roundPosition } from '#core/player/position-math.js'
import { scrubMoved, selectIsScrubbing, selectPositionMs } from '#core/player/position-slice.js'
import { seekRequested } from '#core/player/slice.js'

// The velocity falls to 1/e in this time, like that of a scroll view.
const MOMENTUM_TIME_CONSTANT_MS = 400
const MOMENTUM_END_DISTANCE_MS = 50

export function createScrubController ({ store, durationMs }) {
  let frameId = null
  const getPositionMs = () => selectPositionMs(store.getState())
  const isScrubbing = () => selectIsScrubbing(store.getState())

  function moveScrub (positionMs) {
    store.dispatch(scrubMoved(clampPosition(Math.round(positionMs), 0, durationMs)))
  }

  function stopMomentum () {
    cancelAnimationFrame(frameId)
    frameId = null
  }

  /** Seeks to the shown position, unless the momentum still moves it. */
  function finishScrub () {
    if (frameId !== null || !isScrubbing()) return
    store.dispatch(seekRequested(roundPosition(getPositionMs(), durationMs)))
  }

  /** velocity is in milliseconds of audio per millisecond. */
  function startMomentum (velocity) {
    const startedAtMs = Date.now()
    const distanceMs = velocity * MOMENTUM_TIME_CONSTANT_MS
    const targetMs = getPositionMs() + distanceMs

    function advanceFrame () {
      frameId = null
      // A seek from another control has ended the scrub.
      if (!isScrubbing()) return
      const remainingMs = distanceMs * Math.exp((startedAtMs - Date.now()) / MOMENTUM_TIME_CONSTANT_MS)
      const positionMs = targetMs - remainingMs
      moveScrub(positionMs)
      const isMoving = Math.abs(remainingMs) > MOMENTUM_END_DISTANCE_MS && positionMs > 0 && positionMs < durationMs
      if (isMoving) frameId = requestAnimationFrame(advanceFrame)
      else finishScrub()
    }
    frameId = requestAnimationFrame(advanceFrame)
  }

  function cancelScrub () {
    stopMomentum()
    if (isScrubbing()) store.dispatch(scrubMoved(null))
  }

  return { getPositionMs, moveScrub, startMomentum, stopMomentum, finishScrub, cancelScrub }
}
