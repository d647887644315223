import { convertMsToFrames } from '#audio/frame-time.js'
import { createRecorderError, createSegmentRecorder } from '#dev/fakes/segment-recorder.js'
import { createSilentFrame } from '#dev/fakes/silent-frame.js'
import { createLevelGenerator } from '#dev/fakes/synthetic-levels.js'

const CAPTURE_INTERVAL_MS = 50
const MAX_BATCH_DURATION_MS = 30_000

export const DEFAULT_CAPABILITIES = {
  effects: { noiseSuppression: true, echoCancellation: true, autoGain: true },
  micSources: ['default', 'voice_recognition', 'camcorder', 'unprocessed'],
  channelCounts: [1, 2],
  hasCombinedVoiceProcessing: false
}

function selectFormat ({ sampleRateHz, channels, bitrateKbps, micSource }, { channelCounts, micSources }) {
  const availableChannels = channelCounts.includes(channels) ? channels : channelCounts[0]
  return {
    sampleRateHz,
    channels: availableChannels,
    bitrateKbps: bitrateKbps / channels * availableChannels,
    micSource: micSources.includes(micSource) ? micSource : 'default'
  }
}

/**
 * Records silent frames with synthetic levels. `isPadded` gives the frames the size of the real bitrate, and with
 * `hasCaptureTimer` false only `captureAudio` produces audio. The controls of segment-recorder.js apply too.
 */
export function createFakeRecorder ({ fileSystem, isInForeground = () => true, capabilities, isPadded = false, hasCaptureTimer = true }) {
  const deviceCapabilities = { ...DEFAULT_CAPABILITIES, ...capabilities }
  let capture = null
  let startCount = 0
  let lastStartOptions = null
  let nextStartOverride = null
  let isInputSilent = false
  let isDroppingEvents = false

  const input = {
    open (options) {
      input.close()
      const format = selectFormat(options, deviceCapabilities)
      capture = {
        sampleRateHz: format.sampleRateHz,
        frame: createSilentFrame({ ...format, isPadded }),
        readLevels: createLevelGenerator(`recording ${startCount}`),
        elapsedMs: 0,
        intervalId: hasCaptureTimer ? setInterval(() => captureAudio(CAPTURE_INTERVAL_MS), CAPTURE_INTERVAL_MS) : undefined
      }
      return { format, inputName: 'Built-in microphone' }
    },
    close () {
      clearInterval(capture?.intervalId)
      capture = null
    }
  }
  const recorder = createSegmentRecorder({ fileSystem, input, isInForeground })

  async function captureBatch (durationMs) {
    const startFrameIndex = convertMsToFrames(capture.elapsedMs, capture.sampleRateHz)
    capture.elapsedMs += durationMs
    const frameCount = convertMsToFrames(capture.elapsedMs, capture.sampleRateHz) - startFrameIndex
    const framePeaks = isInputSilent ? '\0'.repeat(frameCount) : capture.readLevels(frameCount)
    await recorder.writeFrames({ frames: new Array(frameCount).fill(capture.frame), framePeaks })
  }

  /** Records `durationMs` without advancing a timer, as native code does while JavaScript timers are stopped. */
  async function captureAudio (durationMs) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MAX_BATCH_DURATION_MS) {
      if (!capture || !recorder.isRecording()) return
      await captureBatch(Math.min(remainingMs, MAX_BATCH_DURATION_MS))
    }
  }

  function startRecording (options) {
    const start = nextStartOverride ?? recorder.startRecording
    nextStartOverride = null
    lastStartOptions = options
    startCount += 1
    return start(options)
  }

  return {
    ...recorder,
    startRecording,
    getCapabilities: async () => deviceCapabilities,
    subscribe: listener => recorder.subscribe(event => {
      if (!isDroppingEvents) listener(event)
    }),

    captureAudio,
    getStartCount: () => startCount,
    getLastStartOptions: () => lastStartOptions,
    isMicrophoneOpen: () => capture !== null,
    setInputSilent (isSilent) { isInputSilent = isSilent },
    setDroppingEvents (isDropping) { isDroppingEvents = isDropping },
    rejectNextStart (code) {
      nextStartOverride = () => Promise.reject(createRecorderError(code))
    },
    /** The next start holds the microphone and never settles. */
    hangNextStart () {
      nextStartOverride = options => new Promise(() => input.open(options))
    },
    /** Ends capture as a process kill does: the open segment stays as it is and no event follows. */
    kill () {
      isDroppingEvents = true
      input.close()
    }
  }
}
