import { useMemo } from 'react'
import { StatusBar, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { ReduceMotionContext, useSystemReduceMotion } from '#views/hooks/use-reduce-motion.js'
import { createPaperTheme } from '#views/styles/paper-theme.js'
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '#views/styles/theme.js'

// Touchable draws a flat pressed state in place of the ripple.
const PAPER_SETTINGS = { rippleEffectEnabled: false }

/** Follows the system's colour scheme and Reduce Motion setting. PaperProvider also provides the safe-area insets. */
export function ThemeProvider ({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme])
  const isMotionReduced = useSystemReduceMotion()

  return (
    <ThemeContext value={theme}>
      <ReduceMotionContext value={isMotionReduced}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>{children}</PaperProvider>
      </ReduceMotionContext>
    </ThemeContext>
  )
}
