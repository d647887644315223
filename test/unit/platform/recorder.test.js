import { createRecorder } from '#platform/recorder.js'
import { createFakeNativeEvents } from '#test/unit/platform/support/fake-native-event-emitter.js'

const FORMAT = { sampleRateHz: 44100, channels: 2, bitrateKbps: 128, micSource: 'default' }
const EFFECTS = { noiseSuppression: true, echoCancellation: false, autoGain: false }
const START_OPTIONS = { outputDirectory: '/data/1', ...FORMAT, ...EFFECTS }
const STATUS = { recorderState: 'paused', transitionReason: 'interrupted', durationMs: 1200, outputDirectory: '/data/1' }

function createTestRecorder (recorderModule = {}) {
  const { NativeEventEmitter, emitNativeEvent } = createFakeNativeEvents()
  return {
    recorder: createRecorder({ recorderModule, NativeEventEmitter }),
    emitEvent: (eventName, payload) => emitNativeEvent(recorderModule, eventName, payload)
  }
}

test('startRecording sends only the recorder options and resolves with the format in effect', async () => {
  const startRecording = jest.fn(async () => ({ ...FORMAT, channels: 1 }))
  const { recorder } = createTestRecorder({ startRecording })

  const format = await recorder.startRecording({ ...START_OPTIONS, pinHash: 'abc' })

  expect(startRecording.mock.calls).toEqual([[START_OPTIONS]])
  expect(format).toEqual({ ...FORMAT, channels: 1 })
})

test('a rejection keeps its code', async () => {
  const { recorder } = createTestRecorder({ startRecording: () => Promise.reject(Object.assign(new Error(), { code: 'callActive' })) })

  await expect(recorder.startRecording(START_OPTIONS)).rejects.toMatchObject({ code: 'callActive' })
})

test.each([
  ['getCapabilities', { effects: EFFECTS, micSources: ['default'], channelCounts: [1, 2], hasCombinedVoiceProcessing: false }],
  ['pauseRecording', STATUS],
  ['resumeRecording', STATUS],
  ['stopRecording', STATUS],
  ['getRecorderStatus', STATUS]
])('%s resolves with the native result', async (methodName, nativeResult) => {
  const { recorder } = createTestRecorder({ [methodName]: async () => nativeResult })

  expect(await recorder[methodName]()).toEqual(nativeResult)
})

test('an absent outputDirectory is null', async () => {
  const { recorder } = createTestRecorder({ getRecorderStatus: async () => ({ ...STATUS, outputDirectory: undefined }) })

  expect(await recorder.getRecorderStatus()).toEqual({ ...STATUS, outputDirectory: null })
})

test.each([
  ['segmentClosed', { path: '/data/1/segment-00000.aac', durationMs: 60_000 }],
  ['levelsMeasured', { durationMs: 46, peakLevels: [0, 200] }],
  ['inputChanged', { inputName: 'Headset', isSilent: false }],
  ['stateChanged', STATUS]
])('%s reaches the listener until it unsubscribes', (type, payload) => {
  const { recorder, emitEvent } = createTestRecorder()
  const listener = jest.fn()
  const unsubscribe = recorder.subscribe(listener)

  emitEvent(type, payload)
  unsubscribe()
  emitEvent(type, payload)

  expect(listener.mock.calls).toEqual([[{ type, ...payload }]])
})
