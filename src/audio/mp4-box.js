// A box is a list of binary strings, so that a table of many megabytes is never one string.
import { encodeUint32 } from '#audio/binary-string.js'

export const BOX_HEADER_LENGTH = 8

export function encodeBoxHeader (type, contentLength) {
  return encodeUint32(BOX_HEADER_LENGTH + contentLength) + type
}

/** `fields` maps each name, in file order, to a binary string, a list of them, or a child box. */
export function createBox (type, fields) {
  const pieces = Object.values(fields).flat()
  const contentLength = pieces.reduce((length, piece) => length + piece.length, 0)
  return [encodeBoxHeader(type, contentLength), ...pieces]
}

/** A box that starts with a version, always 0 here, and 24 flag bits. */
export function createFullBox (type, fields, flags = 0) {
  return createBox(type, { versionAndFlags: encodeUint32(flags), ...fields })
}

export function createReservedBytes (length) {
  return '\0'.repeat(length)
}
