import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { formatDuration, MS_PER_SECOND } from '#core/format-duration.js'
import { selectRecording } from '#core/library/selectors.js'
import { selectPlaybackPositionMs } from '#core/player/position-slice.js'
import { pauseRequested, playbackStopped, playerOpened, playRequested, selectIsPlaying } from '#core/player/slice.js'
import { DisplayPanel } from '#views/components/display-panel.jsx'
import { DisplayText } from '#views/components/display-text.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { SPACING } from '#views/styles/layout.js'
import { TIME_AXIS_STYLE } from '#views/waveform/time-axis.js'

const MAX_NAME_SCALE = 1.5

export function PlayingBar ({ recordingId }) {
  const dispatch = useDispatch()
  const isPlaying = useSelector(selectIsPlaying)
  const name = useSelector(state => selectRecording(state, recordingId)?.name)
  const durationMs = useSelector(state => selectRecording(state, recordingId)?.durationMs)

  return (
    <DisplayPanel style={styles.bar}>
      <View style={styles.summary}>
        <Touchable
          label={`Open player, ${name}`}
          feedback='displayHighlight'
          onPress={() => dispatch(playerOpened(recordingId))}
          style={StyleSheet.absoluteFill}
        />
        <View aria-hidden style={styles.texts}>
          <DisplayText variant='small' hasGlow={false} numberOfLines={1} maxFontSizeMultiplier={MAX_NAME_SCALE} style={styles.name}>
            {name}
          </DisplayText>
          <PositionText durationMs={durationMs} />
        </View>
      </View>
      {!isPlaying && (
        <IconButton icon='close' iconSize={20} color='displaySecondary' label='Close player' onPress={() => dispatch(playbackStopped())} />
      )}
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        iconSize={28}
        color='displayForeground'
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => dispatch(isPlaying ? pauseRequested() : playRequested())}
        style={styles.toggle}
      />
      <PositionLine durationMs={durationMs} />
    </DisplayPanel>
  )
}

/** Rounded down to seconds, so that the bar renders once a second. */
function usePositionMs () {
  return useVisibleSelector(state => MS_PER_SECOND * Math.floor(selectPlaybackPositionMs(state) / MS_PER_SECOND))
}

function PositionText ({ durationMs }) {
  const positionMs = usePositionMs()
  return <DisplayText color='displaySecondary' numberOfLines={1}>{`${formatDuration(positionMs)} / ${formatDuration(durationMs)}`}</DisplayText>
}

function PositionLine ({ durationMs }) {
  const positionMs = usePositionMs()
  return (
    <View aria-hidden style={[styles.line, TIME_AXIS_STYLE]}>
      <ProgressBar label='Position' progress={positionMs / durationMs} height={2} color='displayForeground' trackColor='displayBorder' />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', minHeight: 60 },
  summary: { flex: 1, justifyContent: 'center' },
  // The texts are siblings of the button, so that the running time is no part of its name.
  texts: { alignItems: 'flex-start', paddingStart: SPACING.md, paddingVertical: SPACING.sm, pointerEvents: 'none' },
  name: { maxWidth: '100%' },
  toggle: { width: 56 },
  line: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' }
})
