import { joinSegments } from '#audio/join-segments.js'
import { measureSegments } from '#audio/measure-segments.js'

import { createAudioDirectory } from './support/audio-directory.js'
import { createPayloads, encodeFrames, FORMAT } from './support/frames.js'

const FIRST_PAYLOADS = createPayloads(100)
const SECOND_PAYLOADS = createPayloads(50, 100)
const SEGMENTS = [encodeFrames(FIRST_PAYLOADS), encodeFrames(SECOND_PAYLOADS)]
const UNREADABLE_SEGMENTS = ['', 'garbage', '\0'.repeat(500)]

let directory
beforeEach(() => { directory = createAudioDirectory() })
afterEach(() => directory.remove())

async function runOperation (operation, segments, options) {
  const { fileSystem, outputPath } = directory
  return operation({ fileSystem, segmentPaths: await directory.writeSegments(segments), outputPath, ...options })
}

describe.each([['joinSegments', joinSegments], ['measureSegments', measureSegments]])('%s', (_, operation) => {
  test('resolves with the duration of all frames', async () => {
    expect(await runOperation(operation, SEGMENTS)).toMatchObject({ durationMs: 3200 })
  })

  test('reports the frame count of each segment in order, with no format before the first frame', async () => {
    const onSegmentRead = jest.fn()

    await runOperation(operation, ['', SEGMENTS[0], 'garbage', SEGMENTS[1]], { onSegmentRead })

    expect(onSegmentRead.mock.calls.flat()).toEqual([
      { frameCount: 0, format: null },
      { frameCount: 100, format: FORMAT },
      { frameCount: 0, format: FORMAT },
      { frameCount: 50, format: FORMAT }
    ])
  })

  test('reports progress after each segment', async () => {
    const onProgress = jest.fn()

    await runOperation(operation, SEGMENTS, { onProgress })

    expect(onProgress.mock.calls.flat()).toEqual([0.5, 1])
  })

  test('rejects with the error of onProgress', async () => {
    const error = new Error('cancelled')

    await expect(runOperation(operation, SEGMENTS, { onProgress: () => Promise.reject(error) })).rejects.toBe(error)
  })

  test.each([['no segments', []], ['unreadable segments', UNREADABLE_SEGMENTS]])('rejects %s as noReadableAudio', async (_, segments) => {
    await expect(runOperation(operation, segments)).rejects.toMatchObject({ name: 'AudioFormatError', code: 'noReadableAudio' })
  })

  test('passes a read error through', async () => {
    await expect(runOperation(operation, [], { segmentPaths: [`${directory.outputPath}.missing`] })).rejects.toMatchObject({ code: 'ENOENT' })
  })
})

describe('the joined file', () => {
  test.each([
    ['intact segments', SEGMENTS],
    ['unreadable segments among them', [...UNREADABLE_SEGMENTS, SEGMENTS[0], ...UNREADABLE_SEGMENTS, SEGMENTS[1]]],
    ['a segment of another format among them', [SEGMENTS[0], encodeFrames(FIRST_PAYLOADS, { sampleRateHz: 22050, channels: 1 }), SEGMENTS[1]]],
    ['a truncated frame at the end of each', SEGMENTS.map(segment => segment + segment.slice(0, 10))]
  ])('holds every frame in order, given %s', async (_, segments) => {
    await runOperation(joinSegments, segments)

    expect(await directory.readPayloads(directory.outputPath)).toEqual([...FIRST_PAYLOADS, ...SECOND_PAYLOADS])
  })

  test('has the reported size', async () => {
    const { sizeBytes } = await runOperation(joinSegments, SEGMENTS)

    expect(await directory.fileSystem.stat(directory.outputPath)).toEqual({ size: sizeBytes })
  })

  test('holds every frame when its sample table takes several appends', async () => {
    const payloads = Array.from({ length: 3000 }, (_, index) => `${index}`)
    const segmentCount = 50

    await runOperation(joinSegments, Array(segmentCount).fill(encodeFrames(payloads)))

    expect((await directory.readPayloads(directory.outputPath)).join()).toBe(Array(segmentCount).fill(payloads).join())
  })

  test('replaces the remains of an earlier attempt', async () => {
    await directory.fileSystem.writeFile(directory.outputPath, btoa('x'.repeat(100_000)), 'base64')

    await runOperation(joinSegments, [SEGMENTS[0]])

    expect(await directory.readPayloads(directory.outputPath)).toEqual(FIRST_PAYLOADS)
  })

  test('is not created when no frame is readable', async () => {
    await expect(runOperation(joinSegments, UNREADABLE_SEGMENTS)).rejects.toThrow()

    expect(await directory.fileSystem.exists(directory.outputPath)).toBe(false)
  })

  test('fails with the file system error on a full disk', async () => {
    const onSegmentRead = () => directory.fileSystem.setAvailableBytes(0)

    await expect(runOperation(joinSegments, SEGMENTS, { onSegmentRead })).rejects.toMatchObject({ code: 'ENOSPC' })
  })
})
