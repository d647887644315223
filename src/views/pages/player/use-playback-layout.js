import { useWindowDimensions } from 'react-native'

import { MAX_CONTENT_WIDTH, MAX_WIDE_CONTENT_WIDTH } from '#views/styles/layout.js'

export const MAX_PANEL_HEIGHT = 520

const MIN_TWO_COLUMN_WIDTH = 560
const MIN_UNSCROLLED_HEIGHT = 780
const MAX_UNSCROLLED_FONT_SCALE = 1.2
const PANEL_HEIGHT_FRACTION = 0.37
const MIN_PANEL_HEIGHT = 264

/**
 * The layout of the Player and Trim pages. With hasTwoColumns the panel fills its own column; otherwise it has
 * panelHeight. isTall means that the controls fit below the panel without scrolling.
 */
export function usePlaybackLayout () {
  const { width, height, fontScale } = useWindowDimensions()
  const hasTwoColumns = width > height && width >= MIN_TWO_COLUMN_WIDTH
  return {
    hasTwoColumns,
    isTall: !hasTwoColumns && height >= MIN_UNSCROLLED_HEIGHT && fontScale <= MAX_UNSCROLLED_FONT_SCALE,
    maxWidth: hasTwoColumns ? MAX_WIDE_CONTENT_WIDTH : MAX_CONTENT_WIDTH,
    panelHeight: Math.max(MIN_PANEL_HEIGHT, Math.round(height * PANEL_HEIGHT_FRACTION))
  }
}
