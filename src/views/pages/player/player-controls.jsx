import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { playerBookmarkRequested, speedCycleRequested } from '#core/player/slice.js'
import { selectSettings, settingsChanged } from '#core/settings/slice.js'
import { MIN_TRIM_DURATION_MS, trimOpened } from '#core/trim/slice.js'
import { Button } from '#views/components/button.jsx'
import { useButtonVariant } from '#views/components/button-variants.js'
import { IconButton } from '#views/components/icon-button.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

// "1.5x" must fit the chip, whose width is fixed.
const MAX_SPEED_FONT_SCALE = 1.5
// Fits "Skip silence". Below twice this width, each tool takes the width of its own label.
const TOOL_WIDTH = 156

export function SpeedChip () {
  const dispatch = useDispatch()
  const { surfaceStyle } = useButtonVariant('outline')
  const speedLabel = `${useSelector(state => selectSettings(state).playbackSpeed)}x`

  return (
    <Touchable label={`Speed ${speedLabel}`} onPress={() => dispatch(speedCycleRequested())} style={[surfaceStyle, styles.chip]}>
      <Text variant='smallStrong' maxFontSizeMultiplier={MAX_SPEED_FONT_SCALE}>{speedLabel}</Text>
    </Touchable>
  )
}

export function BookmarkButton () {
  const dispatch = useDispatch()

  function addBookmark () {
    dispatch(playerBookmarkRequested())
    AccessibilityInfo.announceForAccessibility('Bookmarked')
  }

  return <IconButton variant='outline' icon='bookmark-plus-outline' iconSize={20} label='Bookmark' onPress={addBookmark} />
}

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
  chip: { alignItems: 'center', justifyContent: 'center' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tool: { flexGrow: 1 }
})
