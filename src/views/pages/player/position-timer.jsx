import { StyleSheet, View } from 'react-native'

import { formatTimer } from '#core/format-duration.js'
import { selectIsScrubbing, selectPositionMs } from '#core/player/position-slice.js'
import { DisplayText } from '#views/components/display-text.jsx'
import { formatTenths } from '#views/formatting/durations.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'

/** Shows tenths of a second during a scrub, or always with hasTenths. */
export function PositionTimer ({ hasTenths = false }) {
  const time = useVisibleSelector(state => formatTimer(selectPositionMs(state)))
  const tenths = useVisibleSelector(state => hasTenths || selectIsScrubbing(state) ? formatTenths(selectPositionMs(state)) : null)

  return (
    <View accessible role='timer' style={styles.timer}>
      <DisplayText variant='displayLarge' allowFontScaling={false}>{time}</DisplayText>
      {tenths && <DisplayText variant='displayHeadline' color='displaySecondary' allowFontScaling={false}>{tenths}</DisplayText>}
    </View>
  )
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'baseline' }
})
