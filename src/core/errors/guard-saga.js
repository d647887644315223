import { call, put } from 'redux-saga/effects'

import { noticeRaised } from '#core/notices/slice.js'

import { errorOccurred } from './slice.js'

/**
 * Wraps a saga so that its exception goes to the error report and does not stop any other saga.
 * The user sees the notice of noticeKind; pass null for work that the user did not ask for and need not repeat.
 */
export function guardSaga (operation, saga, noticeKind = 'unexpectedError') {
  return function * runGuardedSaga (...parameters) {
    try {
      return yield call(saga, ...parameters)
    } catch (error) {
      yield put(errorOccurred(operation, error))
      if (noticeKind) yield put(noticeRaised({ kind: noticeKind }))
    }
  }
}
