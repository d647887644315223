import { formatTimer, MS_PER_SECOND, splitDuration } from '#core/format-duration.js'
import { formatCount } from '#views/formatting/quantities.js'

export const MS_PER_TENTH = 100

/** Returns the fraction that follows a timer: ".3". */
export function formatTenths (durationMs) {
  return `.${Math.floor((Math.max(0, durationMs) % MS_PER_SECOND) / MS_PER_TENTH)}`
}

/** Returns "08:30.0". */
export function formatTimerWithTenths (durationMs) {
  return formatTimer(durationMs) + formatTenths(durationMs)
}

/** Returns "9 h 12 min", "2 h", "12 min" or, under a minute, "42 s". */
export function formatLongDuration (durationMs) {
  const { hours, minutes, seconds } = splitDuration(durationMs)
  if (hours === 0) return minutes === 0 ? `${seconds} s` : `${minutes} min`
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`
}

/** Returns "1 hour 31 minutes 40 seconds". A screen reader reads "1:31:40" as a time of day. */
export function formatSpokenDuration (durationMs) {
  const { hours, minutes, seconds } = splitDuration(durationMs)
  const parts = [[hours, 'hour'], [minutes, 'minute'], [seconds, 'second']]
    .filter(([count]) => count > 0)
    .map(([count, unit]) => formatCount(count, unit))
  return parts.join(' ') || formatCount(0, 'second')
}
