import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useBottomInset } from '#views/hooks/use-bottom-inset.js'

// Measured at the default text size. Larger text needs a taller window.
const MIN_TALL_WINDOW_HEIGHT = 640
const MIN_STACKED_LANDSCAPE_HEIGHT = 500

/**
 * isShort: pinned search and sort controls would leave too few rows. hasSideColumn: the header and the footer
 * form a column beside the list. keyboardHeight: what the keyboard covers of the safe area, since the window does not resize.
 */
export function useLibraryLayout () {
  const { width, height, fontScale } = useWindowDimensions()
  const keyboardHeight = useBottomInset() - useSafeAreaInsets().bottom
  const hasSideColumn = width > height && height < MIN_STACKED_LANDSCAPE_HEIGHT
  return { isShort: hasSideColumn || height < MIN_TALL_WINDOW_HEIGHT * fontScale, hasSideColumn, keyboardHeight }
}
