import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { selectIsPlaybackBlocked } from '#core/player/selectors.js'
import { pauseRequested, playRequested, selectIsPlaying, SKIP_INTERVAL_MS, skipRequested } from '#core/player/slice.js'
import { IconButton } from '#views/components/icon-button.jsx'
import { TransportButton } from '#views/components/transport-button.jsx'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { TIME_AXIS_STYLE } from '#views/waveform/time-axis.js'

const SKIP_ICON_SIZE = 32
const END_WIDTH = 56

/** Play or Pause between the two skip buttons. leading and trailing are optional controls at the two ends. */
export function TransportControls ({ leading, trailing }) {
  const dispatch = useDispatch()
  const isPlaying = useVisibleSelector(selectIsPlaying)
  const isBlocked = useVisibleSelector(selectIsPlaybackBlocked)

  return (
    <View style={[styles.controls, TIME_AXIS_STYLE]}>
      <View style={styles.end}>{leading}</View>
      <IconButton icon='rewind-10' iconSize={SKIP_ICON_SIZE} label='Back 10 seconds' onPress={() => dispatch(skipRequested(-SKIP_INTERVAL_MS))} />
      <TransportButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        isDisabled={isBlocked}
        onPress={() => dispatch(isPlaying ? pauseRequested() : playRequested())}
      />
      <IconButton icon='fast-forward-10' iconSize={SKIP_ICON_SIZE} label='Forward 10 seconds' onPress={() => dispatch(skipRequested(SKIP_INTERVAL_MS))} />
      <View style={styles.end}>{trailing}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  end: { width: END_WIDTH }
})
