// Reads only files of m4a-writer.js: frames without gaps, in chunks of equal frame count, moov last.
import { SAMPLE_RATES_HZ } from '#audio/aac-format.js'
import { AudioFormatError } from '#audio/audio-format-error.js'
import { decodeUint16, decodeUint32 } from '#audio/binary-string.js'
import { convertFramesToMs } from '#audio/frame-time.js'
import { FILE_TYPE_BOX } from '#audio/m4a-writer.js'
import { BOX_HEADER_LENGTH } from '#audio/mp4-box.js'

// Covers every box that precedes the entries of stsz.
const MOVIE_PREFIX_LENGTH = 1024
const TABLE_ENTRY_LENGTH = 4

// Offsets from the start of the box.
const FIELD_OFFSETS = {
  mdhd: { timescale: 20 },
  stsd: { channelCount: 40 },
  stsc: { firstSamplesPerChunk: 20 },
  stsz: { sampleCount: 16, entries: 20 },
  stco: { entries: 16 }
}

/** Resolves with `{ sampleRateHz, channels, frameCount, durationMs, sizeBytes }`. */
export async function readM4aInfo ({ fileSystem, path }) {
  const { info } = await openM4a({ fileSystem, path })
  return info
}

/** Reads about 1 kB at any duration; the returned functions read the tables on demand. */
export async function openM4a ({ fileSystem, path }) {
  const { size: sizeBytes } = await fileSystem.stat(path)

  // Android and iOS differ for a length of 0 and past the end of the file, so neither is requested.
  async function readBase64 (position, length) {
    assertValid(length > 0 && position + length <= sizeBytes, `${length} bytes at position ${position} are outside sizeBytes ${sizeBytes}`)
    return fileSystem.read(path, length, position, 'base64')
  }

  async function readBytes (position, length) {
    return atob(await readBase64(position, length))
  }

  const fileHeader = await readBytes(0, FILE_TYPE_BOX.length + BOX_HEADER_LENGTH)
  assertValid(fileHeader.startsWith(FILE_TYPE_BOX) && fileHeader.endsWith('mdat'), 'the first boxes are not ftyp and mdat')
  const moviePosition = FILE_TYPE_BOX.length + decodeUint32(fileHeader, FILE_TYPE_BOX.length)
  const movieLength = sizeBytes - moviePosition
  const moviePrefix = await readBytes(moviePosition, Math.min(MOVIE_PREFIX_LENGTH, movieLength))
  const { sampleRateHz, channels, frameCount, framesPerChunk, frameSizesOffset, chunkOffsetsOffset } = parseMovie(moviePrefix, movieLength)

  async function readTableEntries (tableOffset, startIndex, endIndex) {
    const position = moviePosition + tableOffset + startIndex * TABLE_ENTRY_LENGTH
    const data = await readBytes(position, (endIndex - startIndex) * TABLE_ENTRY_LENGTH)
    const entries = []
    for (let offset = 0; offset < data.length; offset += TABLE_ENTRY_LENGTH) entries.push(decodeUint32(data, offset))
    return entries
  }

  /** Resolves with `{ base64Data, frameSizes }` of a non-empty range; `endFrameIndex` is exclusive. */
  async function readFrames (startFrameIndex, endFrameIndex) {
    const chunkIndex = Math.floor(startFrameIndex / framesPerChunk)
    const [chunkPosition] = await readTableEntries(chunkOffsetsOffset, chunkIndex, chunkIndex + 1)
    const frameSizes = await readTableEntries(frameSizesOffset, chunkIndex * framesPerChunk, endFrameIndex)
    const precedingFrameSizes = frameSizes.splice(0, startFrameIndex % framesPerChunk)
    const base64Data = await readBase64(chunkPosition + sumSizes(precedingFrameSizes), sumSizes(frameSizes))
    return { base64Data, frameSizes }
  }

  const durationMs = convertFramesToMs(frameCount, sampleRateHz)
  return { info: { sampleRateHz, channels, frameCount, durationMs, sizeBytes }, readFrames }
}

function parseMovie (data, movieLength) {
  assertValid(data.startsWith('moov', 4) && decodeUint32(data, 0) === movieLength, `the last ${movieLength} bytes are not a moov box`)
  const mediaOffset = findBox(data, 0, ['trak', 'mdia'])
  const sampleTableOffset = findBox(data, mediaOffset, ['minf', 'stbl'])
  const sampleSizeOffset = findBox(data, sampleTableOffset, ['stsz'])

  const sampleRateHz = decodeUint32(data, findBox(data, mediaOffset, ['mdhd']) + FIELD_OFFSETS.mdhd.timescale)
  const channels = decodeUint16(data, findBox(data, sampleTableOffset, ['stsd']) + FIELD_OFFSETS.stsd.channelCount)
  const framesPerChunk = decodeUint32(data, findBox(data, sampleTableOffset, ['stsc']) + FIELD_OFFSETS.stsc.firstSamplesPerChunk)
  const frameCount = decodeUint32(data, sampleSizeOffset + FIELD_OFFSETS.stsz.sampleCount)
  assertValid(SAMPLE_RATES_HZ.includes(sampleRateHz), `sampleRateHz is ${sampleRateHz}`)
  assertValid(channels === 1 || channels === 2, `channels is ${channels}`)

  // stco follows stsz and ends the file.
  const frameSizesOffset = sampleSizeOffset + FIELD_OFFSETS.stsz.entries
  const chunkOffsetsOffset = frameSizesOffset + frameCount * TABLE_ENTRY_LENGTH + FIELD_OFFSETS.stco.entries
  const tablesEndOffset = chunkOffsetsOffset + Math.ceil(frameCount / framesPerChunk) * TABLE_ENTRY_LENGTH
  assertValid(tablesEndOffset === movieLength, `the tables do not match frameCount ${frameCount}`)
  return { sampleRateHz, channels, frameCount, framesPerChunk, frameSizesOffset, chunkOffsetsOffset }
}

// Returns the offset of the box reached from the one at parentOffset through the child `types`.
function findBox (data, parentOffset, types) {
  let offset = parentOffset
  for (const type of types) {
    offset += BOX_HEADER_LENGTH
    while (!data.startsWith(type, offset + 4)) {
      const boxLength = decodeUint32(data, offset)
      assertValid(boxLength >= BOX_HEADER_LENGTH, `box ${type} is missing`)
      offset += boxLength
    }
  }
  return offset
}

function sumSizes (sizes) {
  return sizes.reduce((total, size) => total + size, 0)
}

function assertValid (isValid, reason) {
  if (!isValid) throw new AudioFormatError('invalidM4a', `Invalid M4A file: ${reason}`)
}
