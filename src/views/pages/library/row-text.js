import { formatDuration } from '#core/format-duration.js'
import { formatDate } from '#views/formatting/dates.js'
import { formatCount, formatSize } from '#views/formatting/quantities.js'

export function hasDuration ({ isDamaged, durationMs }) {
  return !isDamaged && durationMs > 0
}

function listDetails ({ isDamaged, isJoining, isCurrent, sizeBytes, bookmarkCount }) {
  if (isDamaged) return ['damaged']
  if (isJoining) return ['saving']
  return [formatSize(sizeBytes), bookmarkCount > 0 && formatCount(bookmarkCount, 'bookmark'), isCurrent && 'in the player']
}

/** Returns "Interview, 48:06, Yesterday, 46 MB, 3 bookmarks". Voice control needs the visible words, in their order. */
export function formatRowLabel (row, todayMs) {
  const durationText = hasDuration(row) && formatDuration(row.durationMs)
  return [row.name, durationText, formatDate(row.createdAt, todayMs), ...listDetails(row)].filter(Boolean).join(', ')
}
