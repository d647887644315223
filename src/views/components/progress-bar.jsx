import { View } from 'react-native'

import { useTheme } from '#views/styles/theme.js'

/** progress is a fraction from 0 to 1. color and trackColor are names of colour tokens. */
export function ProgressBar ({ label, progress, height = 4, color = 'accentFill', trackColor = 'border', style }) {
  const { colors } = useTheme()
  const percent = 100 * Math.min(1, Math.max(0, progress))

  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[{ height, backgroundColor: colors[trackColor] }, style]}
    >
      <View style={{ height, width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  )
}
