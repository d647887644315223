import assert from 'node:assert/strict'
import { appendFileSync, mkdtempSync, rmSync, statSync, truncateSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { after, before, describe, test } from 'node:test'

import { convertFramesToMs, convertMsToFrames, SAMPLES_PER_FRAME } from '#audio/frame-time.js'
import { joinSegments } from '#audio/join-segments.js'
import { readM4aInfo } from '#audio/m4a-reader.js'
import { trimM4a } from '#audio/trim-m4a.js'
import { createNodeFileSystem } from '#dev/fakes/node-file-system.js'
import { writeSegments } from '#test/e2e/support/ffmpeg-segments.js'
import { decodeToPcm, listPackets, probeAudio, runFfmpeg } from '#test/e2e/support/ffmpeg.js'
import { createSpeech, SENTENCES } from '#test/e2e/support/speech.js'

const FORMATS = [22050, 44100, 48000].flatMap(sampleRateHz => [1, 2].map(channels => ({ sampleRateHz, channels })))
const HIGH_FORMAT = { sampleRateHz: 44100, channels: 2 }

const rootDirectory = mkdtempSync(`${tmpdir()}/hushtape-m4a-`)
const fileSystem = createNodeFileSystem({ rootDirectory })
after(() => rmSync(rootDirectory, { recursive: true }))

function createRecording ({ sampleRateHz, channels }) {
  const outputDirectory = mkdtempSync(`${rootDirectory}/recording-`)
  const { samples } = createSpeech({ parts: SENTENCES.slice(0, 2).map(text => ({ text })), sampleRateHz })
  const segments = writeSegments({ samples, sampleRateHz, channels, bitrateKbps: 32 * channels, framesPerSegment: 75, outputDirectory })
  return { ...segments, outputPath: `${outputDirectory}/audio.m4a`, trimmedPath: `${outputDirectory}/trimmed.m4a` }
}

function joinRecording ({ segmentPaths, outputPath }) {
  return joinSegments({ fileSystem, segmentPaths, outputPath })
}

function assertSameSamples (actual, expected) {
  assert.equal(actual.length, expected.length)
  assert.equal(actual.findIndex((sample, index) => sample !== expected[index]), -1)
}

for (const format of FORMATS) {
  describe(`a joined file of ${format.sampleRateHz} Hz and ${format.channels} channels`, () => {
    let recording
    before(async () => {
      recording = createRecording(format)
      await joinRecording(recording)
    })

    test('decodes to the PCM of its concatenated segments without a warning', () => {
      const { samples, warnings } = decodeToPcm(recording.outputPath)

      assertSameSamples(samples, decodeToPcm(`concat:${recording.segmentPaths.join('|')}`).samples)
      assert.equal(warnings, '')
    })

    test('is AAC-LC in MP4 with the format and duration of its segments', () => {
      assert.deepEqual(probeAudio(recording.outputPath), {
        containerName: 'QuickTime / MOV',
        codecName: 'aac',
        profile: 'LC',
        ...format,
        durationMs: convertFramesToMs(recording.frameCount, format.sampleRateHz)
      })
    })
  })
}

describe('a joined file', () => {
  const warmupSampleCount = 2 * SAMPLES_PER_FRAME * HIGH_FORMAT.channels

  test('seeks to the requested position', async () => {
    const recording = createRecording(HIGH_FORMAT)
    await joinRecording(recording)
    const expectedSamples = decodeToPcm(recording.outputPath).samples.subarray(5 * HIGH_FORMAT.sampleRateHz * HIGH_FORMAT.channels)

    const { samples } = decodeToPcm(recording.outputPath, { startMs: 5000 })

    // The decoder has no overlap data for the first frame after a seek, and substitutes random noise in some bands.
    const errors = samples.map((sample, index) => sample - expectedSamples[index]).subarray(warmupSampleCount)
    const computeEnergy = values => values.reduce((total, value) => total + value * value, 0)
    assert.equal(samples.length, expectedSamples.length)
    assert.ok(computeEnergy(errors) < computeEnergy(expectedSamples) / 10)
  })

  for (const [description, zeroByteCount] of [['a truncated last frame', 0], ['a last frame that ends in a zero tail', 4096]]) {
    test(`decodes every complete frame without a warning after ${description}`, async () => {
      const recording = createRecording(HIGH_FORMAT)
      const lastPath = recording.segmentPaths.at(-1)
      truncateSync(lastPath, statSync(lastPath).size - 2)
      appendFileSync(lastPath, Buffer.alloc(zeroByteCount))

      await joinRecording(recording)

      const { samples, warnings } = decodeToPcm(recording.outputPath)
      assertSameSamples(samples, decodeToPcm(recording.streamPath).samples.subarray(0, -SAMPLES_PER_FRAME * HIGH_FORMAT.channels))
      assert.equal(warnings, '')
    })
  }
})

for (const format of [{ sampleRateHz: 22050, channels: 1 }, { sampleRateHz: 48000, channels: 2 }]) {
  describe(`a trimmed file of ${format.sampleRateHz} Hz`, () => {
    const startMs = 1730
    const endMs = 7010
    const frameDurationMs = SAMPLES_PER_FRAME * 1000 / format.sampleRateHz
    let recording, originalPackets, trimmedHashes, startIndex

    before(async () => {
      recording = createRecording(format)
      await joinRecording(recording)
      await trimM4a({
        fileSystem,
        inputPath: recording.outputPath,
        outputPath: recording.trimmedPath,
        startFrameIndex: convertMsToFrames(startMs, format.sampleRateHz),
        endFrameIndex: convertMsToFrames(endMs, format.sampleRateHz)
      })
      originalPackets = listPackets(recording.outputPath)
      trimmedHashes = listPackets(recording.trimmedPath).map(packet => packet.hash)
      startIndex = originalPackets.findIndex(packet => packet.hash === trimmedHashes[0])
    })

    test('starts and ends within one frame of the requested positions', () => {
      assert.ok(Math.abs(originalPackets[startIndex].startMs - startMs) <= frameDurationMs)
      assert.ok(Math.abs(originalPackets[startIndex + trimmedHashes.length].startMs - endMs) <= frameDurationMs)
    })

    test('has frames that are byte-identical to the original', () => {
      assert.deepEqual(trimmedHashes, originalPackets.slice(startIndex, startIndex + trimmedHashes.length).map(packet => packet.hash))
    })

    test('decodes without a warning', () => {
      assert.equal(decodeToPcm(recording.trimmedPath).warnings, '')
    })
  })
}

test('the reader rejects an M4A file of another muxer', async () => {
  const { streamPath, outputPath } = createRecording(HIGH_FORMAT)
  runFfmpeg(['-i', streamPath, '-c', 'copy', outputPath])

  await assert.rejects(readM4aInfo({ fileSystem, path: outputPath }), { code: 'invalidM4a' })
})
