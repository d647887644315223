// One load per launch and one per change of consent. A failure is not retried.

import { call, cancel, fork, getContext, put, select } from 'redux-saga/effects'

import { guardSaga } from '#core/errors/guard-saga.js'
import { selectIsLocked } from '#core/lock/slice.js'
import { waitForChange, waitUntil } from '#core/saga-effects.js'
import { selectSettings } from '#core/settings/slice.js'

import { adStatusChanged } from './slice.js'

const selectHasAdConsent = state => selectSettings(state).adConsent === 'granted'

function * loadAd (hasConsent) {
  const { adSlot } = yield getContext('services')
  yield put(adStatusChanged('loading'))
  if (yield call(adSlot.isConsentRequired)) {
    yield put(adStatusChanged('consentRequired'))
    if (!hasConsent) return
  }
  yield put(adStatusChanged(yield call(adSlot.load, { hasConsent })))
}

export function * watchAds () {
  yield call(waitUntil, state => !selectIsLocked(state))
  let hasConsent = yield select(selectHasAdConsent)
  while (true) {
    const loadTask = yield fork(guardSaga('loadAd', loadAd, null), hasConsent)
    hasConsent = yield call(waitForChange, selectHasAdConsent, hasConsent)
    yield cancel(loadTask)
  }
}
