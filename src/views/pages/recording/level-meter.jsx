import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Path, Svg } from 'react-native-svg'
import { useSelector } from 'react-redux'

import { selectRecentPeaks } from '#core/recorder/meter-slice.js'
import { DisplayText } from '#views/components/display-text.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { SPACING } from '#views/styles/layout.js'
import { useTheme } from '#views/styles/theme.js'
import { createBarPath } from '#views/waveform/bar-path.js'
import { convertPeakLevelToFraction, findMaxPeakLevel } from '#views/waveform/frame-bars.js'
import { TIME_AXIS_STYLE } from '#views/waveform/time-axis.js'

const SCALE_LABELS = ['-60', '-40', '-20', '0 dB']
const METER_HEIGHT = 14
const CELL_WIDTH = 5
const MIN_CELL_STEP = 8
// About 0.1 s for the level and 1.5 s for the held peak.
const LEVEL_FRAME_COUNT = 5
const PEAK_HOLD_FRAME_COUNT = 64

export function LevelMeter ({ isLive, style }) {
  const { width, onLayout } = useLayoutSize()
  return (
    <View accessible role='img' aria-label='Input level' onLayout={onLayout} style={[styles.meter, style]}>
      <View style={styles.cells}>{width > 0 && <MeterCells width={width} isLive={isLive} />}</View>
      <View style={styles.scale}>
        {SCALE_LABELS.map(label => <DisplayText key={label} color='displaySecondary'>{label}</DisplayText>)}
      </View>
    </View>
  )
}

function useLitCellCount ({ isLive, cellCount, frameCount }) {
  return useSelector(state => {
    const recentPeaks = isLive ? selectRecentPeaks(state) : ''
    const peakLevel = findMaxPeakLevel(recentPeaks, recentPeaks.length - frameCount, recentPeaks.length)
    return Math.round(convertPeakLevelToFraction(peakLevel) * cellCount)
  })
}

const MeterCells = memo(function MeterCells ({ width, isLive }) {
  const { colors } = useTheme()
  const cellCount = Math.floor(width / MIN_CELL_STEP)
  const cellStep = (width - CELL_WIDTH) / (cellCount - 1)
  const litCount = useLitCellCount({ isLive, cellCount, frameCount: LEVEL_FRAME_COUNT })
  const heldCount = useLitCellCount({ isLive, cellCount, frameCount: PEAK_HOLD_FRAME_COUNT })

  function createCellPath (startIndex, count) {
    const heights = new Array(count).fill(1)
    return createBarPath({ heights, barWidth: CELL_WIDTH, barStep: cellStep, height: METER_HEIGHT, startX: startIndex * cellStep })
  }

  return (
    <Svg width={width} height={METER_HEIGHT}>
      <Path d={createCellPath(0, cellCount)} fill={colors.displayBorder} />
      {litCount > 0 && <Path d={createCellPath(0, litCount)} fill={colors.displayForeground} />}
      {heldCount > 0 && <Path d={createCellPath(heldCount - 1, 1)} fill={colors.displayHighlight} />}
    </Svg>
  )
})

const styles = StyleSheet.create({
  meter: { gap: SPACING.sm, ...TIME_AXIS_STYLE },
  cells: { height: METER_HEIGHT },
  scale: { flexDirection: 'row', justifyContent: 'space-between' }
})
