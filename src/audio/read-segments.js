import { detectAdtsFormat, extractAdtsPayloads } from '#audio/adts-parser.js'
import { AudioFormatError } from '#audio/audio-format-error.js'

/**
 * Reads ADTS segments in order, one in memory at a time, and awaits `onPayloads(payloads, format)` for
 * each that has frames. The first readable frame fixes the format; frames of another are skipped.
 */
export async function readSegments ({ fileSystem, segmentPaths, onPayloads, onProgress, onSegmentRead }) {
  let format = null
  let frameCount = 0

  for (const [index, path] of segmentPaths.entries()) {
    const data = atob(await fileSystem.readFile(path, 'base64'))
    format ??= detectAdtsFormat(data)
    const payloads = format ? extractAdtsPayloads(data, format) : []
    frameCount += payloads.length
    if (payloads.length > 0) await onPayloads?.(payloads, format)
    await onSegmentRead?.({ frameCount: payloads.length, format })
    await onProgress?.((index + 1) / segmentPaths.length)
  }

  if (frameCount === 0) {
    throw new AudioFormatError('noReadableAudio', `segmentPaths must contain a readable AAC frame, found none in ${segmentPaths.length} segments`)
  }
  return { format, frameCount }
}
