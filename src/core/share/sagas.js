import { call, cancel, delay, fork, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects'

import { selectIsInForeground } from '#core/app/slice.js'
import { formatErrorReport } from '#core/errors/error-report.js'
import { guardSaga } from '#core/errors/guard-saga.js'
import { selectErrorEntries } from '#core/errors/slice.js'
import { PROGRESS_DELAY_MS } from '#core/jobs/job-runner.js'
import { reportJobFailure, runFileJob } from '#core/jobs/sagas.js'
import { requireJoinedRecording } from '#core/join/sagas.js'
import { selectRecording } from '#core/library/selectors.js'
import { lockEngaged, selectIsLockDue } from '#core/lock/slice.js'
import { noticeRaised } from '#core/notices/slice.js'
import { isAudioMissing } from '#core/player/page-sagas.js'
import { waitUntil } from '#core/saga-effects.js'
import { createShareCopies, makeSpaceForCopies } from '#storage/share-copies.js'

import { errorReportShareRequested, shareCancelRequested, sharePreparingChanged, shareRequested } from './slice.js'

function * listRecordingsWithAudio (recordingIds) {
  const recordings = []
  for (const recordingId of recordingIds) {
    const recording = yield select(selectRecording, recordingId)
    if (recording && recording.status !== 'damaged' && !(yield call(isAudioMissing, recording))) recordings.push(recording)
  }
  return recordings
}

/** Returns the recordings that could be joined. Only a lack of space fails the whole share. */
function * joinRecordings (recordings) {
  const joinedRecordings = []
  for (const { id } of recordings) {
    try {
      joinedRecordings.push(yield call(requireJoinedRecording, id))
    } catch (error) {
      if (error.missingBytes > 0) throw error
    }
  }
  return joinedRecordings
}

function * createCopies (recordingIds) {
  const { fileSystem } = yield getContext('services')
  const recordingsWithAudio = yield call(listRecordingsWithAudio, recordingIds)
  if (recordingsWithAudio.length > 0) yield call(makeSpaceForCopies, fileSystem, recordingsWithAudio)
  const recordings = yield call(joinRecordings, recordingsWithAudio)

  // One damaged or missing recording must not keep the others from being exported.
  const skippedCount = recordingIds.length - recordings.length
  if (skippedCount > 0) yield put(noticeRaised({ kind: 'shareSkippedRecordings', recordingCount: skippedCount }))
  if (recordings.length === 0) return null

  const paths = yield call(runFileJob, { kind: 'share', recordingIds }, createShareCopies, { recordings })
  // The sheet must not open above the Lock screen when the user returns to the app.
  yield call(waitUntil, state => selectIsInForeground(state) && !selectIsLockDue(state, Date.now()))
  return paths
}

function * showProgressAfterDelay (recordingCount) {
  yield delay(PROGRESS_DELAY_MS)
  yield put(sharePreparingChanged(recordingCount))
}

/** Returns the paths of the copies, or nothing when the share was cancelled or failed. */
function * prepareShare (recordingIds) {
  const jobRunner = yield getContext('jobRunner')
  const progressTask = yield fork(showProgressAfterDelay, recordingIds.length)
  try {
    const [paths] = yield race([call(createCopies, recordingIds), take([shareCancelRequested.type, lockEngaged.type])])
    if (!paths) yield call(jobRunner.cancelJobs, job => job.kind === 'share')
    return paths
  } catch (error) {
    yield call(reportJobFailure, { kind: 'share', error, recordingCount: recordingIds.length })
  } finally {
    yield cancel(progressTask)
    yield put(sharePreparingChanged(0))
  }
}

function * watchShareRequests () {
  const { shareSheet } = yield getContext('services')
  while (true) {
    const { payload: recordingIds } = yield take(shareRequested.type)
    const paths = yield call(guardSaga('share', prepareShare), recordingIds)
    // Some receivers never report back, so the next share does not wait for this sheet.
    if (paths) yield fork(guardSaga('openShareSheet', shareSheet.shareAudioFiles, 'shareFailed'), paths)
  }
}

function * shareErrorReport () {
  const { deviceInfo, shareSheet } = yield getContext('services')
  yield call(shareSheet.shareText, formatErrorReport({ entries: yield select(selectErrorEntries), deviceInfo }))
}

export function * watchShare () {
  const { shareSheet } = yield getContext('services')
  yield takeEvery(lockEngaged.type, guardSaga('dismissShareSheet', shareSheet.dismissSheet, null))
  yield fork(watchShareRequests)
  yield takeEvery(errorReportShareRequested.type, guardSaga('openShareSheet', shareErrorReport, 'shareFailed'))
}
