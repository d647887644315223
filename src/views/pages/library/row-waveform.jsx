import { useMemo } from 'react'
import { View } from 'react-native'
import { Path, Svg } from 'react-native-svg'

import { decodeWaveformPeaks } from '#audio/waveform.js'
import { selectPlaybackPositionMs } from '#core/player/position-slice.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { useTheme } from '#views/styles/theme.js'
import { createBarPath, resampleHeights } from '#views/waveform/bar-path.js'

const BAR_COUNT = 22
const BAR_STEP = 3
const BAR_WIDTH = 2
const HEIGHT = 20

export const ROW_WAVEFORM_WIDTH = (BAR_COUNT - 1) * BAR_STEP + BAR_WIDTH

export function RowWaveform ({ waveformPeaks, durationMs, isCurrent }) {
  const { colors } = useTheme()
  const heights = useMemo(() => resampleHeights(decodeWaveformPeaks(waveformPeaks), BAR_COUNT), [waveformPeaks])

  return (
    <View aria-hidden>
      <Svg width={ROW_WAVEFORM_WIDTH} height={HEIGHT}>
        <Bars heights={heights} fill={colors.waveformFill} />
        {isCurrent && <PlayedBars heights={heights} durationMs={durationMs} fill={colors.accentText} />}
      </Svg>
    </View>
  )
}

function Bars ({ heights, fill }) {
  return <Path d={createBarPath({ heights, barWidth: BAR_WIDTH, barStep: BAR_STEP, height: HEIGHT })} fill={fill} />
}

/** Selects a number of bars, so it renders BAR_COUNT times in a whole recording. */
function PlayedBars ({ heights, durationMs, fill }) {
  const playedBarCount = useVisibleSelector(state => Math.ceil(BAR_COUNT * selectPlaybackPositionMs(state) / durationMs))
  return <Bars heights={heights.slice(0, playedBarCount)} fill={fill} />
}
