function isSameDay (first, second) {
  return first.getDate() === second.getDate() &&
    first.getMonth() === second.getMonth() &&
    first.getFullYear() === second.getFullYear()
}

/**
 * Returns a function that formats an ISO string or a timestamp as "Today 09:12", "Yesterday", "Fri 8 Jan" or, in
 * another year, "28 Dec 2026". The Intl formatters are built once, because building one is slow in Hermes.
 */
export function createDateFormatter (locale) {
  // A 24-hour clock pads the hour, as in 09:12, and a 12-hour clock does not.
  const is24HourClock = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).format(new Date(2000, 0, 1, 13)).includes('13')
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: is24HourClock ? '2-digit' : 'numeric', minute: '2-digit' })
  const currentYearFormat = new Intl.DateTimeFormat(locale, { weekday: 'short', day: 'numeric', month: 'short' })
  const otherYearFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' })

  return (dateValue, nowMs = Date.now()) => {
    const date = new Date(dateValue)
    const today = new Date(nowMs)
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1)
    if (isSameDay(date, today)) return `Today ${timeFormat.format(date)}`
    if (isSameDay(date, yesterday)) return 'Yesterday'
    return (date.getFullYear() === today.getFullYear() ? currentYearFormat : otherYearFormat).format(date)
  }
}

/** Formats in the phone's locale. */
export const formatDate = createDateFormatter()
