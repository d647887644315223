import { Animated, I18nManager, View } from 'react-native'

import { useTransitionValue } from '#views/hooks/use-transition-value.js'
import { BORDER_WIDTH } from '#views/styles/layout.js'
import { DISABLED_OPACITY } from '#views/styles/motion.js'
import { createStylesHook } from '#views/styles/theme.js'

const THUMB_SIZE = 18
const THUMB_INSET = 4
const THUMB_TRAVEL = 18

/** Draws a square switch. The row around it is the control. */
export function SwitchIndicator ({ isOn, isDisabled }) {
  const styles = useStyles()
  const onOffset = I18nManager.getConstants().isRTL ? -THUMB_TRAVEL : THUMB_TRAVEL
  const translateX = useTransitionValue(isOn ? onOffset : 0)

  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, { transform: [{ translateX }] }]} />
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.waveformFill
  },
  trackOn: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, backgroundColor: colors.waveformFill },
  thumbOn: { backgroundColor: colors.onFill },
  disabled: { opacity: DISABLED_OPACITY }
}))
