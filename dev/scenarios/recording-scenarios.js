import { jobProgressChanged } from '#core/jobs/slice.js'
import { recordingBookmarkRequested, selectRecorder } from '#core/recorder/slice.js'
import { SAMPLE_RECORDINGS } from '#dev/scenarios/sample-recordings.js'

const SAMPLE_DURATION_MS = 767_300
const BOOKMARK_AGE_MS = 2600

/** Presses Record after arrangeServices, for the states in which the recording does not start. */
function createStartScenario (arrangeServices) {
  return {
    beforeLaunch: ({ services }) => arrangeServices(services),
    afterLaunch: ({ pressButton }) => pressButton('Record')
  }
}

/** Records durationMs with one bookmark near the end, and then runs continueScenario. */
function createRecordingScenario (continueScenario, durationMs = SAMPLE_DURATION_MS) {
  return {
    recordings: SAMPLE_RECORDINGS,
    async afterLaunch (context) {
      const { store, services: { recorder }, pressButton, waitUntil } = context
      await pressButton('Record')
      await waitUntil(() => selectRecorder(store.getState()).phase === 'recording')
      await recorder.captureAudio(durationMs - 5 * BOOKMARK_AGE_MS)
      for (let index = 0; index < 20; index++) {
        if (index === 16) store.dispatch(recordingBookmarkRequested())
        await recorder.captureAudio(BOOKMARK_AGE_MS / 4)
      }
      await continueScenario?.(context)
    }
  }
}

export const scenarios = {
  'recording-starting': createStartScenario(({ recorder }) => recorder.hangNextStart()),
  'recording-microphone-denied': createStartScenario(({ permissions }) => permissions.setMicrophoneGranted(false)),
  'recording-no-space': createStartScenario(({ fileSystem }) => fileSystem.setAvailableBytes(30_000_000)),
  'recording-during-call': createStartScenario(({ recorder }) => recorder.beginCall()),
  'recording-start-failed': createStartScenario(({ recorder }) => recorder.rejectNextStart('failed')),
  'recording-active': createRecordingScenario(),
  'recording-long': createRecordingScenario(null, 3_725_000),
  'recording-paused': createRecordingScenario(({ pressButton }) => pressButton('Pause')),
  'recording-paused-for-call': createRecordingScenario(({ services }) => services.recorder.beginCall()),
  'recording-microphone-lost': createRecordingScenario(({ services }) => services.recorder.loseInput()),
  'recording-microphone-silent': createRecordingScenario(async ({ services: { recorder } }) => {
    recorder.setInputSilent(true)
    await recorder.captureAudio(5100)
  }),
  'recording-stopped-for-space': createRecordingScenario(({ services }) => services.fileSystem.setAvailableBytes(19_000_000)),
  'recording-stopped-at-12-hours': createRecordingScenario(({ services }) => services.recorder.failRecording('maxDurationReached')),
  'recording-discard-confirmation': createRecordingScenario(({ pressButton }) => pressButton('Discard')),
  'recording-name-dialog': createRecordingScenario(({ pressButton }) => pressButton('Stop')),
  'recording-saving': createRecordingScenario(async ({ store, services, pressButton }) => {
    services.fileSystem.readFile = () => new Promise(() => {})
    await pressButton('Stop')
    store.dispatch(jobProgressChanged({ kind: 'join', recordingId: selectRecorder(store.getState()).recordingId, fraction: 0.6 }))
  })
}
