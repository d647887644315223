import { Text as NativeText } from 'react-native'

import { useTheme } from '#views/styles/theme.js'
import { DEFAULT_MAX_FONT_SCALE, MAX_FONT_SCALES, TEXT_VARIANTS } from '#views/styles/typography.js'

/** variant is a key of TEXT_VARIANTS and color is the name of a colour token. */
export function Text ({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
    />
  )
}
