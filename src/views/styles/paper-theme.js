// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it would bundle all of Paper.
import { DefaultTheme } from 'react-native-paper'

import { INPUT_FONT } from '#views/styles/typography.js'

export function createPaperTheme ({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    roundness: 0,
    // Replaced, not merged, because Paper's fonts set fontWeight.
    fonts: Object.fromEntries(Object.keys(DefaultTheme.fonts).map(variant => [variant, INPUT_FONT])),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accentFill,
      onPrimary: colors.onFill,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface: colors.surfaceOverlay,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceSecondary,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.inkFill,
      inverseOnSurface: colors.onInk,
      inversePrimary: colors.accentOnInk,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.backdrop
    }
  }
}
