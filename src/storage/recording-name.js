// Lengths are in Unicode code points, so an emoji outside the Basic Multilingual Plane counts once.

export const MAX_NAME_LENGTH = 100

const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|]/
// Control characters, line and paragraph separators, and unpaired surrogates.
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}]/u

/** Returns 'empty', 'tooLong', 'controlCharacter' or null for the trimmed label. */
export function findLabelError (label) {
  const trimmedLabel = label.trim()
  if (trimmedLabel === '') return 'empty'
  if (Array.from(trimmedLabel).length > MAX_NAME_LENGTH) return 'tooLong'
  if (CONTROL_CHARACTER_PATTERN.test(trimmedLabel)) return 'controlCharacter'
  return null
}

/** A name is a label that also becomes a file name. Returns a label error, 'reservedCharacter' or null. */
export function findNameError (name) {
  return findLabelError(name) ?? (RESERVED_CHARACTER_PATTERN.test(name) ? 'reservedCharacter' : null)
}

export function createDefaultName (createdAt) {
  const date = new Date(createdAt)
  const [month, day, hours, minutes] = [date.getMonth() + 1, date.getDate(), date.getHours(), date.getMinutes()]
    .map(value => String(value).padStart(2, '0'))
  return `Recording ${date.getFullYear()}-${month}-${day} ${hours}-${minutes}`
}

/** Shortens name where needed, so that the result stays within MAX_NAME_LENGTH. */
export function appendNameSuffix (name, suffix) {
  return Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length).join('').trimEnd() + suffix
}
