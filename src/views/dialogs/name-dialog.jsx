import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { formatDuration } from '#core/format-duration.js'
import { selectJoinProgress } from '#core/jobs/slice.js'
import { selectRecording } from '#core/library/selectors.js'
import { recordingNameSubmitted } from '#core/recorder/slice.js'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { TextInputDialog } from '#views/components/text-input-dialog.jsx'
import { Text } from '#views/components/text.jsx'
import { SPACING } from '#views/styles/layout.js'

import { getNameErrorMessage } from './name-errors.js'

/** Follows Stop. It has no Cancel, because the recording is already saved under its default name. */
export function NameDialog ({ recordingId }) {
  const dispatch = useDispatch()
  const recording = useSelector(state => selectRecording(state, recordingId))
  if (!recording) return null

  return (
    <TextInputDialog
      title='Save as'
      label='Name'
      initialValue={recording.name}
      validate={getNameErrorMessage}
      onSubmit={name => dispatch(recordingNameSubmitted(name))}
      onDismiss={name => dispatch(recordingNameSubmitted(getNameErrorMessage(name) ? null : name))}
    >
      <SavingStatus recording={recording} />
    </TextInputDialog>
  )
}

// The line has the same height with and without the progress bar, so that Save does not move.
function SavingStatus ({ recording }) {
  const joinProgress = useSelector(state => selectJoinProgress(state, recording.id))
  const statusText = joinProgress === null ? 'saved on this phone' : 'finishing'
  return (
    <View style={styles.status}>
      <Text variant='caption' color='textSecondary' style={styles.text}>{`${formatDuration(recording.durationMs)} · ${statusText}`}</Text>
      {joinProgress !== null && <ProgressBar label='Saving' progress={joinProgress} style={styles.progress} />}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flexShrink: 1 },
  progress: { flex: 1 }
})
