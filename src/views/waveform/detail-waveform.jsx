import { memo, useMemo } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { MS_PER_SECOND } from '#core/format-duration.js'
import { selectPositionMs } from '#core/player/position-slice.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'

import { MARKER_LANE_HEIGHT } from './bookmark-lane.jsx'
import { createTileCache, getFirstTileIndex, TILE_DURATION_MS, VISIBLE_DURATION_MS } from './detail-tile.js'
import { BaseTile, HighlightTile, RULER_HEIGHT } from './detail-tile-views.jsx'
import { findFullHeightPeakLevel } from './full-height-level.js'
import { Playhead } from './playhead.jsx'
import { PositionSlider } from './position-slider.jsx'
import { RangeClip } from './range-clip.jsx'
import { interpolateX } from './time-axis.js'
import { useDetailWaveformGesture } from './use-scrub-gestures.js'

function DetailTiles ({ recording, framePeaks, timeline, width, height }) {
  const { durationMs, sampleRateHz, bookmarks } = recording
  const firstTileIndex = useVisibleSelector(state => getFirstTileIndex(selectPositionMs(state)))
  const fullHeightPeakLevel = useMemo(() => findFullHeightPeakLevel(framePeaks), [framePeaks])

  const layout = useMemo(() => ({
    positionValue: timeline.positionValue,
    width,
    tileWidth: width * TILE_DURATION_MS / VISIBLE_DURATION_MS,
    barAreaHeight: Math.max(0, height - MARKER_LANE_HEIGHT - RULER_HEIGHT)
  }), [timeline, width, height])
  const getTiles = useMemo(
    () => createTileCache({ framePeaks, sampleRateHz, durationMs, fullHeightPeakLevel, tileWidth: layout.tileWidth, height: layout.barAreaHeight }),
    [framePeaks, sampleRateHz, durationMs, fullHeightPeakLevel, layout]
  )
  const [highlightStartX, highlightEndX] = useMemo(() => {
    const visibleStartValue = Animated.subtract(timeline.positionValue, VISIBLE_DURATION_MS / 2)
    return [timeline.highlightStartValue, timeline.highlightEndValue]
      .map(timeValue => interpolateX(Animated.subtract(timeValue, visibleStartValue), { durationMs: VISIBLE_DURATION_MS, width }))
  }, [timeline, width])

  const tiles = getTiles(firstTileIndex)
  return (
    <View aria-hidden style={styles.drawing}>
      {tiles.map(tile => <BaseTile key={tile.startMs} {...tile} bookmarks={bookmarks} durationMs={durationMs} layout={layout} />)}
      <RangeClip startX={highlightStartX} endX={highlightEndX} width={width}>
        {tiles.map(tile => <HighlightTile key={tile.startMs} {...tile} layout={layout} />)}
      </RangeClip>
      <Playhead x={width / 2} style={styles.playhead} />
    </View>
  )
}

/** About ten seconds of the recording, which scroll under a fixed playhead. It stays empty while framePeaks is null. */
export const DetailWaveform = memo(function DetailWaveform ({ recording, framePeaks, timeline, scrubController }) {
  const { width, height, onLayout } = useLayoutSize()
  const gesture = useDetailWaveformGesture({ scrubController, width })

  return (
    <GestureDetector gesture={gesture}>
      <PositionSlider label='Fine position' durationMs={recording.durationMs} stepMs={MS_PER_SECOND} onLayout={onLayout} style={styles.waveform}>
        {width > 0 && framePeaks && (
          <DetailTiles recording={recording} framePeaks={framePeaks} timeline={timeline} width={width} height={height} />
        )}
      </PositionSlider>
    </GestureDetector>
  )
})

const styles = StyleSheet.create({
  waveform: { flex: 1 },
  drawing: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  playhead: { top: MARKER_LANE_HEIGHT / 2, bottom: RULER_HEIGHT }
})
