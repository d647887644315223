import { call, getContext, put, race, select, take, takeEvery, takeLeading } from 'redux-saga/effects'
import { v4 as createUuid } from 'uuid'

import { guardSaga } from '#core/errors/guard-saga.js'
import { reportJobFailure, runFileJob } from '#core/jobs/sagas.js'
import { requireJoinedRecording } from '#core/join/sagas.js'
import { recordingsAdded } from '#core/library/slice.js'
import { getTrimPath } from '#core/navigation/routes.js'
import { pageOpened } from '#core/navigation/slice.js'
import { clampPosition } from '#core/player/position-math.js'
import { selectPlayerRecording } from '#core/player/selectors.js'
import { pauseRequested, playerOpened } from '#core/player/slice.js'
import { createRecordingRow } from '#storage/library-schema.js'
import { appendNameSuffix } from '#storage/recording-name.js'
import { trimRecordingFiles } from '#storage/trim-recording.js'

import { adjustEdge, moveEdgeToPlayhead, stepEdge } from './edge-sagas.js'
import {
  selectTrim, selectTrimRange, trimCancelRequested, trimEdgeAdjustRequested, trimEdgeAtPlayheadRequested,
  trimEdgeStepRequested, trimOpened, trimSaveRequested, trimSavingChanged, trimStarted
} from './slice.js'

function * openTrimPage () {
  const { id: recordingId, durationMs } = yield select(selectPlayerRecording)
  yield put(pauseRequested())
  yield put(trimStarted({ recordingId, durationMs }))
  yield put(pageOpened(getTrimPath(recordingId)))
}

function createTrimmedRow ({ recording, trimmedId, range, audioFields, offsetMs }) {
  const { name, sampleRateHz, channels, bitrateKbps, micSource } = recording
  const bookmarks = recording.bookmarks
    .filter(({ positionMs }) => positionMs >= range.startMs && positionMs <= range.endMs)
    .map(({ label, positionMs }) => (
      { id: createUuid(), label, positionMs: clampPosition(positionMs - offsetMs, 0, audioFields.durationMs) }
    ))
  return createRecordingRow({
    id: trimmedId,
    createdAt: new Date().toISOString(),
    name: appendNameSuffix(name, ' (trimmed)'),
    sampleRateHz,
    channels,
    bitrateKbps,
    micSource,
    bookmarks,
    ...audioFields
  })
}

function * saveTrim () {
  const { recordingId, range } = yield select(selectTrim)
  yield put(pauseRequested())
  yield put(trimSavingChanged(true))
  try {
    const [recording] = yield race([call(requireJoinedRecording, recordingId), take(trimCancelRequested.type)])
    if (!recording) return
    // From here Cancel stops the job and not this saga, so a trim that completes always gets its row.
    const trimmedId = createUuid()
    const job = { kind: 'trim', recordingIds: [recordingId] }
    const result = yield call(runFileJob, job, trimRecordingFiles, { recording, trimmedId, ...range })
    yield put(recordingsAdded([createTrimmedRow({ recording, trimmedId, range, ...result })]))
    if (yield select(selectTrimRange)) yield put(playerOpened(trimmedId))
  } catch (error) {
    yield call(reportJobFailure, { kind: 'trim', error })
  } finally {
    yield put(trimSavingChanged(false))
  }
}

function * cancelTrimJob () {
  const jobRunner = yield getContext('jobRunner')
  yield call(jobRunner.cancelJobs, job => job.kind === 'trim')
}

export function * watchTrim () {
  yield takeEvery(trimOpened.type, guardSaga('openTrim', openTrimPage))
  yield takeEvery(trimEdgeAdjustRequested.type, guardSaga('adjustTrim', adjustEdge))
  yield takeEvery(trimEdgeStepRequested.type, guardSaga('adjustTrim', stepEdge))
  yield takeEvery(trimEdgeAtPlayheadRequested.type, guardSaga('adjustTrim', moveEdgeToPlayhead))
  yield takeLeading(trimSaveRequested.type, guardSaga('trim', saveTrim))
  yield takeEvery(trimCancelRequested.type, guardSaga('cancelTrim', cancelTrimJob))
}
