import { Path, Svg } from 'react-native-svg'

import { MessageState } from '#views/components/message-state.jsx'
import { useTheme } from '#views/styles/theme.js'
import { createBarPath } from '#views/waveform/bar-path.js'

const BAR_STEP = 6
const BAR_WIDTH = 3
const ILLUSTRATION_HEIGHT = 68
const BAR_HEIGHTS = [
  0, 0, 0, 0, 0, 0, 0, 0, 0.06, 0.1, 0.14, 0.1, 0.3, 0.2, 0.5, 0.7, 0.62, 0.78, 0.82, 0.94,
  0.78, 1, 0.58, 0.86, 0.36, 0.58, 0.28, 0.36, 0.18, 0.12, 0.1, 0.06, 0, 0, 0, 0, 0, 0, 0, 0, 0
]
const ILLUSTRATION_PATH = createBarPath({ heights: BAR_HEIGHTS, barWidth: BAR_WIDTH, barStep: BAR_STEP, height: ILLUSTRATION_HEIGHT })

export function EmptyLibrary () {
  const { colors } = useTheme()
  const illustration = (
    <Svg width={BAR_HEIGHTS.length * BAR_STEP} height={ILLUSTRATION_HEIGHT}>
      <Path d={ILLUSTRATION_PATH} fill={colors.waveformFill} />
    </Svg>
  )

  return (
    <MessageState
      illustration={illustration}
      headline='No recordings yet – tap Record'
      message={'What you record stays on this phone.\nNo account, no cloud.'}
    />
  )
}
