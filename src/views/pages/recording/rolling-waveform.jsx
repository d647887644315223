// The track is as wide as the recording is long, and only its end is drawn. It moves on the native driver, so the
// motion is smooth although levels arrive only 20 times a second. It is tiled, because Android allocates a new
// bitmap for an Svg at each change.

import { useEffect, useRef, useState } from 'react'
import { Animated, Easing, StyleSheet, View } from 'react-native'
import { Svg } from 'react-native-svg'
import { useSelector } from 'react-redux'

import { convertMsToFrames } from '#audio/frame-time.js'
import { selectElapsedMs, selectRecentPeaks } from '#core/recorder/meter-slice.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'
import { useIsCurrentPage } from '#views/shell/current-page-context.js'
import { createStylesHook } from '#views/styles/theme.js'
import { createBarPath } from '#views/waveform/bar-path.js'
import { BOOKMARK_MARKER_HEIGHT, BookmarkMarkers } from '#views/waveform/bookmark-marker.jsx'
import { FilledPath } from '#views/waveform/filled-path.jsx'
import { computeFrameBarHeights } from '#views/waveform/frame-bars.js'
import { TIME_AXIS_STYLE } from '#views/waveform/time-axis.js'

const PLAYHEAD_FRACTION = 0.81
const BAR_WIDTH = 2
const BAR_STEP = 4
const BAR_DURATION_MS = 70
const BARS_PER_TILE = 16
const TILE_WIDTH = BARS_PER_TILE * BAR_STEP
// Longer than the interval of the level events, so that a late one does not stop the motion.
const SCROLL_DURATION_MS = 100
const MAX_ANIMATED_DISTANCE = 40
// -12 dBFS. Speech at arm's length rarely comes closer to full scale.
const FULL_HEIGHT_PEAK_LEVEL = 221

export function RollingWaveform ({ sampleRateHz, bookmarks, isLive, style }) {
  const styles = useStyles()
  const { width, height, onLayout } = useLayoutSize()
  const isCurrentPage = useIsCurrentPage()
  const playheadX = Math.round(width * PLAYHEAD_FRACTION)

  return (
    <View aria-hidden onLayout={onLayout} style={[TIME_AXIS_STYLE, style]}>
      <View style={styles.baseline} />
      {sampleRateHz && width > 0 && (
        <View style={[styles.viewport, { width: playheadX }]}>
          <Track width={playheadX} height={height} sampleRateHz={sampleRateHz} bookmarks={bookmarks} isLive={isLive && isCurrentPage} />
        </View>
      )}
      <View style={[styles.playhead, { left: playheadX }]} />
    </View>
  )
}

/** Follows targetX at a constant speed, and jumps after a gap such as the time in the background. */
function useScrollOffset (targetX) {
  const isMotionReduced = useReduceMotion()
  const [offset] = useState(() => new Animated.Value(targetX))
  const previousXRef = useRef(targetX)

  useEffect(() => {
    const isJump = isMotionReduced || Math.abs(targetX - previousXRef.current) > MAX_ANIMATED_DISTANCE
    previousXRef.current = targetX
    if (isJump) offset.setValue(targetX)
    else Animated.timing(offset, { toValue: targetX, duration: SCROLL_DURATION_MS, easing: Easing.linear, useNativeDriver: true }).start()
  }, [offset, targetX, isMotionReduced])

  return offset
}

function Track ({ width, height, sampleRateHz, bookmarks, isLive }) {
  const styles = useStyles()
  const recentPeaks = useSelector(selectRecentPeaks)
  const endFrameIndex = convertMsToFrames(useSelector(selectElapsedMs), sampleRateHz)
  const framesPerBar = convertMsToFrames(BAR_DURATION_MS, sampleRateHz)
  const convertFrameToX = frameIndex => frameIndex / framesPerBar * BAR_STEP
  const endX = convertFrameToX(endFrameIndex)
  const translateX = useScrollOffset(width - endX)

  const startX = Math.max(0, endX - width - MAX_ANIMATED_DISTANCE)
  const firstTileIndex = Math.floor(startX / TILE_WIDTH)
  const originX = firstTileIndex * TILE_WIDTH
  const tileIndexes = Array.from({ length: Math.ceil(endX / TILE_WIDTH) - firstTileIndex }, (_, index) => firstTileIndex + index)
  const barAreaHeight = height - 2 * BOOKMARK_MARKER_HEIGHT
  const markerXs = bookmarks.map(({ positionMs }) => convertFrameToX(convertMsToFrames(positionMs, sampleRateHz))).filter(x => x >= startX)

  return (
    <Animated.View style={[styles.track, { left: originX, width: endX - originX, transform: [{ translateX }] }]}>
      {tileIndexes.map(tileIndex => (
        <View key={tileIndex} style={[styles.tile, { left: tileIndex * TILE_WIDTH - originX }]}>
          <FilledPath
            path={createTilePath({ tileIndex, recentPeaks, endFrameIndex, framesPerBar, height: barAreaHeight })}
            color={isLive ? 'displayForeground' : 'displayInactive'}
            width={TILE_WIDTH}
            height={barAreaHeight}
          />
        </View>
      ))}
      {markerXs.map(x => (
        <Svg key={x} width={BOOKMARK_MARKER_HEIGHT} height={BOOKMARK_MARKER_HEIGHT} style={[styles.marker, { left: x - originX - BOOKMARK_MARKER_HEIGHT / 2 }]}>
          <BookmarkMarkers centerXs={[BOOKMARK_MARKER_HEIGHT / 2]} />
        </Svg>
      ))}
    </Animated.View>
  )
}

/** Draws the complete bars of one tile whose levels are known. recentPeaks ends at endFrameIndex. */
function createTilePath ({ tileIndex, recentPeaks, endFrameIndex, framesPerBar, height }) {
  const peaksStartFrameIndex = endFrameIndex - recentPeaks.length
  const tileStartBarIndex = tileIndex * BARS_PER_TILE
  const startBarIndex = Math.max(tileStartBarIndex, Math.ceil(peaksStartFrameIndex / framesPerBar))
  const endBarIndex = Math.min(tileStartBarIndex + BARS_PER_TILE, Math.floor(endFrameIndex / framesPerBar))
  const heights = computeFrameBarHeights({
    framePeaks: recentPeaks,
    startFrameIndex: startBarIndex * framesPerBar - peaksStartFrameIndex,
    framesPerBar,
    barCount: Math.max(0, endBarIndex - startBarIndex),
    fullHeightPeakLevel: FULL_HEIGHT_PEAK_LEVEL
  })
  return createBarPath({ heights, barWidth: BAR_WIDTH, barStep: BAR_STEP, height, startX: (startBarIndex - tileStartBarIndex) * BAR_STEP })
}

const useStyles = createStylesHook(colors => ({
  baseline: { position: 'absolute', left: 0, right: 0, top: '50%', height: StyleSheet.hairlineWidth, backgroundColor: colors.displayBorder },
  viewport: { position: 'absolute', left: 0, top: 0, bottom: 0, overflow: 'hidden' },
  track: { position: 'absolute', top: 0, bottom: 0 },
  tile: { position: 'absolute', top: BOOKMARK_MARKER_HEIGHT },
  marker: { position: 'absolute', top: 0 },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.displayHighlight }
}))
