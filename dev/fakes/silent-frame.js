import { SAMPLES_PER_FRAME } from '#audio/frame-time.js'
import { createAdtsHeader } from '#dev/fakes/adts-header.js'

// Bit fields of an AAC raw data block. A channel with zero scale factor bands decodes to silence.
const GLOBAL_GAIN = '01100100'
const LONG_WINDOW_WITHOUT_BANDS = '00000000000'
const NO_CODING_TOOLS = '000'
const CHANNEL_STREAM = GLOBAL_GAIN + LONG_WINDOW_WITHOUT_BANDS + NO_CODING_TOOLS
const SINGLE_CHANNEL_ELEMENT = `0000000${CHANNEL_STREAM}`
const CHANNEL_PAIR_ELEMENT = `00100000${CHANNEL_STREAM}${CHANNEL_STREAM}`
const END_ELEMENT = '111'

/** Returns one silent ADTS frame as a binary string. `isPadded` extends it to the size that `bitrateKbps` implies. */
export function createSilentFrame ({ sampleRateHz, channels, bitrateKbps, isPadded = false }) {
  const bits = (channels === 1 ? SINGLE_CHANNEL_ELEMENT : CHANNEL_PAIR_ELEMENT) + END_ELEMENT
  const bytes = bits.match(/.{1,8}/g).map(byteBits => parseInt(byteBits.padEnd(8, '0'), 2))
  const paddedLength = isPadded ? Math.round(bitrateKbps * 1000 / 8 * SAMPLES_PER_FRAME / sampleRateHz) : 0
  const payload = String.fromCharCode(...bytes).padEnd(paddedLength, '\0')
  return createAdtsHeader({ sampleRateHz, channels, payloadLength: payload.length }) + payload
}
