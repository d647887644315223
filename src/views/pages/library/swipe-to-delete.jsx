import { useState } from 'react'
import { Animated, Dimensions, Easing, I18nManager, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'
import { SPACING } from '#views/styles/layout.js'
import { FADE_DURATION_MS } from '#views/styles/motion.js'
import { createStylesHook } from '#views/styles/theme.js'

// Distances are in points, towards the start of the row.
const ACTIVATION_DISTANCE = 12
const LABEL_WIDTH = 96
const DELETE_DISTANCE = 128
const MIN_FLING_DISTANCE = 48
const FLING_PROJECTION_SECONDS = 0.1

function isFullSwipe (distance, velocity) {
  return distance >= MIN_FLING_DISTANCE && distance + velocity * FLING_PROJECTION_SECONDS >= DELETE_DISTANCE
}

/**
 * A swipe to the left, or to the right in a right-to-left layout, calls onDelete once the row has left the screen.
 * isSwiping lasts until the row is at rest again, and the row must ignore presses meanwhile.
 */
export function SwipeToDelete ({ isEnabled, isSwiping, onSwipingChange, onDelete, children }) {
  const styles = useStyles()
  const isMotionReduced = useReduceMotion()
  const [translateX] = useState(() => new Animated.Value(0))
  const directionX = I18nManager.getConstants().isRTL ? 1 : -1

  function slideTo (distance, onComplete) {
    const duration = isMotionReduced ? 0 : FADE_DURATION_MS
    Animated.timing(translateX, { toValue: directionX * distance, duration, easing: Easing.out(Easing.quad), useNativeDriver: true })
      .start(onComplete)
  }

  function finishSwipe ({ translationX, velocityX }, isReleased) {
    if (isReleased && isFullSwipe(directionX * translationX, directionX * velocityX)) {
      slideTo(Dimensions.get('window').width, () => onDelete())
    } else {
      slideTo(0, ({ finished }) => finished && onSwipingChange(false))
    }
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnabled)
    .activeOffsetX(directionX * ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => onSwipingChange(true))
    .onUpdate(({ translationX }) => translateX.setValue(directionX * Math.max(0, directionX * translationX)))
    .onEnd(finishSwipe)

  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children}
          {isSwiping && (
            <View aria-hidden style={styles.action}>
              <View style={styles.label}>
                <Icon name='trash-can-outline' color='onFill' />
                <Text variant='label' color='onFill' maxFontSizeMultiplier={1.5}>Delete</Text>
              </View>
            </View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const useStyles = createStylesHook(colors => ({
  frame: { overflow: 'hidden' },
  // It follows the row from beyond its end, and is wide enough for a row that is narrower than the window.
  action: { position: 'absolute', top: 0, bottom: 0, start: '100%', width: '300%', justifyContent: 'center', backgroundColor: colors.errorFill },
  label: { width: LABEL_WIDTH, alignItems: 'center', gap: SPACING.xs }
}))
