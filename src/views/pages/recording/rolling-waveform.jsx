// The bars sit on a track as long as the recording, of which only the end is drawn. The track moves on the
// native driver, so the motion is smooth although levels arrive only 20 times a second.

import { useEffect, useRef, useState } from 'react'
import { Animated, Easing, StyleSheet, View } from 'react-native'
import { Path, Svg } from 'react-native-svg'
import { useSelector } from 'react-redux'

import { convertMsToFrames } from '#audio/frame-time.js'
import { selectElapsedMs, selectRecentPeaks } from '#core/recorder/meter-slice.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'
import { useIsCurrentPage } from '#views/shell/current-page-context.js'
import { createStylesHook, useTheme } from '#views/styles/theme.js'
import { createBarPath } from '#views/waveform/bar-path.js'
import { BOOKMARK_MARKER_HEIGHT, BookmarkMarkers } from '#views/waveform/bookmark-marker.jsx'
import { computeFrameBarHeights } from '#views/waveform/frame-bars.js'
import { TIME_AXIS_STYLE } from '#views/waveform/time-axis.js'

const PLAYHEAD_FRACTION = 0.81
const BAR_WIDTH = 2
const BAR_STEP = 4
const BAR_DURATION_MS = 70
// Longer than the interval of the level events, so that a late one does not stop the motion.
const SCROLL_DURATION_MS = 100
const MAX_ANIMATED_DISTANCE = 40
// -6 dBFS. Speech rarely comes closer to full scale.
const FULL_HEIGHT_PEAK_LEVEL = 238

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
  const { colors } = useTheme()
  const recentPeaks = useSelector(selectRecentPeaks)
  const endFrameIndex = convertMsToFrames(useSelector(selectElapsedMs), sampleRateHz)
  const framesPerBar = convertMsToFrames(BAR_DURATION_MS, sampleRateHz)
  const convertFrameToX = frameIndex => frameIndex / framesPerBar * BAR_STEP
  const translateX = useScrollOffset(width - convertFrameToX(endFrameIndex))

  const drawnWidth = width + MAX_ANIMATED_DISTANCE
  const peaksStartFrameIndex = endFrameIndex - recentPeaks.length
  const endBarIndex = Math.floor(endFrameIndex / framesPerBar)
  const startBarIndex = endBarIndex - Math.ceil(drawnWidth / BAR_STEP)
  const firstKnownBarIndex = Math.max(startBarIndex, Math.ceil(peaksStartFrameIndex / framesPerBar), 0)
  const heights = computeFrameBarHeights({
    framePeaks: recentPeaks,
    startFrameIndex: firstKnownBarIndex * framesPerBar - peaksStartFrameIndex,
    framesPerBar,
    barCount: Math.max(0, endBarIndex - firstKnownBarIndex),
    fullHeightPeakLevel: FULL_HEIGHT_PEAK_LEVEL
  })
  const left = startBarIndex * BAR_STEP
  const startX = firstKnownBarIndex * BAR_STEP - left
  const markerXs = bookmarks
    .map(({ positionMs }) => convertFrameToX(convertMsToFrames(positionMs, sampleRateHz)) - left)
    .filter(x => x >= 0)

  return (
    <Animated.View style={[styles.track, { left, transform: [{ translateX }] }]}>
      <Svg width={drawnWidth + MAX_ANIMATED_DISTANCE} height={height}>
        <Path
          d={createBarPath({ heights, barWidth: BAR_WIDTH, barStep: BAR_STEP, height: height - 2 * BOOKMARK_MARKER_HEIGHT, startX })}
          transform={`translate(0 ${BOOKMARK_MARKER_HEIGHT})`}
          fill={isLive ? colors.displayForeground : colors.displayInactive}
        />
        <BookmarkMarkers centerXs={markerXs} />
      </Svg>
    </Animated.View>
  )
}

const useStyles = createStylesHook(colors => ({
  baseline: { position: 'absolute', left: 0, right: 0, top: '50%', height: StyleSheet.hairlineWidth, backgroundColor: colors.displayBorder },
  viewport: { position: 'absolute', left: 0, top: 0, bottom: 0, overflow: 'hidden' },
  track: { position: 'absolute', top: 0 },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.displayHighlight }
}))
