import { Path } from 'react-native-svg'

import { useTheme } from '#views/styles/theme.js'

export const BOOKMARK_MARKER_HEIGHT = 12

const MARKER_WIDTH = 9
const NOTCH_DEPTH = 3

/** One SVG path with a marker centred on each of centerXs, at the top of its Svg. */
export function BookmarkMarkers ({ centerXs }) {
  const { colors } = useTheme()
  const halfWidth = MARKER_WIDTH / 2
  const path = centerXs
    .map(x => `M${x - halfWidth} 0h${MARKER_WIDTH}v${BOOKMARK_MARKER_HEIGHT}l${-halfWidth} ${-NOTCH_DEPTH}l${-halfWidth} ${NOTCH_DEPTH}z`)
    .join('')
  return centerXs.length > 0 && <Path d={path} fill={colors.displayHighlight} />
}
