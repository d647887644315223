import { SAMPLES_PER_FRAME } from '#audio/frame-time.js'
import { createAacEncoder } from '#dev/browser/aac-encoder.js'
import { openAudioInput } from '#dev/browser/audio-input.js'
import { DEFAULT_CAPABILITIES } from '#dev/fakes/recorder.js'
import { createRecorderError, createSegmentRecorder } from '#dev/fakes/segment-recorder.js'

const WORKLET_URL = new URL('./capture-worklet.js', import.meta.url)
const GENERATED_SIGNAL_NOTE = 'No microphone was found, so the preview records a generated tone.'

/** Records the browser's microphone to real AAC segments. A browser has one source, whatever `micSource` is. */
export function createBrowserRecorder ({ fileSystem, isInForeground, showNote }) {
  const releaseCallbacks = []
  let encoder = null

  async function startCapture (options) {
    const { sampleRateHz, channels, bitrateKbps, micSource } = options
    encoder = await createAacEncoder({ sampleRateHz, channels, bitrateKbps, onFrames: recorder.writeFrames })
    releaseCallbacks.push(encoder.close)
    const context = new AudioContext({ sampleRate: sampleRateHz })
    releaseCallbacks.push(() => context.close())
    await context.audioWorklet.addModule(WORKLET_URL)
    const audioInput = await openAudioInput(context, options)
    releaseCallbacks.push(audioInput.close)

    const captureNode = new AudioWorkletNode(context, 'capture', {
      channelCount: channels,
      channelCountMode: 'explicit',
      numberOfOutputs: 0,
      processorOptions: { channels, samplesPerFrame: SAMPLES_PER_FRAME }
    })
    captureNode.port.onmessage = ({ data }) => {
      if (recorder.isRecording()) encoder.encodeSamples(data).catch(() => recorder.failRecording('failed'))
    }
    releaseCallbacks.push(() => { captureNode.port.onmessage = null })
    audioInput.node.connect(captureNode)

    showNote(audioInput.isGenerated ? GENERATED_SIGNAL_NOTE : '')
    return { format: { sampleRateHz, channels, bitrateKbps, micSource }, inputName: audioInput.inputName }
  }

  const input = {
    async open (options) {
      try {
        return await startCapture(options)
      } catch (error) {
        await input.close()
        showNote(`The browser could not start recording: ${error.message}`)
        throw createRecorderError('microphoneUnavailable')
      }
    },
    async close () {
      while (releaseCallbacks.length > 0) await releaseCallbacks.pop()()
    }
  }
  const recorder = createSegmentRecorder({ fileSystem, input, isInForeground })

  // On a busy machine the encoder lags behind the microphone, and frames that arrive after a pause or stop are dropped.
  const runAfterBacklog = command => async () => {
    await encoder?.waitForBacklog()
    return command()
  }

  return {
    ...recorder,
    getCapabilities: async () => DEFAULT_CAPABILITIES,
    pauseRecording: runAfterBacklog(recorder.pauseRecording),
    resumeRecording: runAfterBacklog(recorder.resumeRecording),
    stopRecording: runAfterBacklog(recorder.stopRecording),
    beginCall: runAfterBacklog(recorder.beginCall),
    endCall: runAfterBacklog(recorder.endCall)
  }
}
