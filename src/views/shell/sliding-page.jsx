import { useCallback, useEffect, useState } from 'react'
import { Animated, Easing, I18nManager, Platform, StyleSheet, useWindowDimensions } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'
import { TRANSITION_DURATION_MS } from '#views/styles/motion.js'
import { createStylesHook } from '#views/styles/theme.js'

import { CurrentPageContext } from './current-page-context.js'

const EDGE_WIDTH = 20
const SWIPE_ACTIVATION_DISTANCE = 8
// A swipe goes back when its position, extrapolated this far at the release velocity, is past the middle.
const SWIPE_PROJECTION_SECONDS = 0.25

/** One page of the stack. onSwipeBack enables the edge swipe of iOS; Android has its own Back gesture. */
export function SlidingPage ({ isNew, isSlidingOut, isCurrent, onSwipeBack, children }) {
  const styles = useStyles()
  const { width } = useWindowDimensions()
  const isMotionReduced = useReduceMotion()
  // 0 is in position and 1 is off the screen.
  const [offset] = useState(() => new Animated.Value(isNew && !isMotionReduced ? 1 : 0))
  const { isRTL } = I18nManager.getConstants()
  const exitDistance = isRTL ? -width : width

  const slideTo = useCallback(toValue => {
    const duration = isMotionReduced ? 0 : TRANSITION_DURATION_MS
    Animated.timing(offset, { toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver: true }).start()
  }, [offset, isMotionReduced])

  useEffect(() => {
    slideTo(isSlidingOut ? 1 : 0)
  }, [slideTo, isSlidingOut])

  const edgeSwipe = Gesture.Pan()
    .withTestId(isCurrent ? 'edge-swipe' : 'covered-edge-swipe')
    .runOnJS(true)
    .enabled(Platform.OS === 'ios' && isCurrent && Boolean(onSwipeBack))
    .hitSlop({ [isRTL ? 'right' : 'left']: 0, width: EDGE_WIDTH })
    .activeOffsetX(Math.sign(exitDistance) * SWIPE_ACTIVATION_DISTANCE)
    .onUpdate(({ translationX }) => offset.setValue(Math.max(0, translationX / exitDistance)))
    .onEnd(({ translationX, velocityX }, hasCompleted) => {
      const projectedOffset = (translationX + velocityX * SWIPE_PROJECTION_SECONDS) / exitDistance
      if (hasCompleted && projectedOffset > 0.5) onSwipeBack()
      else slideTo(0)
    })

  const translateX = offset.interpolate({ inputRange: [0, 1], outputRange: [0, exitDistance] })
  return (
    <GestureDetector gesture={edgeSwipe} touchAction='auto'>
      <Animated.View aria-hidden={!isCurrent} style={[styles.page, !isCurrent && styles.inactive, { transform: [{ translateX }] }]}>
        <CurrentPageContext value={isCurrent}>{children}</CurrentPageContext>
      </Animated.View>
    </GestureDetector>
  )
}

const useStyles = createStylesHook(colors => ({
  // The shadow is outside the screen except while the page slides.
  page: { ...StyleSheet.absoluteFill, backgroundColor: colors.background, boxShadow: `0 0 16px ${colors.shadow}` },
  inactive: { pointerEvents: 'none' }
}))
