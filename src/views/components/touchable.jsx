import { TouchableRipple } from 'react-native-paper'

import { MIN_TARGET_SIZE } from '#views/styles/layout.js'
import { DISABLED_OPACITY, PRESSED_OPACITY } from '#views/styles/motion.js'
import { createStylesHook, useTheme } from '#views/styles/theme.js'

/**
 * The base of every control: a role, a required accessible name (label), a minimum target size and a pressed state.
 * feedback is 'highlight' for a control without a fill, 'displayHighlight' for such a one on a display panel, and
 * 'fade' for one with a fill.
 */
export function Touchable ({ label, role = 'button', feedback = 'highlight', isDisabled = false, isDimmed = isDisabled, style, children, ...pressableProps }) {
  const styles = useStyles()
  const { colors } = useTheme()
  if (!label) throw new TypeError(`label must be a non-empty string, received ${JSON.stringify(label)}`)

  return (
    <TouchableRipple
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      rippleColor={colors.transparent}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback], isDimmed && styles.dimmed]}
    >
      <>{children}</>
    </TouchableRipple>
  )
}

const useStyles = createStylesHook(colors => ({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  highlight: { backgroundColor: colors.pressedOverlay },
  displayHighlight: { backgroundColor: colors.displayBorder },
  fade: { opacity: PRESSED_OPACITY },
  dimmed: { opacity: DISABLED_OPACITY }
}))
