import { StyleSheet, View } from 'react-native'

import { selectJoinProgress } from '#core/jobs/slice.js'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { Text } from '#views/components/text.jsx'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'

import { ROW_WAVEFORM_WIDTH } from './row-waveform.jsx'

/** Returns null while the join waits for its turn and during its first half second. */
function useJoinProgress (recordingId) {
  return useVisibleSelector(state => selectJoinProgress(state, recordingId))
}

/** Decorative: the row is one control, and its name says that it is being saved. */
export function JoinProgressBar ({ recordingId }) {
  const progress = useJoinProgress(recordingId)
  return <View aria-hidden><ProgressBar label='Saving' progress={progress ?? 0} style={styles.bar} /></View>
}

export function JoinProgressText ({ recordingId }) {
  const progress = useJoinProgress(recordingId)
  return <Text variant='caption' color='accentText'>{progress === null ? 'Saving…' : `Saving (${Math.round(100 * progress)}%)`}</Text>
}

const styles = StyleSheet.create({
  bar: { width: ROW_WAVEFORM_WIDTH }
})
