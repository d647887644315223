import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { formatTimer } from '#core/format-duration.js'
import { selectElapsedMs } from '#core/recorder/meter-slice.js'
import { recordingPageRequested, selectIsRecordingPaused } from '#core/recorder/slice.js'
import { DisplayPanel } from '#views/components/display-panel.jsx'
import { DisplayStatus } from '#views/components/display-status.jsx'
import { DisplayText } from '#views/components/display-text.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { SPACING } from '#views/styles/layout.js'

/** Replaces the Record button during a recording, and leads back to the Recording page. */
export function RecordingBar () {
  const dispatch = useDispatch()
  const isPaused = useSelector(selectIsRecordingPaused)

  // The texts are siblings of the button, so that the running time is no part of its name.
  return (
    <DisplayPanel>
      <Touchable
        label={isPaused ? 'Return to paused recording' : 'Return to recording'}
        feedback='displayHighlight'
        onPress={() => dispatch(recordingPageRequested())}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.bar}>
        <View style={styles.summary}>
          <DisplayStatus label={isPaused ? 'Paused' : 'Recording'} isLive={!isPaused} />
          <ElapsedTime />
        </View>
        <Icon name='chevron-right' color='displayForeground' />
      </View>
    </DisplayPanel>
  )
}

function ElapsedTime () {
  const timerText = useVisibleSelector(state => formatTimer(selectElapsedMs(state)))
  return <DisplayText variant='displayHeadline'>{timerText}</DisplayText>
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 62,
    padding: SPACING.sm,
    paddingStart: SPACING.lg,
    pointerEvents: 'none'
  },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACING.sm }
})
