import { call, delay, put, race, select, take } from 'redux-saga/effects'

import { guardSaga } from '#core/errors/guard-saga.js'
import { ROUTES } from '#core/navigation/routes.js'
import { pageClosed, pageOpened, selectCurrentPath } from '#core/navigation/slice.js'
import { waitUntil } from '#core/saga-effects.js'
import { selectSettings, settingsChanged } from '#core/settings/slice.js'

import { checkPin, createPinHash, isValidPin } from './pin-sagas.js'
import { pinStepChanged, setupPinSubmitted } from './pin-setup-slice.js'
import { pinCheckFinished } from './slice.js'

export const RESULT_DURATION_MS = 800

function * takeValidPin () {
  const { payload: pin } = yield take(action => setupPinSubmitted.match(action) && isValidPin(action.payload))
  return pin
}

function * requireCurrentPin () {
  yield put(pinStepChanged({ step: 'current' }))
  let isCorrect = false
  while (!isCorrect) isCorrect = yield call(checkPin, yield call(takeValidPin))
}

function * askForNewPin () {
  for (let hasMismatch = false; ; hasMismatch = true) {
    yield put(pinStepChanged({ step: 'new', hasMismatch }))
    const pin = yield call(takeValidPin)
    yield put(pinStepChanged({ step: 'confirm' }))
    if (pin === (yield call(takeValidPin))) return pin
  }
}

/** Returns the changes to the settings once the user has completed every step of mode. */
function * runSetupSteps (mode) {
  if ((yield select(selectSettings)).lockEnabled) yield call(requireCurrentPin)
  if (mode === 'disable') return { lockEnabled: false, pinHash: null, pinSalt: null, biometricEnabled: false }

  const pin = yield call(askForNewPin)
  yield put(pinStepChanged({ step: 'saving' }))
  const pinFields = yield call(createPinHash, pin)
  return mode === 'enable' ? { ...pinFields, lockEnabled: true, hideFromRecents: true } : pinFields
}

function * completeSetup (mode) {
  yield put(settingsChanged(yield call(runSetupSteps, mode)))
  yield put(pinStepChanged({ step: 'done' }))
  yield delay(RESULT_DURATION_MS)
}

export function * runPinSetup ({ payload: mode }) {
  yield put(pinCheckFinished({ isPinWrong: false }))
  yield put(pageOpened(ROUTES.pin))
  yield race([
    call(guardSaga('setUpPin', completeSetup), mode),
    call(waitUntil, state => selectCurrentPath(state) !== ROUTES.pin)
  ])
  yield put(pageClosed(ROUTES.pin))
}
