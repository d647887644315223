// The stsd box: tells a decoder that the samples are AAC-LC (ISO/IEC 14496-14).
import { MAX_FRAME_BYTES_PER_CHANNEL, OBJECT_TYPE_AAC_LC, SAMPLE_RATES_HZ } from '#audio/aac-format.js'
import { encodeUint16, encodeUint32, encodeUint8 } from '#audio/binary-string.js'
import { createBox, createFullBox, createReservedBytes } from '#audio/mp4-box.js'

const DESCRIPTOR_TAGS = { elementaryStream: 3, decoderConfig: 4, decoderSpecificInfo: 5, syncLayerConfig: 6 }
const OBJECT_TYPE_MPEG4_AUDIO = 0x40
const STREAM_TYPE_AUDIO = 5
const SYNC_LAYER_PREDEFINED_MP4 = 2

export function createSampleDescriptionBox ({ sampleRateHz, channels, bitrateBps }) {
  return createFullBox('stsd', {
    entryCount: encodeUint32(1),
    audioSampleEntry: createBox('mp4a', {
      reserved1: createReservedBytes(6),
      dataReferenceIndex: encodeUint16(1),
      reserved2: createReservedBytes(8),
      channelCount: encodeUint16(channels),
      sampleSizeBits: encodeUint16(16),
      reserved3: createReservedBytes(4),
      sampleRate: encodeUint16(sampleRateHz) + encodeUint16(0),
      elementaryStream: createFullBox('esds', {
        descriptor: encodeElementaryStreamDescriptor({ sampleRateHz, channels, bitrateBps })
      })
    })
  })
}

function encodeElementaryStreamDescriptor ({ sampleRateHz, channels, bitrateBps }) {
  return encodeDescriptor(DESCRIPTOR_TAGS.elementaryStream, {
    streamId: encodeUint16(0),
    flags: encodeUint8(0),
    decoderConfig: encodeDescriptor(DESCRIPTOR_TAGS.decoderConfig, {
      objectType: encodeUint8(OBJECT_TYPE_MPEG4_AUDIO),
      streamType: encodeUint8((STREAM_TYPE_AUDIO << 2) | 1),
      bufferSizeBytes: encodeUint8(0) + encodeUint16(MAX_FRAME_BYTES_PER_CHANNEL * channels),
      maxBitrate: encodeUint32(bitrateBps),
      averageBitrate: encodeUint32(bitrateBps),
      decoderSpecificInfo: encodeDescriptor(DESCRIPTOR_TAGS.decoderSpecificInfo, {
        audioSpecificConfig: encodeUint16((OBJECT_TYPE_AAC_LC << 11) | (SAMPLE_RATES_HZ.indexOf(sampleRateHz) << 7) | (channels << 3))
      })
    }),
    syncLayerConfig: encodeDescriptor(DESCRIPTOR_TAGS.syncLayerConfig, {
      predefined: encodeUint8(SYNC_LAYER_PREDEFINED_MP4)
    })
  })
}

// Every descriptor here is under 128 bytes, so its length takes one byte.
function encodeDescriptor (tag, fields) {
  const content = Object.values(fields).join('')
  return encodeUint8(tag) + encodeUint8(content.length) + content
}
