import { useEffect, useLayoutEffect, useState } from 'react'

import { selectIsScrubbing, selectPositionMs } from '#core/player/position-slice.js'
import { selectIsPlaying } from '#core/player/slice.js'
import { selectSettings } from '#core/settings/slice.js'
import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'

import { createPositionAnimator } from './position-animator.js'

function selectAnimationRate (state) {
  return selectIsPlaying(state) && !selectIsScrubbing(state) ? selectSettings(state).playbackSpeed : 0
}

/**
 * Keeps the Animated positionValue at the shown position. It draws nothing, so a progress tick renders no view.
 * Render it after the waveforms: its layout effect then sets the value once their new tiles are attached to it.
 */
export function PositionDriver ({ positionValue }) {
  const positionMs = useVisibleSelector(selectPositionMs)
  const rate = useVisibleSelector(selectAnimationRate)
  const isMotionReduced = useReduceMotion()
  const [updatePosition] = useState(() => createPositionAnimator(positionValue))

  useLayoutEffect(() => {
    updatePosition(positionMs, isMotionReduced ? 0 : rate)
  }, [updatePosition, positionMs, rate, isMotionReduced])
  useEffect(() => () => positionValue.stopAnimation(), [positionValue])

  return null
}
