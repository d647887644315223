import { BORDER_WIDTH } from '#views/styles/layout.js'
import { useTheme } from '#views/styles/theme.js'

// The values are names of colour tokens.
export const BUTTON_VARIANTS = {
  accent: { fill: 'accentFill', content: 'onFill' },
  ink: { fill: 'inkFill', content: 'onInk' },
  danger: { fill: 'errorFill', content: 'onFill' },
  outline: { border: 'border', content: 'textPrimary' },
  quiet: { content: 'textPrimary' }
}

export function useButtonVariant (variant) {
  const { colors } = useTheme()
  const { fill, border, content } = BUTTON_VARIANTS[variant]
  return {
    contentColor: content,
    feedback: fill ? 'fade' : 'highlight',
    // Every variant has a border, so a button keeps its size when its variant changes.
    surfaceStyle: {
      backgroundColor: colors[fill],
      borderColor: colors[border ?? fill ?? 'transparent'],
      borderWidth: BORDER_WIDTH
    }
  }
}
