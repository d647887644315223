import { createAdtsHeader } from '#dev/fakes/adts-header.js'

export const FORMAT = { sampleRateHz: 48000, channels: 2 }
export const HEADER_LENGTH = 7

/** Returns distinct payloads of varying length. Like real AAC frames, they never end in a zero byte. */
export function createPayloads (count, firstIndex = 0) {
  return Array.from({ length: count }, (_, index) => `frame ${firstIndex + index} `.padEnd(20 + (index * 37) % 300, '\x9c'))
}

export function encodeFrames (payloads, format = FORMAT) {
  return payloads.map(payload => createAdtsHeader({ ...format, payloadLength: payload.length }) + payload).join('')
}

export function overwriteBytes (data, offset, replacement) {
  return data.slice(0, offset) + replacement + data.slice(offset + replacement.length)
}
