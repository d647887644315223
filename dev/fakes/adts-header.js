// On a phone the native recorder writes these headers; the preview and the tests use this one.
const HEADER_LENGTH = 7
const FREQUENCY_INDEX_BY_SAMPLE_RATE_HZ = { 48000: 3, 44100: 4, 22050: 7 }
const PROFILE_AAC_LC = 1

/** Returns the 7-byte ADTS header (MPEG-4, AAC-LC, no CRC, variable bitrate) as a binary string. */
export function createAdtsHeader ({ sampleRateHz, channels, payloadLength }) {
  const frequencyIndex = FREQUENCY_INDEX_BY_SAMPLE_RATE_HZ[sampleRateHz]
  if (frequencyIndex === undefined) {
    throw new RangeError(`sampleRateHz must be 22050, 44100 or 48000, received ${sampleRateHz}`)
  }
  const frameLength = HEADER_LENGTH + payloadLength
  return String.fromCharCode(
    0xff,
    0xf1,
    (PROFILE_AAC_LC << 6) | (frequencyIndex << 2) | (channels >> 2),
    ((channels & 0x03) << 6) | (frameLength >> 11),
    (frameLength >> 3) & 0xff,
    ((frameLength & 0x07) << 5) | 0x1f,
    0xfc
  )
}
