import { useEffect, useRef, useState } from 'react'
import { Animated, Easing } from 'react-native'

import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'
import { FADE_DURATION_MS } from '#views/styles/motion.js'

/** Returns an Animated.Value that eases to targetValue on the native driver, or jumps to it under Reduce Motion. */
export function useTransitionValue (targetValue, { initialValue = targetValue, durationMs = FADE_DURATION_MS } = {}) {
  const isMotionReduced = useReduceMotion()
  const previousTargetRef = useRef(isMotionReduced ? targetValue : initialValue)
  const [value] = useState(() => new Animated.Value(previousTargetRef.current))

  useEffect(() => {
    if (previousTargetRef.current === targetValue) return
    previousTargetRef.current = targetValue
    Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true
    }).start()
  }, [value, targetValue, durationMs, isMotionReduced])

  return value
}
