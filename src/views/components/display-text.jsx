import { Text } from '#views/components/text.jsx'
import { createStylesHook } from '#views/styles/theme.js'

/** Text for a DisplayPanel. Only the foreground colour glows by default. */
export function DisplayText ({ variant = 'displayLabel', color = 'displayForeground', hasGlow = color === 'displayForeground', style, ...textProps }) {
  const styles = useStyles()
  return <Text {...textProps} variant={variant} color={color} style={[hasGlow && styles.glow, style]} />
}

const useStyles = createStylesHook(colors => ({
  // Android draws no shadow when the offset is 0 in both directions.
  glow: { textShadowColor: colors.displayGlow, textShadowOffset: { width: 0, height: 0.1 }, textShadowRadius: 8 }
}))
