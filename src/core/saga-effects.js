import { call, fork, select, take } from 'redux-saga/effects'

/** Returns the value of selector as soon as it differs from previousValue. */
export function * waitForChange (selector, previousValue) {
  while (true) {
    const value = yield select(selector)
    if (value !== previousValue) return value
    yield take('*')
  }
}

export function * waitUntil (selector) {
  while (!(yield select(selector))) yield take('*')
}

/** Forks worker(value) each time that the value of selector changes. */
export function takeEveryChange (selector, worker) {
  return fork(function * watchSelector () {
    let value = yield select(selector)
    while (true) {
      value = yield call(waitForChange, selector, value)
      yield fork(worker, value)
    }
  })
}
