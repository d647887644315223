import { readFileSync, writeFileSync } from 'node:fs'

import { listPackets, writeAudioFile } from '#test/e2e/support/ffmpeg.js'

/** Encodes `samples` as one AAC stream and splits it on frame boundaries, as the recorder does. */
export function writeSegments ({ samples, sampleRateHz, channels, bitrateKbps, framesPerSegment, outputDirectory }) {
  const streamPath = `${outputDirectory}/stream.aac`
  writeAudioFile({ samples, sampleRateHz, channels, bitrateKbps, outputPath: streamPath })
  const stream = readFileSync(streamPath)
  const packets = listPackets(streamPath)
  const offsets = packets.filter((_, index) => index % framesPerSegment === 0).map(packet => packet.offset)
  const segmentPaths = offsets.map((offset, index) => {
    const path = `${outputDirectory}/segment-${index}.aac`
    writeFileSync(path, stream.subarray(offset, offsets[index + 1]))
    return path
  })
  return { streamPath, segmentPaths, frameCount: packets.length }
}
