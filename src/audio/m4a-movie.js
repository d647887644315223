// The moov box of a file with one audio track (ISO/IEC 14496-12). Every timescale is the sample rate,
// so durations are exact; 12 hours at 48 kHz fit in 31 bits. There is no edit list, so every frame
// plays, and no creation time, so a shared file does not reveal when it was recorded.
import { encodeUint16, encodeUint32 } from '#audio/binary-string.js'
import { SAMPLES_PER_FRAME } from '#audio/frame-time.js'
import { createBox, createFullBox, createReservedBytes } from '#audio/mp4-box.js'

const TRACK_ID = 1
const TRACK_ENABLED_AND_IN_MOVIE_FLAGS = 0x03
const DATA_IN_SAME_FILE_FLAG = 0x01
const UNDETERMINED_LANGUAGE = encodeUint16(0x55c4)
const UNKNOWN_TIMES = { creationTime: encodeUint32(0), modificationTime: encodeUint32(0) }
const NORMAL_RATE = encodeUint32(0x00010000)
const FULL_VOLUME = encodeUint16(0x0100)
const IDENTITY_MATRIX = [0x00010000, 0, 0, 0, 0x00010000, 0, 0, 0, 0x40000000].map(encodeUint32)

export function createMovieBox ({ sampleRateHz, frameCount, sampleTableBox }) {
  const timescale = encodeUint32(sampleRateHz)
  const duration = encodeUint32(frameCount * SAMPLES_PER_FRAME)
  return createBox('moov', {
    header: createFullBox('mvhd', {
      ...UNKNOWN_TIMES,
      timescale,
      duration,
      rate: NORMAL_RATE,
      volume: FULL_VOLUME,
      reserved: createReservedBytes(10),
      matrix: IDENTITY_MATRIX,
      predefined: createReservedBytes(24),
      nextTrackId: encodeUint32(TRACK_ID + 1)
    }),
    track: createBox('trak', {
      header: createTrackHeaderBox(duration),
      media: createMediaBox({ timescale, duration, sampleTableBox })
    })
  })
}

function createTrackHeaderBox (duration) {
  return createFullBox('tkhd', {
    ...UNKNOWN_TIMES,
    trackId: encodeUint32(TRACK_ID),
    reserved1: createReservedBytes(4),
    duration,
    reserved2: createReservedBytes(8),
    layer: encodeUint16(0),
    alternateGroup: encodeUint16(0),
    volume: FULL_VOLUME,
    reserved3: createReservedBytes(2),
    matrix: IDENTITY_MATRIX,
    width: encodeUint32(0),
    height: encodeUint32(0)
  }, TRACK_ENABLED_AND_IN_MOVIE_FLAGS)
}

function createMediaBox ({ timescale, duration, sampleTableBox }) {
  return createBox('mdia', {
    header: createFullBox('mdhd', {
      ...UNKNOWN_TIMES,
      timescale,
      duration,
      language: UNDETERMINED_LANGUAGE,
      predefined: createReservedBytes(2)
    }),
    handler: createFullBox('hdlr', {
      predefined: createReservedBytes(4),
      handlerType: 'soun',
      reserved: createReservedBytes(12),
      name: 'SoundHandler\0'
    }),
    information: createBox('minf', {
      header: createFullBox('smhd', { balance: encodeUint16(0), reserved: createReservedBytes(2) }),
      dataInformation: createBox('dinf', {
        dataReference: createFullBox('dref', {
          entryCount: encodeUint32(1),
          entry: createFullBox('url ', {}, DATA_IN_SAME_FILE_FLAG)
        })
      }),
      sampleTable: sampleTableBox
    })
  })
}
