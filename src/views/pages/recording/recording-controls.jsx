import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  recordingBookmarkRequested, recordingPauseRequested, recordingResumeRequested, recordingStopRequested,
  selectIsRecordingActive, selectIsRecordingPaused
} from '#core/recorder/slice.js'
import { CaptionedButton } from '#views/components/captioned-button.jsx'
import { SPACING } from '#views/styles/layout.js'

export function RecordingControls ({ isCompact }) {
  const dispatch = useDispatch()
  const isPaused = useSelector(selectIsRecordingPaused)
  const isActive = useSelector(selectIsRecordingActive)
  const sharedProps = { diameter: isCompact ? 68 : 88, isDisabled: !isActive, style: styles.control }

  return (
    <View style={[styles.controls, !isCompact && styles.regularControls]}>
      <CaptionedButton {...sharedProps} icon='bookmark-plus-outline' label='Bookmark' onPress={() => dispatch(recordingBookmarkRequested())} />
      <CaptionedButton
        {...sharedProps}
        shape='round'
        icon={isPaused ? 'microphone' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => dispatch(isPaused ? recordingResumeRequested() : recordingPauseRequested())}
      />
      <CaptionedButton
        {...sharedProps}
        variant='ink'
        icon='stop'
        label='Stop'
        onPress={() => dispatch(recordingStopRequested({ shouldAskForName: true }))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  regularControls: { paddingTop: SPACING.lg },
  control: { flex: 1 }
})
