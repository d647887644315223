import { useMemo } from 'react'
import { Animated, StyleSheet } from 'react-native'

/**
 * Fills its parent, which is width wide, and shows children only between the Animated coordinates startX and endX.
 * The native driver cannot animate a width, so two clipping views move and a third moves the content back.
 */
export function RangeClip ({ startX, endX, width, children }) {
  const [startStyle, endStyle, contentStyle] = useMemo(() => {
    const endOffset = Animated.subtract(endX, width)
    return [startX, Animated.subtract(endOffset, startX), Animated.subtract(width, endX)]
      .map(translateX => ({ transform: [{ translateX }] }))
  }, [startX, endX, width])

  return (
    <Animated.View style={[styles.clip, startStyle]}>
      <Animated.View style={[styles.clip, endStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
      </Animated.View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden' }
})
