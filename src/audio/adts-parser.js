// A sync word also occurs by chance in payloads and garbage, so a header alone proves nothing. A frame
// is confirmed when it ends at another header of the same format, or at the end of the data.
import { MAX_FRAME_BYTES_PER_CHANNEL, OBJECT_TYPE_AAC_LC, SAMPLE_RATES_HZ } from '#audio/aac-format.js'

// 12 sync bits, MPEG-4, layer 0, no CRC.
const SYNC_WORD = '\xff\xf1'
const HEADER_LENGTH = 7

/** Returns `{ sampleRateHz, channels }` of the first readable frame in `data`, or null. */
export function detectAdtsFormat (data) {
  for (let offset = data.indexOf(SYNC_WORD); offset !== -1; offset = data.indexOf(SYNC_WORD, offset + 1)) {
    const format = readFormat(data, offset)
    if (format && isConfirmedFrame(createStream(data, format), offset)) return format
  }
  const firstFormat = data.startsWith(SYNC_WORD) ? readFormat(data, 0) : null
  return firstFormat && extractAdtsPayloads(data, firstFormat).length > 0 ? firstFormat : null
}

/** Returns the payload of every complete frame of `format` in `data`, skipping damaged bytes. */
export function extractAdtsPayloads (data, format) {
  const stream = createStream(data, format)
  const maxFrameLength = HEADER_LENGTH + MAX_FRAME_BYTES_PER_CHANNEL * format.channels
  const payloads = []
  let offset = 0
  let frameLength = readFrameLength(stream, offset)

  while (offset < data.length) {
    const endOffset = offset + frameLength
    const nextFrameLength = readFrameLength(stream, endOffset)
    if (nextFrameLength > 0 && frameLength <= maxFrameLength) {
      payloads.push(data.slice(offset + HEADER_LENGTH, endOffset))
      offset = endOffset
      frameLength = nextFrameLength
    } else {
      // A confirmed frame that starts before endOffset shows that frameLength is wrong.
      const resyncOffset = findResyncOffset(stream, offset + 1)
      if (frameLength > 0 && endOffset <= resyncOffset && !endsInZeroFill(data, endOffset)) {
        payloads.push(data.slice(offset + HEADER_LENGTH, endOffset))
      }
      offset = resyncOffset
      frameLength = readFrameLength(stream, offset)
    }
  }
  return payloads
}

function readFormat (data, offset) {
  const formatByte = data.charCodeAt(offset + 2)
  const objectType = (formatByte >> 6) + 1
  const sampleRateHz = SAMPLE_RATES_HZ[(formatByte >> 2) & 0x0f]
  const channels = ((formatByte & 0x01) << 2) | (data.charCodeAt(offset + 3) >> 6)
  const isSupported = objectType === OBJECT_TYPE_AAC_LC && sampleRateHz && (channels === 1 || channels === 2)
  return isSupported ? { sampleRateHz, channels } : null
}

// The first three header bytes are the same in every frame of one format.
function createStream (data, { sampleRateHz, channels }) {
  const formatByte = ((OBJECT_TYPE_AAC_LC - 1) << 6) | (SAMPLE_RATES_HZ.indexOf(sampleRateHz) << 2)
  return { data, channels, headerPrefix: SYNC_WORD + String.fromCharCode(formatByte), frameLengthByHeader: new Map() }
}

function decodeFrameLength ({ channels, headerPrefix }, header) {
  if (header.length < HEADER_LENGTH || !header.startsWith(headerPrefix)) return 0
  const channelByte = header.charCodeAt(3)
  const frameLength = ((channelByte & 0x03) << 11) | (header.charCodeAt(4) << 3) | (header.charCodeAt(5) >> 5)
  return channelByte >> 6 === channels && frameLength > HEADER_LENGTH ? frameLength : 0
}

// Returns 0 unless a whole header of the stream's format is at offset. Headers repeat within a segment, and in an
// interpreter one lookup costs less than decoding the fields.
function readFrameLength (stream, offset) {
  const header = stream.data.slice(offset, offset + HEADER_LENGTH)
  let frameLength = stream.frameLengthByHeader.get(header)
  if (frameLength === undefined) {
    frameLength = decodeFrameLength(stream, header)
    stream.frameLengthByHeader.set(header, frameLength)
  }
  return frameLength
}

function isConfirmedFrame (stream, offset) {
  const frameLength = readFrameLength(stream, offset)
  const endOffset = offset + frameLength
  return frameLength > 0 && (endOffset === stream.data.length || readFrameLength(stream, endOffset) > 0)
}

// Returns data.length when no confirmed frame starts at or after startOffset.
function findConfirmedFrame (stream, startOffset) {
  const { data, headerPrefix } = stream
  let offset = data.indexOf(headerPrefix, startOffset)
  while (offset !== -1 && !isConfirmedFrame(stream, offset)) {
    offset = data.indexOf(headerPrefix, offset + 1)
  }
  return offset === -1 ? data.length : offset
}

// A false header can end at a real one by chance, but then real frames start inside its length.
function findResyncOffset (stream, startOffset) {
  let offset = findConfirmedFrame(stream, startOffset)
  let nextOffset = findConfirmedFrame(stream, offset + 1)
  while (nextOffset < offset + readFrameLength(stream, offset)) {
    offset = nextOffset
    nextOffset = findConfirmedFrame(stream, offset + 1)
  }
  return offset
}

// After a power loss the unwritten tail of a file reads as zeros. The last byte of an AAC frame holds
// its end marker and is never zero, so zeros on both sides of endOffset mean a partly written frame.
function endsInZeroFill (data, endOffset) {
  return data.startsWith('\0\0', endOffset - 1)
}
