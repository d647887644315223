import { Animated } from 'react-native'

import { createStylesHook } from '#views/styles/theme.js'

const PLAYHEAD_WIDTH = 2

/** A vertical line over the height of its parent, at x: a number or an Animated value. */
export function Playhead ({ x, style }) {
  const styles = useStyles()
  return <Animated.View style={[styles.playhead, style, { transform: [{ translateX: x }] }]} />
}

const useStyles = createStylesHook(colors => ({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    backgroundColor: colors.displayHighlight
  }
}))
