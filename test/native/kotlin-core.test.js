import assert from 'node:assert/strict'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { after, before, describe, test } from 'node:test'
import { joinSegments } from '#audio/join-segments.js'
import { createNodeFileSystem } from '#dev/fakes/node-file-system.js'
import { listProjectFiles, SOURCE_DIRECTORY } from './support/android-project.js'
import { compileKotlin, runJavaClass, runTool } from './support/kotlin-toolchain.js'

const CORE_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/app/hushtape/core`
const CORE_TEST_DIRECTORY = `${SOURCE_DIRECTORY}/test/java/app/hushtape/core`

// Long enough for the segment that a pause closes, a full segment and a last one.
const SOURCE_DURATION_SECONDS = 70
const FORMATS = [
  { sampleRateHz: 22050, channels: 1, bitrateKbps: 32 },
  { sampleRateHz: 44100, channels: 2, bitrateKbps: 128 },
  { sampleRateHz: 48000, channels: 2, bitrateKbps: 192 }
]

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'hushtape-kotlin-'))
const jarPath = path.join(temporaryDirectory, 'core.jar')

function runFfmpeg (ffmpegArguments) {
  return runTool('ffmpeg', ['-nostdin', '-loglevel', 'error', '-xerror', ...ffmpegArguments])
}

function hashDecodedSamples (audioPath) {
  return runFfmpeg(['-i', audioPath, '-f', 'md5', '-'])
}

async function writeAndJoinSegments ({ sampleRateHz, channels, bitrateKbps }) {
  const rootDirectory = mkdtempSync(path.join(temporaryDirectory, 'segments-'))
  const sourcePath = path.join(rootDirectory, 'source.aac')
  const outputPath = path.join(rootDirectory, 'audio.m4a')
  runFfmpeg([
    '-f', 'lavfi', '-i', `sine=frequency=440:beep_factor=3:sample_rate=${sampleRateHz}:duration=${SOURCE_DURATION_SECONDS}`,
    '-ac', `${channels}`, '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', `${bitrateKbps}k`, sourcePath
  ])
  const classArguments = [sourcePath, rootDirectory, sampleRateHz, channels, bitrateKbps].map(String)
  const segments = runJavaClass({ jarPath, className: 'SegmentWriterMainKt', classArguments }).trim().split('\n').map(line => JSON.parse(line))
  const { durationMs } = await joinSegments({
    fileSystem: createNodeFileSystem({ rootDirectory }),
    segmentPaths: segments.map(segment => segment.path),
    outputPath
  })
  return { sourcePath, outputPath, segments, durationMs }
}

describe('the Android-free Kotlin', () => {
  before(() => compileKotlin({ sourcePaths: [CORE_DIRECTORY, CORE_TEST_DIRECTORY, 'test/native/support/kotlin'], jarPath }))
  after(() => rmSync(temporaryDirectory, { recursive: true }))

  for (const testPath of listProjectFiles(CORE_TEST_DIRECTORY, /Test\.kt$/)) {
    const testClassName = path.parse(testPath).name

    test(`passes ${testClassName}`, context => {
      const output = runJavaClass({ jarPath, className: 'org.junit.runner.JUnitCore', classArguments: [`app.hushtape.core.${testClassName}`] })

      assert.match(output, /^OK \(\d+ tests?\)/m)
      context.diagnostic(output.trim().split('\n').at(-1))
    })
  }

  for (const format of FORMATS) {
    describe(`writes segments with sampleRateHz ${format.sampleRateHz} and channels ${format.channels}`, () => {
      let recording
      before(async () => { recording = await writeAndJoinSegments(format) })

      test('that equal the ADTS stream of ffmpeg byte for byte', () => {
        const segmentBytes = recording.segments.map(segment => readFileSync(segment.path))

        assert.equal(segmentBytes.length, 3)
        assert.ok(Buffer.concat(segmentBytes).equals(readFileSync(recording.sourcePath)))
      })

      test('that join into a file with the samples of the source', () => {
        assert.equal(hashDecodedSamples(recording.outputPath), hashDecodedSamples(recording.sourcePath))
      })

      test('whose durations add up to the joined duration within rounding', () => {
        const totalDurationMs = recording.segments.reduce((sumMs, segment) => sumMs + segment.durationMs, 0)

        assert.ok(Math.abs(totalDurationMs - recording.durationMs) <= 2, `segments: ${totalDurationMs} ms, joined: ${recording.durationMs} ms`)
      })
    })
  }
})
