import fc from 'fast-check'

import { detectAdtsFormat, extractAdtsPayloads } from '#audio/adts-parser.js'

import { encodeFrames, FORMAT, HEADER_LENGTH, overwriteBytes } from './support/frames.js'

// Shrinking thousands of random bytes takes minutes, so a counterexample is reported as it was found.
const PARAMETERS = { seed: 20270110, numRuns: 300, endOnFailure: true }
const END_MARKER = '\xe0'

const convertToBinaryString = bytes => String.fromCharCode(...bytes)
const createBytesArbitrary = (minLength, maxLength) => fc.uint8Array({ minLength, maxLength, size: 'max' }).map(convertToBinaryString)

const formatArbitrary = fc.record({ sampleRateHz: fc.constantFrom(22050, 44100, 48000), channels: fc.constantFrom(1, 2) })
// The index makes each payload distinct.
const payloadsArbitrary = fc.array(createBytesArbitrary(0, 300), { minLength: 1, maxLength: 20, size: 'max' })
  .map(contents => contents.map((content, index) => String.fromCharCode(index) + content + END_MARKER))
// Uniformly random bytes almost never contain a sync word, so some are mixed in.
const garbageArbitrary = fc.array(
  fc.oneof(createBytesArbitrary(1, 200), fc.constantFrom('\xff\xf1', encodeFrames(['x']).slice(0, 4), '\0'.repeat(64))),
  { minLength: 1, maxLength: 6 }
).map(pieces => pieces.join(''))
const fractionArbitrary = fc.integer({ min: 0, max: 10_000 }).map(value => value / 10_000)

function parseSegment (data) {
  const format = detectAdtsFormat(data)
  return format ? extractAdtsPayloads(data, format) : []
}

function listFrames (payloads) {
  let endOffset = 0
  return payloads.map(payload => {
    const startOffset = endOffset
    endOffset += HEADER_LENGTH + payload.length
    return { payload, startOffset, endOffset }
  })
}

function listPayloadsBefore (payloads, offset) {
  return listFrames(payloads).filter(frame => frame.endOffset <= offset).map(frame => frame.payload)
}

test('truncation at any byte keeps exactly the complete frames', () => {
  fc.assert(fc.property(payloadsArbitrary, formatArbitrary, fractionArbitrary, (payloads, format, fraction) => {
    const data = encodeFrames(payloads, format)
    const length = Math.round(data.length * fraction)

    expect(parseSegment(data.slice(0, length))).toEqual(listPayloadsBefore(payloads, length))
  }), PARAMETERS)
})

test('a zero tail from any byte keeps exactly the frames before it', () => {
  fc.assert(fc.property(payloadsArbitrary, formatArbitrary, fractionArbitrary, fc.integer({ min: 1, max: 8192 }), (payloads, format, fraction, extraLength) => {
    const data = encodeFrames(payloads, format)
    const length = Math.round(data.length * fraction)

    expect(parseSegment(data.slice(0, length).padEnd(data.length + extraLength, '\0'))).toEqual(listPayloadsBefore(payloads, length))
  }), PARAMETERS)
})

describe.each([
  ['overwriting', (data, offset, garbage) => ({ damagedData: overwriteBytes(data, offset, garbage), damageLength: garbage.length })],
  ['inserting', (data, offset, garbage) => ({ damagedData: data.slice(0, offset) + garbage + data.slice(offset), damageLength: 0 })]
])('%s garbage', (_, applyDamage) => {
  test('costs at most the damaged frames and their neighbours', () => {
    fc.assert(fc.property(payloadsArbitrary, fractionArbitrary, garbageArbitrary, (payloads, fraction, garbage) => {
      const data = encodeFrames(payloads)
      const offset = Math.round(data.length * fraction)
      const { damagedData, damageLength } = applyDamage(data, offset, garbage)
      // The closed interval includes a frame that only touches the damage.
      const isAffected = frame => frame !== undefined && frame.endOffset >= offset && frame.startOffset <= offset + damageLength
      const frames = listFrames(payloads)
      const expectedPayloads = payloads.filter((_, index) => ![frames[index - 1], frames[index], frames[index + 1]].some(isAffected))

      expect(parseSegment(damagedData).filter(payload => expectedPayloads.includes(payload))).toEqual(expectedPayloads)
    }), PARAMETERS)
  })
})

test('garbage alone never yields more bytes than it has', () => {
  fc.assert(fc.property(garbageArbitrary, garbage => {
    const payloads = extractAdtsPayloads(garbage, detectAdtsFormat(garbage) ?? FORMAT)

    expect(payloads.join('').length + payloads.length * HEADER_LENGTH).toBeLessThanOrEqual(garbage.length)
  }), PARAMETERS)
})
