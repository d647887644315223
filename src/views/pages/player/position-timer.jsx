import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatTimer } from '#core/format-duration.js'
import { selectIsScrubbing, selectPositionMs } from '#core/player/position-slice.js'
import { DisplayText } from '#views/components/display-text.jsx'
import { formatTenths, formatTimerWithTenths } from '#views/formatting/durations.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { MAX_FONT_SCALES } from '#views/styles/typography.js'

const LARGE_CHARACTER_WIDTH = 21
const MIN_STATUS_WIDTH = 104

/** Shows tenths of a second during a scrub, or always with hasTenths. It is smaller when the row is too narrow for it and the status. */
export function PositionTimer ({ hasTenths = false, durationMs, rowWidth }) {
  const { fontScale } = useWindowDimensions()
  const statusWidth = MIN_STATUS_WIDTH * Math.min(fontScale, MAX_FONT_SCALES.displayLabel)
  const requiredWidth = formatTimerWithTenths(durationMs).length * LARGE_CHARACTER_WIDTH + statusWidth
  const variant = rowWidth > 0 && rowWidth < requiredWidth ? 'displayHeadline' : 'displayLarge'
  const timeText = useVisibleSelector(state => formatTimer(selectPositionMs(state)))
  const tenthsText = useVisibleSelector(state => hasTenths || selectIsScrubbing(state) ? formatTenths(selectPositionMs(state)) : null)

  return (
    <View accessible role='timer' style={styles.timer}>
      <DisplayText variant={variant} allowFontScaling={false}>{timeText}</DisplayText>
      {tenthsText && <DisplayText variant='displayHeadline' color='displaySecondary' allowFontScaling={false}>{tenthsText}</DisplayText>}
    </View>
  )
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'baseline' }
})
