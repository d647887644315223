export const MS_PER_SECOND = 1000
export const MS_PER_MINUTE = 60 * MS_PER_SECOND
export const MS_PER_HOUR = 60 * MS_PER_MINUTE

/** Rounds down to whole seconds. A negative durationMs counts as 0. */
export function splitDuration (durationMs) {
  const clampedMs = Math.max(0, durationMs)
  return {
    hours: Math.floor(clampedMs / MS_PER_HOUR),
    minutes: Math.floor((clampedMs % MS_PER_HOUR) / MS_PER_MINUTE),
    seconds: Math.floor((clampedMs % MS_PER_MINUTE) / MS_PER_SECOND)
  }
}

function padToTwoDigits (value) {
  return String(value).padStart(2, '0')
}

/** Returns "0:42", "48:06" or "1:31:40". */
export function formatDuration (durationMs) {
  const { hours, minutes, seconds } = splitDuration(durationMs)
  const prefix = hours > 0 ? `${hours}:${padToTwoDigits(minutes)}` : minutes
  return `${prefix}:${padToTwoDigits(seconds)}`
}

/** Returns "00:42" or "1:31:40": the width is constant for the first hour. */
export function formatTimer (durationMs) {
  return formatDuration(durationMs).padStart('00:00'.length, '0')
}
