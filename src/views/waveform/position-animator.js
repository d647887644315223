// Progress ticks arrive at about 10 Hz. Between them a linear animation on the native driver moves the waveforms.
// It is renewed only once a second, or when it has drifted, because each restart can drop a frame.

import { Animated, Easing } from 'react-native'

const ANIMATION_DURATION_MS = 1500
const RENEWAL_INTERVAL_MS = 1000
const MAX_DRIFT_MS = 250
// A larger step, or one backwards, is a seek.
const MAX_TICK_STEP_MS = 800

/** Returns updatePosition(positionMs, rate), which makes positionValue follow. rate is 0 for a position at rest. */
export function createPositionAnimator (positionValue) {
  let previousPositionMs = null
  let animation = null

  function isOnCourse (positionMs, rate) {
    const expectedMs = animation.positionMs + (Date.now() - animation.startedAtMs) * animation.rate
    return rate === animation.rate && Math.abs(expectedMs - positionMs) <= MAX_DRIFT_MS
  }

  function startAnimation (positionMs, rate) {
    animation = { positionMs, rate, startedAtMs: Date.now() }
    Animated.timing(positionValue, {
      toValue: positionMs + ANIMATION_DURATION_MS * rate,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.linear,
      isInteraction: false,
      useNativeDriver: true
    }).start()
  }

  return function updatePosition (positionMs, rate) {
    const stepMs = positionMs - (previousPositionMs ?? positionMs)
    // Only a tick proves that the audio runs: after Play or a seek, the player may still be loading.
    const isTick = rate > 0 && stepMs > 0 && stepMs <= MAX_TICK_STEP_MS
    previousPositionMs = positionMs

    if (!isTick || !animation || !isOnCourse(positionMs, rate)) {
      animation = null
      positionValue.setValue(positionMs)
    }
    const isRenewalDue = !animation || Date.now() - animation.startedAtMs >= RENEWAL_INTERVAL_MS
    if (isTick && isRenewalDue) startAnimation(positionMs, rate)
  }
}
