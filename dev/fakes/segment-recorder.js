// The native recorder's state machine in JavaScript, shared by the fake recorder and the browser recorder.
// Commands and frames go through one queue, so they take effect in call order.
import { convertFramesToMs, convertMsToFrames, SAMPLES_PER_FRAME } from '#audio/frame-time.js'
import { createListenerSet } from '#platform/listener-set.js'
import { createSegmentWriter } from '#dev/fakes/segment-writer.js'
import { createSerialQueue } from '#storage/serial-queue.js'

const MIN_AVAILABLE_BYTES = 20_000_000
const MAX_DURATION_SECONDS = 12 * 60 * 60
const SILENCE_DURATION_MS = 5000

export function createRecorderError (code) {
  return Object.assign(new Error(`The recorder rejected the command with code ${code}`), { code })
}

/**
 * `input.open(options)` acquires the audio source and resolves with `{ format, inputName }`; `input.close()` releases
 * it and is harmless when nothing is open. The source delivers its frames to `writeFrames`.
 */
export function createSegmentRecorder ({ fileSystem, input, isInForeground }) {
  const { subscribe, emitEvent } = createListenerSet()
  let status = { recorderState: 'idle', transitionReason: 'userRequested', durationMs: 0, outputDirectory: null }
  let session = null
  let isCallActive = false
  const enqueueTask = createSerialQueue()
  const serializeCalls = operation => (...parameters) => enqueueTask(() => operation(...parameters))

  function getStatus () {
    return { ...status, durationMs: session ? convertFramesToMs(session.writer.getFrameCount(), session.sampleRateHz) : 0 }
  }

  function changeState (recorderState, transitionReason) {
    status = { ...status, recorderState, transitionReason }
    session.writer.closeSegment()
    emitEvent({ type: 'stateChanged', ...getStatus() })
  }

  async function startRecording (options) {
    if (status.recorderState !== 'idle') throw createRecorderError('alreadyRecording')
    if (isCallActive) throw createRecorderError('callActive')
    if (await fileSystem.getAvailableBytes() < MIN_AVAILABLE_BYTES) throw createRecorderError('noSpace')
    const { outputDirectory } = options
    if (!await fileSystem.exists(outputDirectory)) throw createRecorderError('failed')

    const { format, inputName } = await input.open(options)
    const { sampleRateHz } = format
    const onSegmentClosed = segment => emitEvent({ type: 'segmentClosed', ...segment })
    const writer = createSegmentWriter({ fileSystem, outputDirectory, sampleRateHz, onSegmentClosed })
    session = { writer, sampleRateHz, inputName, silentFrameCount: 0, isSilent: false }
    status = { ...status, outputDirectory }
    changeState('recording', 'userRequested')
    emitEvent({ type: 'inputChanged', inputName, isSilent: false })
    return format
  }

  function pauseWithReason (transitionReason) {
    if (status.recorderState === 'recording') changeState('paused', transitionReason)
    return getStatus()
  }

  function resumeRecording () {
    if (status.recorderState !== 'paused') return getStatus()
    if (isCallActive) throw createRecorderError('callActive')
    changeState('recording', 'userRequested')
    return getStatus()
  }

  async function stopWithReason (transitionReason) {
    await input.close()
    if (status.recorderState !== 'idle') changeState('idle', transitionReason)
    return getStatus()
  }

  function reportLevels (framePeaks) {
    const peakLevels = framePeaks.split('').map(character => character.charCodeAt(0))
    if (isInForeground()) emitEvent({ type: 'levelsMeasured', durationMs: getStatus().durationMs, peakLevels })

    const lastAudibleIndex = peakLevels.findLastIndex(level => level > 0)
    if (lastAudibleIndex >= 0) session.silentFrameCount = 0
    session.silentFrameCount += peakLevels.length - 1 - lastAudibleIndex
    const isSilent = session.silentFrameCount >= convertMsToFrames(SILENCE_DURATION_MS, session.sampleRateHz)
    if (isSilent === session.isSilent) return
    session.isSilent = isSilent
    emitEvent({ type: 'inputChanged', inputName: session.inputName, isSilent })
  }

  async function writeFrames ({ frames, framePeaks }) {
    if (status.recorderState !== 'recording') return
    const maxFrameCount = Math.ceil(MAX_DURATION_SECONDS * session.sampleRateHz / SAMPLES_PER_FRAME)
    const remainingFrameCount = maxFrameCount - session.writer.getFrameCount()
    try {
      await session.writer.appendFrames({ frames: frames.slice(0, remainingFrameCount), framePeaks })
      reportLevels(framePeaks.slice(0, remainingFrameCount))
      if (frames.length >= remainingFrameCount) return stopWithReason('maxDurationReached')
      if (await fileSystem.getAvailableBytes() < MIN_AVAILABLE_BYTES) return stopWithReason('noSpace')
    } catch (error) {
      return stopWithReason(error.code === 'ENOSPC' ? 'noSpace' : 'failed')
    }
  }

  return {
    subscribe,
    startRecording: serializeCalls(startRecording),
    pauseRecording: serializeCalls(() => pauseWithReason('userRequested')),
    resumeRecording: serializeCalls(resumeRecording),
    stopRecording: serializeCalls(() => stopWithReason('userRequested')),
    getRecorderStatus: serializeCalls(getStatus),

    writeFrames: serializeCalls(writeFrames),
    isRecording: () => status.recorderState === 'recording',
    beginCall: serializeCalls(() => {
      isCallActive = true
      pauseWithReason('interrupted')
    }),
    endCall: serializeCalls(() => { isCallActive = false }),
    loseInput: serializeCalls(() => pauseWithReason('inputLost')),
    /** Stops as native code does by itself; the reason is `noSpace`, `maxDurationReached` or `failed`. */
    failRecording: serializeCalls(stopWithReason)
  }
}
