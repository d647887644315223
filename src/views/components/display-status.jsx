import { View } from 'react-native'

import { DisplayText } from '#views/components/display-text.jsx'
import { SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'

const DOT_SIZE = 8
const IDLE_PREFIX = '//'

/** The state label of a DisplayPanel, after a dot while isLive and after "//" otherwise. */
export function DisplayStatus ({ label, isLive = false, color, style }) {
  const styles = useStyles()
  return (
    <View style={[styles.status, style]}>
      {isLive ? <View style={styles.dot} /> : <DisplayText aria-hidden color={color}>{IDLE_PREFIX}</DisplayText>}
      <DisplayText color={color} style={styles.label}>{label}</DisplayText>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  status: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.sm },
  label: { flexShrink: 1 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.displayForeground,
    boxShadow: `0 0 8px ${colors.displayForeground}`
  }
}))
