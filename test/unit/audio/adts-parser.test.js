import { detectAdtsFormat, extractAdtsPayloads } from '#audio/adts-parser.js'
import { createAdtsHeader } from '#dev/fakes/adts-header.js'

import { createPayloads, encodeFrames, FORMAT, HEADER_LENGTH, overwriteBytes } from './support/frames.js'

const PAYLOADS = createPayloads(20)
const DATA = encodeFrames(PAYLOADS)
const OTHER_FORMATS = [{ sampleRateHz: 44100, channels: 2 }, { sampleRateHz: 48000, channels: 1 }]

const createHeader = (payloadLength, format = FORMAT) => createAdtsHeader({ ...format, payloadLength })
const getFrameOffset = frameIndex => encodeFrames(PAYLOADS.slice(0, frameIndex)).length
const omitPayload = frameIndex => PAYLOADS.filter((_, index) => index !== frameIndex)
const insertBeforeFrame = (frameIndex, data) => DATA.slice(0, getFrameOffset(frameIndex)) + data + DATA.slice(getFrameOffset(frameIndex))

describe('detectAdtsFormat', () => {
  test.each([22050, 44100, 48000].flatMap(sampleRateHz => [1, 2].map(channels => ({ sampleRateHz, channels }))))(
    'reads $sampleRateHz Hz and $channels channels',
    format => expect(detectAdtsFormat(encodeFrames(PAYLOADS, format))).toEqual(format)
  )

  test('reads the format of a single frame before a zero tail', () => {
    expect(detectAdtsFormat(encodeFrames([PAYLOADS[0]]) + '\0'.repeat(100))).toEqual(FORMAT)
  })

  test('ignores a first header that damage turned into another format', () => {
    expect(detectAdtsFormat(overwriteBytes(DATA, 0, createHeader(PAYLOADS[0].length, OTHER_FORMATS[0])))).toEqual(FORMAT)
  })

  test.each([
    ['no bytes', ''],
    ['zeros', '\0'.repeat(1000)],
    ['text', 'not audio'.repeat(100)],
    ['repeated sync words', '\xff\xf1'.repeat(1000)],
    ['a truncated first frame', DATA.slice(0, HEADER_LENGTH + 3)],
    ['an isolated header in garbage', `garbage${createHeader(10)}${'x'.repeat(100)}`]
  ])('finds no format in %s', (_, data) => {
    expect(detectAdtsFormat(data)).toBeNull()
  })
})

describe('extractAdtsPayloads', () => {
  test.each([
    ['intact data', DATA],
    ['a truncated header after the last frame', DATA + createHeader(50).slice(0, 4)],
    ['a truncated payload after the last frame', `${DATA}${createHeader(50)}partial`],
    ['a zero tail', DATA + '\0'.repeat(4096)],
    ['a partly written frame in a zero tail', `${DATA}${createHeader(50)}partial${'\0'.repeat(4096)}`],
    ['garbage before the first frame', insertBeforeFrame(0, 'garbage')],
    ['garbage between two frames', insertBeforeFrame(5, 'garbage')],
    ['a false header in garbage', insertBeforeFrame(5, `garbage${createHeader(10)}${'x'.repeat(30)}`)],
    ['a false header that ends at a later frame', insertBeforeFrame(5, `garbage${createHeader(getFrameOffset(8) - getFrameOffset(5))}`)],
    ['a header without a payload', insertBeforeFrame(5, createHeader(0))],
    ...OTHER_FORMATS.map(format => [`frames of ${JSON.stringify(format)}`, insertBeforeFrame(5, encodeFrames(createPayloads(3), format))])
  ])('returns exactly the complete frames despite %s', (_, data) => {
    expect(extractAdtsPayloads(data, FORMAT)).toEqual(PAYLOADS)
  })

  test.each([
    ['an erased sync word', '\0\0'],
    ['a frame length that covers later frames', createHeader(700)],
    ['a frame length beyond the end of the data', createHeader(8000)],
    ['an impossible frame length that ends at a later header', createHeader(getFrameOffset(18) - getFrameOffset(5) - HEADER_LENGTH)]
  ])('loses only the frame with %s', (_, replacement) => {
    expect(extractAdtsPayloads(overwriteBytes(DATA, getFrameOffset(5), replacement), FORMAT)).toEqual(omitPayload(5))
  })

  test('keeps a payload whole when it contains the bytes of other frames', () => {
    const payloads = [PAYLOADS[0], encodeFrames(createPayloads(3)), PAYLOADS[1]]

    expect(extractAdtsPayloads(encodeFrames(payloads), FORMAT)).toEqual(payloads)
  })

  test('keeps a last frame that is padded with zeros', () => {
    const payloads = [PAYLOADS[0], 'padded\0\0\0\0']

    expect(extractAdtsPayloads(encodeFrames(payloads), FORMAT)).toEqual(payloads)
  })
})
