import { I18nManager } from 'react-native'

/** Time runs left to right, also on a phone that is set to a right-to-left language. */
export const TIME_AXIS_STYLE = I18nManager.getConstants().isRTL ? { direction: 'ltr' } : null

const DRAG_THRESHOLD = 4
const SCROLL_THRESHOLD = 12

/** Makes a pan gesture follow the time axis, and leaves vertical drags to the page's scrolling. */
export function restrictToTimeAxis (panGesture) {
  return panGesture
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
}

/** Converts an Animated time to an Animated x coordinate, on an axis where durationMs spans width. */
export function interpolateX (timeValue, { durationMs, width }) {
  return timeValue.interpolate({ inputRange: [0, Math.max(1, durationMs)], outputRange: [0, width], extrapolate: 'clamp' })
}
