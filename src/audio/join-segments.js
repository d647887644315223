import { createM4aWriter } from '#audio/m4a-writer.js'
import { readSegments } from '#audio/read-segments.js'

/**
 * Remuxes ADTS segments into one .m4a and resolves with `{ durationMs, sizeBytes }`. With no readable
 * frame it writes nothing. After any other rejection the caller removes `outputPath`.
 */
export async function joinSegments ({ fileSystem, segmentPaths, outputPath, onProgress, onSegmentRead }) {
  const writer = createM4aWriter({ fileSystem, outputPath })
  const { format } = await readSegments({
    fileSystem,
    segmentPaths,
    onProgress,
    onSegmentRead,
    onPayloads: payloads => writer.appendFrames({
      base64Data: btoa(payloads.join('')),
      frameSizes: payloads.map(payload => payload.length)
    })
  })
  return writer.finishFile(format)
}
