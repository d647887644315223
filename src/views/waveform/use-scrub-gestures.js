import { useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useDispatch } from 'react-redux'

import { MS_PER_SECOND } from '#core/format-duration.js'
import { seekRequested } from '#core/player/slice.js'
import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'

import { VISIBLE_DURATION_MS } from './detail-tile.js'
import { restrictToTimeAxis } from './time-axis.js'

// In points per second. A slower release stays exactly where the finger lifted.
const MIN_FLING_VELOCITY = 200
// A touch that is stationary before its release can still report the velocity of its last movement.
const MAX_FLING_DELAY_MS = 100

/** A tap or a drag goes to the position under the finger: (x / width) × durationMs. */
export function useFullWaveformGesture ({ scrubController, durationMs, width }) {
  const dispatch = useDispatch()

  return useMemo(() => {
    const getPositionMs = ({ x }) => x / width * durationMs
    const moveToTouch = event => scrubController.moveScrub(getPositionMs(event))
    const pan = restrictToTimeAxis(Gesture.Pan())
      .withTestId('full-waveform-pan')
      .onBegin(scrubController.stopMomentum)
      .onStart(moveToTouch)
      .onUpdate(moveToTouch)
      .onFinalize(scrubController.finishScrub)
    const tap = Gesture.Tap()
      .runOnJS(true)
      .withTestId('full-waveform-tap')
      .onStart(event => dispatch(seekRequested(getPositionMs(event))))
    return Gesture.Race(pan, tap)
  }, [dispatch, scrubController, durationMs, width])
}

/** A drag moves the waveform with the finger, and a fling keeps it moving. */
export function useDetailWaveformGesture ({ scrubController, width }) {
  const isMotionReduced = useReduceMotion()

  return useMemo(() => {
    const convertToMs = distance => -distance / width * VISIBLE_DURATION_MS
    let startPositionMs = 0
    let movedAtMs = 0
    return restrictToTimeAxis(Gesture.Pan())
      .withTestId('detail-waveform-pan')
      .onBegin(scrubController.stopMomentum)
      .onStart(() => { startPositionMs = scrubController.getPositionMs() })
      .onUpdate(({ translationX }) => {
        movedAtMs = Date.now()
        scrubController.moveScrub(startPositionMs + convertToMs(translationX))
      })
      .onEnd(({ velocityX }, isSuccessful) => {
        const isFling = Math.abs(velocityX) >= MIN_FLING_VELOCITY && Date.now() - movedAtMs <= MAX_FLING_DELAY_MS
        if (isSuccessful && isFling && !isMotionReduced) scrubController.startMomentum(convertToMs(velocityX) / MS_PER_SECOND)
      })
      .onFinalize(scrubController.finishScrub)
  }, [scrubController, width, isMotionReduced])
}
