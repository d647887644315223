import { memo, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { computeWaveformPeaks, decodeWaveformPeaks } from '#audio/waveform.js'
import { getCoarseStepMs } from '#core/player/position-math.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { SPACING } from '#views/styles/layout.js'

import { createBarPath, resampleHeights } from './bar-path.js'
import { BookmarkLane, MARKER_LANE_HEIGHT } from './bookmark-lane.jsx'
import { FilledPath } from './filled-path.jsx'
import { Playhead } from './playhead.jsx'
import { PositionSlider } from './position-slider.jsx'
import { RangeClip } from './range-clip.jsx'
import { interpolateX } from './time-axis.js'
import { useFullWaveformGesture } from './use-scrub-gestures.js'

const TARGET_BAR_STEP = 3.25
const BAR_WIDTH = 2
const BAR_MARGIN = SPACING.xs / 2

function FullWaveformDrawing ({ recording, framePeaks, timeline, width, height }) {
  const { durationMs, waveformPeaks, bookmarks } = recording
  const barAreaHeight = Math.max(0, height - MARKER_LANE_HEIGHT - 2 * BAR_MARGIN)

  const path = useMemo(() => {
    // The row gets its waveformPeaks only when the join has read all of the audio.
    const heights = decodeWaveformPeaks(waveformPeaks || computeWaveformPeaks(framePeaks ?? ''))
    const barCount = Math.max(1, Math.round(width / TARGET_BAR_STEP))
    return createBarPath({ heights: resampleHeights(heights, barCount), barWidth: BAR_WIDTH, barStep: width / barCount, height: barAreaHeight })
  }, [waveformPeaks, framePeaks, width, barAreaHeight])
  const [positionX, highlightStartX, highlightEndX] = useMemo(() => (
    [timeline.positionValue, timeline.highlightStartValue, timeline.highlightEndValue]
      .map(timeValue => interpolateX(timeValue, { durationMs, width }))
  ), [timeline, durationMs, width])

  return (
    <View aria-hidden style={styles.drawing}>
      <BookmarkLane bookmarks={bookmarks} durationMs={durationMs} width={width} />
      <View style={styles.bars}>
        <FilledPath path={path} color='displayInactive' width={width} height={barAreaHeight} />
        <RangeClip startX={highlightStartX} endX={highlightEndX} width={width}>
          <FilledPath path={path} color='displayForeground' width={width} height={barAreaHeight} />
        </RangeClip>
      </View>
      <Playhead x={positionX} style={styles.playhead} />
    </View>
  )
}

/** The whole recording, over the height of its parent. A tap or a drag seeks. */
export const FullWaveform = memo(function FullWaveform ({ recording, framePeaks, timeline, scrubController }) {
  const { durationMs } = recording
  const { width, height, onLayout } = useLayoutSize()
  const gesture = useFullWaveformGesture({ scrubController, durationMs, width })

  return (
    <GestureDetector gesture={gesture}>
      <PositionSlider label='Position' durationMs={durationMs} stepMs={getCoarseStepMs(durationMs)} onLayout={onLayout} style={styles.waveform}>
        {width > 0 && <FullWaveformDrawing recording={recording} framePeaks={framePeaks} timeline={timeline} width={width} height={height} />}
      </PositionSlider>
    </GestureDetector>
  )
})

const styles = StyleSheet.create({
  waveform: { flex: 1 },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bars: { marginTop: MARKER_LANE_HEIGHT + BAR_MARGIN },
  playhead: { top: MARKER_LANE_HEIGHT }
})
