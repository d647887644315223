import { StyleSheet, View } from 'react-native'

import { selectJoinProgress } from '#core/jobs/slice.js'
import { isUnfinished } from '#core/library/selectors.js'
import { selectIsScrubbing } from '#core/player/position-slice.js'
import { selectHasEnded } from '#core/player/selectors.js'
import { selectIsPlaying } from '#core/player/slice.js'
import { DisplayStatus } from '#views/components/display-status.jsx'
import { DisplayText } from '#views/components/display-text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'

function selectPlaybackLabel (state) {
  if (selectIsPlaying(state)) return 'Playing'
  return selectHasEnded(state) ? 'Ended' : 'Paused'
}

function selectSavingLabel (state, recording) {
  const progress = selectJoinProgress(state, recording.id)
  if (progress !== null) return `Saving ${Math.round(progress * 100)}%`
  return isUnfinished(recording) ? 'Saving' : null
}

export function PlaybackStatus ({ recording }) {
  const playbackLabel = useVisibleSelector(selectPlaybackLabel)
  const savingLabel = useVisibleSelector(state => selectSavingLabel(state, recording))
  const isPlaying = useVisibleSelector(selectIsPlaying)
  const isScrubbing = useVisibleSelector(selectIsScrubbing)
  useAnnouncement(playbackLabel)

  return (
    <View style={styles.status}>
      <DisplayStatus label={isScrubbing ? 'Seeking' : playbackLabel} isLive={isPlaying && !isScrubbing} />
      {savingLabel && <DisplayText color='displaySecondary' numberOfLines={1}>{savingLabel}</DisplayText>}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexShrink: 1 }
})
