import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { INPUT_FONT } from '#views/styles/typography.js'

export function createPaperTheme ({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
  return {
    ...baseTheme,
    roundness: 0,
    // Replaced, not merged, because Paper's fonts set fontWeight.
    fonts: Object.fromEntries(Object.keys(baseTheme.fonts).map(variant => [variant, INPUT_FONT])),
    colors: {
      ...baseTheme.colors,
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
