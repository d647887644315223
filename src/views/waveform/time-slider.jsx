import { View } from 'react-native'

import { MS_PER_SECOND } from '#core/format-duration.js'
import { formatSpokenDuration } from '#views/formatting/durations.js'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** A view that a screen reader adjusts in steps of stepMs. onAdjust receives the signed step. */
export function TimeSlider ({ label, valueMs, durationMs, stepMs, onAdjust, ...viewProps }) {
  return (
    <View
      {...viewProps}
      accessible
      // iOS derives no adjustable trait from role='slider'.
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationMs / MS_PER_SECOND)}
      aria-valuenow={Math.floor(valueMs / MS_PER_SECOND)}
      aria-valuetext={`${formatSpokenDuration(valueMs)} of ${formatSpokenDuration(durationMs)}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? stepMs : -stepMs)}
    />
  )
}
