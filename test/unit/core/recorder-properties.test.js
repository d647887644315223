import fc from 'fast-check'

import { convertFramesToMs } from '#audio/frame-time.js'
import { readM4aInfo } from '#audio/m4a-reader.js'
import { selectErrorEntries } from '#core/errors/slice.js'
import { isUnfinished } from '#core/library/selectors.js'
import {
  recordingBookmarkRequested, recordingDiscardRequested, recordingNameSubmitted, recordingPauseRequested,
  recordingResumeRequested, recordingStopRequested, recordRequested, selectRecorder
} from '#core/recorder/slice.js'
import { launchCore } from '#test/support/launch-core.js'
import { createTemporaryFileSystem, listFiles } from '#test/support/temporary-file-system.js'

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 50 }

const STEPS = {
  record: ({ store }) => store.dispatch(recordRequested()),
  pause: ({ store }) => store.dispatch(recordingPauseRequested()),
  resume: ({ store }) => store.dispatch(recordingResumeRequested()),
  stop: ({ store }) => store.dispatch(recordingStopRequested({ shouldAskForName: true })),
  discard: ({ store }) => store.dispatch(recordingDiscardRequested()),
  bookmark: ({ store }) => store.dispatch(recordingBookmarkRequested()),
  name: ({ store }) => store.dispatch(recordingNameSubmitted('Named')),
  capture: ({ services }) => services.recorder.captureAudio(700),
  notificationStop: ({ services }) => services.notificationService.pressAction('stop'),
  beginCall: ({ services }) => services.recorder.beginCall(),
  endCall: ({ services }) => services.recorder.endCall(),
  loseInput: ({ services }) => services.recorder.loseInput(),
  runOutOfSpace: ({ services }) => services.recorder.failRecording('noSpace'),
  rejectNextStart: ({ services }) => services.recorder.rejectNextStart('failed'),
  enterBackground: ({ services }) => services.appState.enterBackground(),
  enterForeground: ({ services }) => services.appState.enterForeground()
}

// Each step follows the one before it after a few microtasks, in the middle of its work, or after it has settled.
const stepArbitrary = fc.record({
  stepName: fc.oneof(fc.constantFrom(...Object.keys(STEPS)), fc.constantFrom('record', 'capture', 'resume')),
  microtaskCount: fc.option(fc.nat(60), { freq: 2 })
})

async function runSteps (steps) {
  const fileSystem = createTemporaryFileSystem()
  const app = await launchCore({ fileSystem })
  for (const { stepName, microtaskCount } of steps) {
    STEPS[stepName](app)
    if (microtaskCount === null) await jest.advanceTimersByTimeAsync(0)
    for (let index = 0; index < microtaskCount; index++) await Promise.resolve()
  }
  await app.runAndSettle(app.services.appState.enterForeground)
  return { ...app, fileSystem }
}

function checkProperty (assertState) {
  return fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async steps => {
    const app = await runSteps(steps)
    await assertState(app)
    app.killProcess()
  }), PROPERTY_OPTIONS)
}

describe('after any sequence of commands and events', () => {
  test('the store, the row, the notification and the recorder agree on the state', () => checkProperty(async app => {
    const { recorderState } = await app.services.recorder.getRecorderStatus()
    const activeStates = recorderState === 'idle' ? [] : [recorderState]

    expect(selectRecorder(app.store.getState()).phase).toBe(recorderState)
    expect(app.getRecordings().filter(isUnfinished).map(row => row.status)).toEqual(activeStates)
    expect(app.services.notificationService.getCurrentNotification()?.state).toBe(activeStates[0])
    expect(app.services.recorder.isMicrophoneOpen()).toBe(recorderState !== 'idle')
  }))

  test('Stop leaves only joined recordings of their listed duration', () => checkProperty(async app => {
    await app.dispatchAction(recordingStopRequested({ shouldAskForName: false }))

    const { fileSystem } = app
    const audioPaths = listFiles(fileSystem.dataDirectory).filter(path => /\.(m4a|aac)$/.test(path))
    expect(audioPaths).toEqual(app.getRecordings().map(row => row.filePath).sort())
    for (const { filePath, durationMs, sampleRateHz } of app.getRecordings()) {
      const { frameCount } = await readM4aInfo({ fileSystem, path: `${fileSystem.dataDirectory}/${filePath}` })
      expect(convertFramesToMs(frameCount, sampleRateHz)).toBe(durationMs)
    }
  }))

  test('the only errors are refusals of the recorder', () => checkProperty(app => {
    const entries = selectErrorEntries(app.store.getState())

    expect(entries.filter(({ errorCode }) => errorCode !== 'callActive' && errorCode !== 'failed')).toEqual([])
  }))
})
