// All values are in points.
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 }
export const PAGE_MARGIN = SPACING.lg
export const BORDER_WIDTH = 1
export const MIN_TARGET_SIZE = 48
export const MIN_LIST_ROW_HEIGHT = 72
export const LARGE_BUTTON_HEIGHT = 64
export const MAX_CONTENT_WIDTH = 640
export const MAX_WIDE_CONTENT_WIDTH = 960
