import { memo } from 'react'
import { Path, Svg } from 'react-native-svg'

import { useTheme } from '#views/styles/theme.js'

/** Draws one SVG path in the colour token color. */
export const FilledPath = memo(function FilledPath ({ path, color, width, height }) {
  const { colors } = useTheme()
  return <Svg width={width} height={height}><Path d={path} fill={colors[color]} /></Svg>
})
