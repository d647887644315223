import { Animated, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsAdLoaded } from '#core/ads/slice.js'
import { selectIsSelecting } from '#core/list/slice.js'
import { selectPlaybackRecordingId } from '#core/player/slice.js'
import { recordRequested, selectIsRecordingActive } from '#core/recorder/slice.js'
import { Button } from '#views/components/button.jsx'
import { useTransitionValue } from '#views/hooks/use-transition-value.js'
import { BORDER_WIDTH, PAGE_MARGIN, SPACING } from '#views/styles/layout.js'
import { TRANSITION_DURATION_MS } from '#views/styles/motion.js'
import { createStylesHook } from '#views/styles/theme.js'

import { AD_SLOT_HEIGHT, AdSlot } from './ad-slot.jsx'
import { PlayingBar } from './playing-bar.jsx'
import { RecordingBar } from './recording-bar.jsx'
import { SelectionActions } from './selection-actions.jsx'

export function LibraryFooter ({ isLoading, isHidden, hasDivider }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const isSelecting = useSelector(selectIsSelecting)
  const isRecordingActive = useSelector(selectIsRecordingActive)
  const playbackRecordingId = useSelector(selectPlaybackRecordingId)
  const isAdLoaded = useSelector(selectIsAdLoaded)

  // The native driver cannot animate a height. The slot takes its height at once, and the footer slides up by as much.
  const translateY = useTransitionValue(isAdLoaded ? 1 : 0, { durationMs: TRANSITION_DURATION_MS })
    .interpolate({ inputRange: [0, 1], outputRange: [isAdLoaded ? AD_SLOT_HEIGHT : 0, 0] })

  return (
    <View style={[styles.frame, isHidden && styles.hidden]}>
      <Animated.View style={[styles.footer, hasDivider && styles.divided, { transform: [{ translateY }] }]}>
        <View style={styles.controls}>
          {playbackRecordingId && <PlayingBar recordingId={playbackRecordingId} />}
          {isRecordingActive && <RecordingBar />}
          {isSelecting && <SelectionActions />}
          {!isSelecting && !isRecordingActive && (
            <Button
              variant='accent'
              size='large'
              icon='microphone'
              label='Record'
              isDisabled={isLoading}
              isDimmed={false}
              onPress={() => dispatch(recordRequested())}
            />
          )}
        </View>
        {isAdLoaded && <AdSlot />}
      </Animated.View>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  frame: { overflow: 'hidden' },
  hidden: { display: 'none' },
  footer: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
  divided: { borderTopWidth: BORDER_WIDTH, borderColor: colors.divider },
  controls: { gap: SPACING.sm }
}))
