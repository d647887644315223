import { View } from 'react-native'
import { Icon as PaperIcon } from 'react-native-paper'

import { useTheme } from '#views/styles/theme.js'

const ICONS_MIRRORED_IN_RTL = new Set(['arrow-left', 'chevron-right'])

/** A decorative Material Design icon; the control around it carries the accessible name. */
export function Icon ({ name, size = 24, color = 'textPrimary', style }) {
  const { colors } = useTheme()
  const source = ICONS_MIRRORED_IN_RTL.has(name) ? { source: name, direction: 'auto' } : name
  return (
    <View aria-hidden style={style}>
      <PaperIcon source={source} size={size} color={colors[color]} />
    </View>
  )
}
