import { memo, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import { Defs, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg'

import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { BORDER_WIDTH } from '#views/styles/layout.js'
import { createStylesHook, useTheme } from '#views/styles/theme.js'

const SCAN_LINE_PITCH = 3

/** The near-black panel that holds whatever is live. It clips children and adds no padding. */
export function DisplayPanel ({ style, children, ...viewProps }) {
  const styles = useStyles()
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      <DisplayBackground />
      {children}
    </View>
  )
}

// The scan lines are one path, because Android rasterizes an SVG pattern and blurs it.
function buildScanLinePath (width, height) {
  const lineCount = Math.ceil(height / SCAN_LINE_PITCH)
  return Array.from({ length: lineCount }, (_, index) => `M0 ${index * SCAN_LINE_PITCH}h${width}v1H0z`).join('')
}

const DisplayBackground = memo(function DisplayBackground () {
  const styles = useStyles()
  const { colors } = useTheme()
  const { width, height, onLayout } = useLayoutSize()
  const gradientId = useId()

  return (
    <View aria-hidden onLayout={onLayout} style={styles.background}>
      {height > 0 && (
        <Svg width={width} height={height}>
          <Defs>
            <RadialGradient id={gradientId} cx='50%' cy='50%' r='70%'>
              <Stop offset={0} stopColor={colors.displayCenter} />
              <Stop offset={1} stopColor={colors.displayBackground} />
            </RadialGradient>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${gradientId})`} />
          <Path d={buildScanLinePath(width, height)} fill={colors.displayScanLine} />
        </Svg>
      )}
    </View>
  )
})

const useStyles = createStylesHook(colors => ({
  panel: { overflow: 'hidden', borderWidth: BORDER_WIDTH, borderColor: colors.displayOutline, backgroundColor: colors.displayBackground },
  background: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
}))
