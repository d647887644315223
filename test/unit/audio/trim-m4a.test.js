import { readM4aInfo } from '#audio/m4a-reader.js'
import { trimM4a } from '#audio/trim-m4a.js'

import { createAudioDirectory } from './support/audio-directory.js'
import { createPayloads } from './support/frames.js'

const FRAME_COUNT = 4200
const PAYLOADS = createPayloads(FRAME_COUNT)
const FORMAT = { sampleRateHz: 44100, channels: 1 }

let directory, inputPath
beforeEach(async () => {
  directory = createAudioDirectory()
  inputPath = await directory.writeM4a(PAYLOADS, FORMAT)
})
afterEach(() => directory.remove())

function trimRange (startFrameIndex, endFrameIndex, onProgress) {
  const { fileSystem, outputPath } = directory
  return trimM4a({ fileSystem, inputPath, outputPath, startFrameIndex, endFrameIndex, onProgress })
}

test.each([
  [0, 1], [63, 65], [64, 128], [100, 4150], [0, FRAME_COUNT], [FRAME_COUNT - 1, FRAME_COUNT]
])('copies frames %i to %i unchanged', async (startFrameIndex, endFrameIndex) => {
  await trimRange(startFrameIndex, endFrameIndex)

  expect(await directory.readPayloads(directory.outputPath)).toEqual(PAYLOADS.slice(startFrameIndex, endFrameIndex))
})

test('writes a file with the format of the original and the reported duration and size', async () => {
  const { durationMs, sizeBytes } = await trimRange(100, 541)

  const info = await readM4aInfo({ fileSystem: directory.fileSystem, path: directory.outputPath })
  expect(info).toEqual({ ...FORMAT, frameCount: 441, durationMs, sizeBytes })
})

test('leaves the original untouched', async () => {
  const originalData = await directory.readBytes(inputPath)

  await trimRange(100, 200)

  expect(await directory.readBytes(inputPath)).toBe(originalData)
})

test('reports progress through the selected range', async () => {
  const onProgress = jest.fn()

  await trimRange(100, 4196, onProgress)

  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1])
})

test('rejects with the error of onProgress', async () => {
  const error = new Error('cancelled')

  await expect(trimRange(0, FRAME_COUNT, () => Promise.reject(error))).rejects.toBe(error)
})

test.each([
  [-1, 10], [10, 10], [20, 10], [0, FRAME_COUNT + 1], [0.5, 10], [0, NaN]
])('rejects the range %d to %d', async (startFrameIndex, endFrameIndex) => {
  await expect(trimRange(startFrameIndex, endFrameIndex)).rejects.toThrow(RangeError)
})
