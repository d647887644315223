// The timeout compares timestamps, because timers stop in the background.

import { call, fork, getContext, put, select, takeEvery, takeLeading } from 'redux-saga/effects'

import { appBackgrounded, appForegrounded, selectIsInForeground } from '#core/app/slice.js'
import { guardSaga } from '#core/errors/guard-saga.js'
import { ROUTES } from '#core/navigation/routes.js'
import { pageOpened, pagesReplaced } from '#core/navigation/slice.js'
import { selectIsRecordingActive } from '#core/recorder/slice.js'
import { takeEveryChange, waitUntil } from '#core/saga-effects.js'
import { selectBiometryType } from '#core/settings/device-slice.js'
import { refreshBiometryType } from '#core/settings/sagas.js'
import { selectSettings } from '#core/settings/slice.js'

import { checkPin, resetFailedAttempts, watchCooldown } from './pin-sagas.js'
import { runPinSetup } from './pin-setup-sagas.js'
import { pinSetupOpened } from './pin-setup-slice.js'
import {
  backgroundTimeChanged, biometricPromptRequested, lockEngaged, lockReleased, lockScreenShown, promptingChanged,
  selectIsLockDue, selectIsLocked, selectLock, unlockPinSubmitted
} from './slice.js'

const PROMPT_TEXTS = { promptMessage: 'Unlock Hushtape', cancelButtonText: 'Use PIN' }

const selectIsLockEnabled = state => selectSettings(state).lockEnabled

/** Also runs when an unlock or a new PIN completes, since the user may have left the app during the hash. */
function * recordBackgroundTime () {
  const isTimeoutRunning = (yield select(selectIsLockEnabled)) && !(yield select(selectIsInForeground))
  yield put(backgroundTimeChanged(isTimeoutRunning ? Date.now() : null))
}

function * engageLockIfDue () {
  if (!(yield select(selectIsLocked)) && (yield select(selectIsLockDue, Date.now()))) {
    yield put(lockEngaged())
    yield put(pageOpened(ROUTES.library))
  }
  yield put(backgroundTimeChanged(null))
}

function * releaseLock () {
  yield put((yield select(selectIsRecordingActive)) ? pagesReplaced(ROUTES.recording) : pageOpened(ROUTES.library))
  yield call(recordBackgroundTime)
  yield put(lockReleased())
}

function * unlockWithPin ({ payload: pin }) {
  if ((yield select(selectIsLocked)) && (yield call(checkPin, pin))) yield call(releaseLock)
}

function * unlockWithBiometrics (action) {
  const { biometrics } = yield getContext('services')
  const isRepeatedPrompt = lockScreenShown.match(action) && (yield select(selectLock)).hasPrompted
  if (isRepeatedPrompt || !(yield select(selectSettings)).biometricEnabled) return
  yield call(waitUntil, selectIsInForeground)
  yield call(refreshBiometryType)
  if (!(yield select(selectBiometryType)) || !(yield select(selectIsLocked))) return

  yield put(promptingChanged(true))
  try {
    if (!(yield call(biometrics.authenticateUser, PROMPT_TEXTS))) return
    yield call(resetFailedAttempts)
    yield call(releaseLock)
  } finally {
    yield put(promptingChanged(false))
  }
}

export function * watchLock () {
  yield fork(watchCooldown)
  yield takeEvery(appBackgrounded.type, recordBackgroundTime)
  yield takeEveryChange(selectIsLockEnabled, recordBackgroundTime)
  yield takeEvery(appForegrounded.type, engageLockIfDue)
  yield takeLeading(unlockPinSubmitted.type, guardSaga('checkPin', unlockWithPin))
  yield takeLeading([lockScreenShown.type, biometricPromptRequested.type], guardSaga('promptBiometrics', unlockWithBiometrics, null))
  yield takeLeading(pinSetupOpened.type, runPinSetup)
}
