import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { MS_PER_MINUTE } from '#core/format-duration.js'
import { selectTimeLeftMs } from '#core/recorder/meter-slice.js'
import { selectIsRecordingActive, selectRecorder } from '#core/recorder/slice.js'
import { Icon } from '#views/components/icon.jsx'
import { InlineNotice } from '#views/components/inline-notice.jsx'
import { Text } from '#views/components/text.jsx'
import { formatLongDuration } from '#views/formatting/durations.js'
import { SPACING } from '#views/styles/layout.js'

const LOW_TIME_LEFT_MS = 10 * MS_PER_MINUTE

const WARNINGS = {
  callActive: { icon: 'phone-outline', message: 'Can’t resume during a call. Tap Resume when it has ended.' },
  noSpace: { icon: 'harddisk-remove', isError: true, message: 'Not enough space to continue. Free some, or tap Stop to save what you have.' },
  failed: { icon: 'alert-circle-outline', isError: true, message: 'Couldn’t resume. Try again, or tap Stop to save what you have.' },
  interrupted: { icon: 'phone-outline', message: 'Paused for a call or another app. Tap Resume when you’re ready.' },
  inputLost: { icon: 'microphone-off', message: 'Paused because the microphone was lost. Check it, then tap Resume.' },
  silent: { icon: 'microphone-off', isError: true, message: 'No sound from the microphone. Check that it isn’t muted or in use by another app.' }
}

function selectWarning (state) {
  const { phase, resumeFailure, pauseReason, isInputSilent } = selectRecorder(state)
  if (phase === 'recording') return isInputSilent ? WARNINGS.silent : null
  return WARNINGS[resumeFailure ?? pauseReason] ?? null
}

// The text changes once a minute, although the time behind it changes with every level event.
function selectTimeLeftText (state) {
  const timeLeftMs = selectTimeLeftMs(state)
  return timeLeftMs === null ? null : `${formatLongDuration(timeLeftMs)} left`
}

/** The line under the display: a warning, or the time that is left. */
export function RecordingStatusLine () {
  const warning = useSelector(selectWarning)
  const isActive = useSelector(selectIsRecordingActive)

  if (warning) return <InlineNotice {...warning} />
  return <View style={styles.line}>{isActive && <SavingStatus />}</View>
}

function SavingStatus () {
  const timeLeftText = useSelector(selectTimeLeftText)
  const isTimeLow = useSelector(state => (selectTimeLeftMs(state) ?? Infinity) < LOW_TIME_LEFT_MS)
  return (
    <>
      <View style={styles.saving}>
        <Icon name='shield-check-outline' size={16} color='success' />
        <Text variant='caption' color='textSecondary'>Saving to this phone</Text>
      </View>
      <Text variant='caption' color={isTimeLow ? 'error' : 'textSecondary'}>{timeLeftText}</Text>
    </>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    minHeight: 36
  },
  saving: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 }
})
