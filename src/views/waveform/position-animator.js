// Progress ticks arrive at about 10 Hz. Between them a linear animation on the native driver moves the waveforms.
// It is renewed only once a second, or when it has drifted, because each restart can drop a frame.

import { Animated, Easing } from 'react-native'

const ANIMATION_DURATION_MS = 1500
const RENEWAL_INTERVAL_MS = 1000
const MAX_DRIFT_MS = 250
// A larger step, or one backwards, is a seek.
const MAX_TICK_STEP_MS = 800

/** Returns updatePosition(positionMs, rate), which makes positionValue follow. rate is 0 for a static position. */
export function createPositionAnimator (positionValue) {
  let lastPositionMs = null
  let animation = null

  function hasDrifted (positionMs, rate) {
    const expectedMs = animation.positionMs + (Date.now() - animation.startedAtMs) * animation.rate
    return rate !== animation.rate || Math.abs(expectedMs - positionMs) > MAX_DRIFT_MS
  }

  // After the end callback of an interrupted animation, React Native overwrites the value with the last animated one.
  function restoreIdleValue () {
    if (!animation) positionValue.setValue(lastPositionMs)
  }

  function animateValue (toValue, durationMs) {
    Animated.timing(positionValue, { toValue, duration: durationMs, easing: Easing.linear, isInteraction: false, useNativeDriver: true })
      .start(() => queueMicrotask(restoreIdleValue))
  }

  return function updatePosition (positionMs, rate) {
    const isFirstUpdate = lastPositionMs === null
    const stepMs = isFirstUpdate ? 0 : positionMs - lastPositionMs
    // Only a tick proves that the audio runs: after Play or a seek, the player may still be loading.
    const isTick = rate > 0 && stepMs > 0 && stepMs <= MAX_TICK_STEP_MS
    lastPositionMs = positionMs

    if (!isTick || !animation || hasDrifted(positionMs, rate)) {
      animation = null
      positionValue.setValue(positionMs)
    }
    // The first animation moves the value to the native driver, so that a scrub before any playback also uses it.
    if (isFirstUpdate) animateValue(positionMs, 0)
    if (isTick && (!animation || Date.now() - animation.startedAtMs >= RENEWAL_INTERVAL_MS)) {
      animation = { positionMs, rate, startedAtMs: Date.now() }
      animateValue(positionMs + ANIMATION_DURATION_MS * rate, ANIMATION_DURATION_MS)
    }
  }
}
