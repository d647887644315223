import { StyleSheet } from 'react-native'

import { selectJoinProgress } from '#core/jobs/slice.js'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'

/** The progress of the join, along the bottom edge of the panel, so that no control moves when it ends. */
export function SavingProgress ({ recordingId }) {
  const progress = useVisibleSelector(state => selectJoinProgress(state, recordingId))
  if (progress === null) return null
  return <ProgressBar label='Saving' progress={progress} color='displayForeground' trackColor='displayBorder' style={styles.bar} />
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: 0, left: 0, right: 0 }
})
