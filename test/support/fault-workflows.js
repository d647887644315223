// The workflows that the fault tests interrupt. prepare(fileSystem) runs undisturbed; run(app) meets the fault.

import { deleteRequested, UNDO_TIMEOUT_MS } from '#core/deletion/slice.js'
import { recordingRenamed } from '#core/library/slice.js'
import {
  recordingDiscardRequested, recordingNameSubmitted, recordingPauseRequested, recordingResumeRequested,
  recordingStopRequested, recordRequested
} from '#core/recorder/slice.js'
import { recoveredRecordingKept } from '#core/recovery/slice.js'

import { launchCore } from './launch-core.js'

const getFirstId = app => app.getRecordings()[0]?.id

async function recordTwoSegments (app) {
  await app.dispatchAction(recordRequested())
  await app.captureAudio(1500)
  await app.dispatchAction(recordingPauseRequested())
  await app.dispatchAction(recordingResumeRequested())
  await app.captureAudio(1000)
}

async function recordAndSave (app) {
  await recordTwoSegments(app)
  await app.dispatchAction(recordingStopRequested({ shouldAskForName: true }))
  await app.dispatchAction(recordingNameSubmitted('Interview'))
}

function prepareWith (runSteps) {
  return async fileSystem => {
    const app = await launchCore({ fileSystem })
    await runSteps(app)
    app.killProcess()
  }
}

export const WORKFLOWS = [
  { name: 'the first launch, record, pause, stop and join', run: recordAndSave },
  {
    name: 'discard',
    async run (app) {
      await recordTwoSegments(app)
      await app.dispatchAction(recordingDiscardRequested())
    }
  },
  {
    name: 'rename',
    prepare: prepareWith(recordAndSave),
    run: app => app.dispatchAction(recordingRenamed({ recordingId: getFirstId(app), name: 'Lecture' }))
  },
  {
    name: 'delete',
    prepare: prepareWith(recordAndSave),
    run: app => app.dispatchAction(deleteRequested([getFirstId(app)]), UNDO_TIMEOUT_MS)
  },
  {
    name: 'recovery',
    prepare: prepareWith(recordTwoSegments),
    run: app => app.dispatchAction(recoveredRecordingKept(getFirstId(app)))
  }
]
