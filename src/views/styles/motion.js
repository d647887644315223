export const FADE_DURATION_MS = 150
export const TRANSITION_DURATION_MS = 280
export const PRESSED_OPACITY = 0.7
export const DISABLED_OPACITY = 0.4
