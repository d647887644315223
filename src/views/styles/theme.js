import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { DARK_COLORS, LIGHT_COLORS } from '#views/styles/colors.js'

export const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS }
export const DARK_THEME = { isDark: true, colors: DARK_COLORS }

export const ThemeContext = createContext(LIGHT_THEME)

export function useTheme () {
  return useContext(ThemeContext)
}

/** Returns a hook that gives the style sheet of the current theme. buildStyles(colors) runs once per theme. */
export function createStylesHook (buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS))
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS))
  return function useStyles () {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
