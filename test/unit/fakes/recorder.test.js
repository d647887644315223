import { measureSegments } from '#audio/measure-segments.js'
import { createMemoryFileSystem } from '#dev/fakes/memory-file-system.js'
import { createFakeRecorder } from '#dev/fakes/recorder.js'

const HOUR_MS = 3_600_000

async function startFakeRecorder (recorderOptions) {
  const fileSystem = createMemoryFileSystem()
  const outputDirectory = fileSystem.dataDirectory
  const recorder = createFakeRecorder({ fileSystem, hasCaptureTimer: false, ...recorderOptions })
  const startOptions = { outputDirectory, sampleRateHz: 44100, channels: 2, bitrateKbps: 128, micSource: 'default' }
  await fileSystem.mkdir(outputDirectory)
  await recorder.startRecording(startOptions)
  const events = []
  recorder.subscribe(event => {
    if (event.type !== 'levelsMeasured') events.push(event)
  })
  const listFileNames = async () => (await fileSystem.readDir(outputDirectory)).map(({ name }) => name).sort()
  return { fileSystem, recorder, startOptions, events, listFileNames }
}

afterEach(() => jest.useRealTimers())

test('segments rotate at 60 s and the last one closes before the state changes', async () => {
  const { recorder, events } = await startFakeRecorder()

  await recorder.captureAudio(70_000)
  await recorder.stopRecording()

  expect(events).toMatchObject([
    { type: 'segmentClosed', durationMs: 59_977 },
    { type: 'segmentClosed', durationMs: 10_031 },
    { type: 'stateChanged', recorderState: 'idle', durationMs: 70_008 }
  ])
})

test('a stop while paused leaves no empty segment', async () => {
  const { recorder, listFileNames } = await startFakeRecorder()
  await recorder.captureAudio(1000)

  await recorder.pauseRecording()
  await recorder.captureAudio(1000)
  await recorder.stopRecording()

  expect(await listFileNames()).toEqual(['segment-00000.aac', 'segment-00000.peaks'])
})

test('a kill leaves the frames that the timer captured readable and emits nothing', async () => {
  jest.useFakeTimers()
  const { fileSystem, recorder, events } = await startFakeRecorder({ hasCaptureTimer: true })
  await jest.advanceTimersByTimeAsync(2000)

  recorder.kill()
  await jest.advanceTimersByTimeAsync(2000)

  const onSegmentRead = jest.fn()
  await measureSegments({ fileSystem, segmentPaths: [`${fileSystem.dataDirectory}/segment-00000.aac`], onSegmentRead })
  expect(onSegmentRead.mock.calls[0][0].frameCount).toBe(86)
  expect(events).toEqual([])
})

test('a call pauses and rejects a resume', async () => {
  const { recorder, events } = await startFakeRecorder()

  await recorder.beginCall()

  expect(events).toMatchObject([{ recorderState: 'paused', transitionReason: 'interrupted' }])
  await expect(recorder.resumeRecording()).rejects.toMatchObject({ code: 'callActive' })
})

test.each([
  { transitionReason: 'noSpace', availableBytes: 20_100_000 },
  { transitionReason: 'maxDurationReached', availableBytes: 1_000_000_000 }
])('the recorder stops by itself with $transitionReason', async ({ transitionReason, availableBytes }) => {
  const { fileSystem, recorder } = await startFakeRecorder({ isInForeground: () => false })
  fileSystem.setAvailableBytes(availableBytes)

  await recorder.captureAudio(13 * HOUR_MS)

  expect(await recorder.getRecorderStatus()).toMatchObject({ recorderState: 'idle', transitionReason })
})

test('five seconds of all-zero input are reported once', async () => {
  const { recorder, events } = await startFakeRecorder()
  recorder.setInputSilent(true)

  await recorder.captureAudio(5000)
  await recorder.captureAudio(5000)

  expect(events).toMatchObject([{ type: 'inputChanged', isSilent: true }])
})

test('a stop after a hung start releases the microphone', async () => {
  const { recorder, startOptions } = await startFakeRecorder()
  await recorder.stopRecording()
  recorder.hangNextStart()
  recorder.startRecording(startOptions)
  expect(recorder.isMicrophoneOpen()).toBe(true)

  await recorder.stopRecording()

  expect(recorder.isMicrophoneOpen()).toBe(false)
})
