import { useMemo, useState } from 'react'
import { Animated, View } from 'react-native'

import { formatDuration } from '#core/format-duration.js'
import { selectFramePeaks } from '#core/player/slice.js'
import { DisplayPanel } from '#views/components/display-panel.jsx'
import { DisplayText } from '#views/components/display-text.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'
import { DetailWaveform } from '#views/waveform/detail-waveform.jsx'
import { FullWaveform } from '#views/waveform/full-waveform.jsx'
import { PositionDriver } from '#views/waveform/position-driver.js'
import { TIME_AXIS_STYLE } from '#views/waveform/time-axis.js'
import { useScrubController } from '#views/waveform/use-scrub-controller.js'

import { PositionTimer } from './position-timer.jsx'
import { SavingProgress } from './saving-progress.jsx'

export const PANEL_PADDING = SPACING.lg

const FULL_WAVEFORM_HEIGHT = 64

/** The Animated times, in ms, that both waveforms draw. Without highlightRange, the played part is highlighted. */
function useTimeline (highlightRange) {
  const [positionValue] = useState(() => new Animated.Value(0))
  return useMemo(() => ({
    positionValue,
    highlightStartValue: highlightRange?.startValue ?? new Animated.Value(0),
    highlightEndValue: highlightRange?.endValue ?? positionValue
  }), [positionValue, highlightRange])
}

/**
 * The display of the Player and Trim pages. status is its state label, highlightRange is `{ startValue, endValue }`,
 * and children lie over the full waveform, across the width of the panel.
 */
export function PlaybackPanel ({ recording, status, highlightRange, hasTenths, style, children }) {
  const styles = useStyles()
  const framePeaks = useVisibleSelector(selectFramePeaks)
  const timeline = useTimeline(highlightRange)
  const scrubController = useScrubController(recording.durationMs)
  const { width: rowWidth, onLayout: onRowLayout } = useLayoutSize()
  const waveformProps = { recording, framePeaks, timeline, scrubController }
  const hasDetail = framePeaks !== ''

  return (
    <DisplayPanel style={[styles.panel, TIME_AXIS_STYLE, style]}>
      <View onLayout={onRowLayout} style={styles.row}>
        {status}
        <PositionTimer hasTenths={hasTenths} durationMs={recording.durationMs} rowWidth={rowWidth} />
      </View>
      {hasDetail && <DetailWaveform {...waveformProps} />}
      {hasDetail && <View style={styles.divider} />}
      <View style={[styles.fullWaveform, !hasDetail && styles.soleWaveform]}>
        <FullWaveform {...waveformProps} />
        {children}
      </View>
      <View aria-hidden style={[styles.row, styles.scale]}>
        <DisplayText color='displaySecondary'>{formatDuration(0)}</DisplayText>
        <DisplayText color='displaySecondary'>{formatDuration(recording.durationMs)}</DisplayText>
      </View>
      <SavingProgress recordingId={recording.id} />
      <PositionDriver positionValue={timeline.positionValue} />
    </DisplayPanel>
  )
}

const useStyles = createStylesHook(colors => ({
  panel: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm, marginHorizontal: PANEL_PADDING },
  divider: { height: BORDER_WIDTH, marginHorizontal: PANEL_PADDING, marginVertical: SPACING.sm, backgroundColor: colors.displayBorder },
  fullWaveform: { flexBasis: FULL_WAVEFORM_HEIGHT, paddingHorizontal: PANEL_PADDING },
  soleWaveform: { flexGrow: 1, marginVertical: SPACING.lg },
  scale: { marginTop: SPACING.xs }
}))
