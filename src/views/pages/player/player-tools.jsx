import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectSettings, settingsChanged } from '#core/settings/slice.js'
import { MIN_TRIM_DURATION_MS, trimOpened } from '#core/trim/slice.js'
import { Button } from '#views/components/button.jsx'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

// Fits "Skip silence". Below twice this width, each tool takes the width of its own label.
const TOOL_WIDTH = 156

export function PlayerTools ({ durationMs }) {
  const dispatch = useDispatch()
  const isSkippingSilence = useSelector(state => selectSettings(state).skipSilence)
  const { width, fontScale } = useWindowDimensions()
  const hasEqualTools = width - 2 * PAGE_MARGIN >= 2 * TOOL_WIDTH * fontScale + SPACING.sm
  const toolStyle = [styles.tool, hasEqualTools && { flexBasis: TOOL_WIDTH * fontScale }]

  return (
    <View style={styles.tools}>
      <Button
        role='switch'
        aria-checked={isSkippingSilence}
        variant={isSkippingSilence ? 'ink' : 'outline'}
        icon={isSkippingSilence ? 'check' : 'debug-step-over'}
        label='Skip silence'
        onPress={() => dispatch(settingsChanged({ skipSilence: !isSkippingSilence }))}
        style={toolStyle}
      />
      <Button icon='content-cut' label='Trim' isDisabled={durationMs <= MIN_TRIM_DURATION_MS} onPress={() => dispatch(trimOpened())} style={toolStyle} />
    </View>
  )
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tool: { flexGrow: 1 }
})
