import { call, getContext, put } from 'redux-saga/effects'

import { errorOccurred } from '#core/errors/slice.js'
import { noticeRaised } from '#core/notices/slice.js'

import { JobCancelledError } from './job-runner.js'

/** Runs the storage function runTask({ fileSystem, onProgress, ...parameters }) as a job and returns its result. */
export function * runFileJob ({ kind, recordingIds }, runTask, parameters) {
  const { fileSystem } = yield getContext('services')
  const jobRunner = yield getContext('jobRunner')
  return yield call(jobRunner.runJob, {
    kind,
    recordingIds,
    runTask: onProgress => runTask({ fileSystem, onProgress, ...parameters })
  })
}

/** Tells the user why a job that they asked for failed, with the notice `<kind>NeedsSpace` or `<kind>Failed`. */
export function * reportJobFailure ({ kind, error, ...noticeFields }) {
  if (error instanceof JobCancelledError) return
  yield put(errorOccurred(kind, error))
  const notice = error.missingBytes > 0
    ? { kind: `${kind}NeedsSpace`, missingBytes: error.missingBytes, ...noticeFields }
    : { kind: `${kind}Failed` }
  yield put(noticeRaised(notice))
}
