import { formatDate } from '#views/formatting/dates.js'
import { formatSpokenDuration } from '#views/formatting/durations.js'
import { formatCount, formatSize } from '#views/formatting/quantities.js'

function listSpokenDetails ({ isDamaged, isJoining, isCurrent, durationMs, sizeBytes, bookmarkCount }) {
  if (isDamaged) return ['damaged']
  if (isJoining) return ['saving']
  return [
    formatSpokenDuration(durationMs),
    formatSize(sizeBytes),
    bookmarkCount > 0 && formatCount(bookmarkCount, 'bookmark'),
    isCurrent && 'in the player'
  ].filter(Boolean)
}

/** Returns the accessible name of a row: "Interview, Yesterday, 48 minutes 6 seconds, 46 MB, 3 bookmarks". */
export function formatRowLabel (row, todayMs) {
  return [row.name, formatDate(row.createdAt, todayMs), ...listSpokenDetails(row)].join(', ')
}
