// The stbl box: the size and file offset of every frame (an MP4 "sample" is one AAC frame).
import { encodeUint32 } from '#audio/binary-string.js'
import { SAMPLES_PER_FRAME } from '#audio/frame-time.js'
import { createSampleDescriptionBox } from '#audio/m4a-sample-description.js'
import { createBox, createFullBox } from '#audio/mp4-box.js'

// A player seeks to a chunk and then adds up frame sizes, and may buffer whole chunks. Chunks of about
// 1.4 s bound both costs, and their offsets take 127 kB at 12 hours.
const FRAMES_PER_CHUNK = 64

/** Collects the table for frames that are stored without gaps from `dataOffset`. */
export function createSampleTable (dataOffset) {
  const frameSizePieces = []
  const chunkOffsetPieces = []
  let frameCount = 0
  let dataLength = 0

  function addFrames (frameSizes) {
    const chunkOffsets = []
    for (const frameSize of frameSizes) {
      if (frameCount % FRAMES_PER_CHUNK === 0) chunkOffsets.push(dataOffset + dataLength)
      frameCount += 1
      dataLength += frameSize
    }
    frameSizePieces.push(frameSizes.map(encodeUint32).join(''))
    chunkOffsetPieces.push(chunkOffsets.map(encodeUint32).join(''))
  }

  function createSampleTableBox (format) {
    const bitrateBps = Math.round(dataLength * 8 * format.sampleRateHz / (frameCount * SAMPLES_PER_FRAME))
    return createBox('stbl', {
      sampleDescription: createSampleDescriptionBox({ ...format, bitrateBps }),
      timeToSample: createFullBox('stts', {
        entryCount: encodeUint32(1),
        sampleCount: encodeUint32(frameCount),
        sampleDelta: encodeUint32(SAMPLES_PER_FRAME)
      }),
      sampleToChunk: createSampleToChunkBox(frameCount),
      sampleSizes: createFullBox('stsz', {
        constantSampleSize: encodeUint32(0),
        sampleCount: encodeUint32(frameCount),
        entries: frameSizePieces
      }),
      chunkOffsets: createFullBox('stco', {
        entryCount: encodeUint32(Math.ceil(frameCount / FRAMES_PER_CHUNK)),
        entries: chunkOffsetPieces
      })
    })
  }

  return { addFrames, createSampleTableBox, getFrameCount: () => frameCount, getDataLength: () => dataLength }
}

function createSampleToChunkBox (frameCount) {
  const fullChunkCount = Math.floor(frameCount / FRAMES_PER_CHUNK)
  const remainingFrameCount = frameCount % FRAMES_PER_CHUNK
  const entries = []
  if (fullChunkCount > 0) entries.push({ firstChunk: 1, samplesPerChunk: FRAMES_PER_CHUNK })
  if (remainingFrameCount > 0) entries.push({ firstChunk: fullChunkCount + 1, samplesPerChunk: remainingFrameCount })
  return createFullBox('stsc', { entryCount: encodeUint32(entries.length), entries: entries.map(encodeSampleToChunkEntry) })
}

function encodeSampleToChunkEntry ({ firstChunk, samplesPerChunk }) {
  const sampleDescriptionIndex = 1
  return encodeUint32(firstChunk) + encodeUint32(samplesPerChunk) + encodeUint32(sampleDescriptionIndex)
}
