import { call, delay, getContext, put, select } from 'redux-saga/effects'
import { v4 as createUuid } from 'uuid'

import { saveSettings } from '#core/persistence/sagas.js'
import { waitUntil } from '#core/saga-effects.js'
import { selectSettings, settingsChanged } from '#core/settings/slice.js'

import { cooldownTicked, pinCheckFinished, pinCheckStarted } from './slice.js'

export const MIN_PIN_LENGTH = 4
export const MAX_PIN_LENGTH = 8
export const MAX_FAILED_PIN_COUNT = 5
export const COOLDOWN_MS = 30_000

const COOLDOWN_TICK_MS = 1000
const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`)

const selectLockoutUntil = state => selectSettings(state).lockoutUntil

export const selectRemainingAttemptCount = state => Math.max(0, MAX_FAILED_PIN_COUNT - selectSettings(state).failedPinCount)

export function isValidPin (pin) {
  return PIN_PATTERN.test(pin)
}

export function * createPinHash (pin) {
  const { pinHasher } = yield getContext('services')
  const pinSalt = createUuid()
  return { pinSalt, pinHash: yield call(pinHasher.derivePinHash, pin, pinSalt) }
}

export function * resetFailedAttempts () {
  yield put(settingsChanged({ failedPinCount: 0, lockoutUntil: null }))
}

function * countFailedAttempt () {
  const failedPinCount = (yield select(selectSettings)).failedPinCount + 1
  const lockoutUntil = failedPinCount >= MAX_FAILED_PIN_COUNT ? new Date(Date.now() + COOLDOWN_MS).toISOString() : null
  yield put(settingsChanged({ failedPinCount, lockoutUntil }))
  // The count is on disk before the result is shown, so closing the app gains no attempt.
  yield call(saveSettings)
}

/** Returns whether pin is the current PIN. During a cooldown it checks nothing and returns false. */
export function * checkPin (pin) {
  const { pinHasher } = yield getContext('services')
  const { pinHash, pinSalt, lockoutUntil } = yield select(selectSettings)
  if (lockoutUntil) return false

  let isPinWrong = false
  yield put(pinCheckStarted())
  try {
    isPinWrong = (yield call(pinHasher.derivePinHash, pin, pinSalt)) !== pinHash
    yield call(isPinWrong ? countFailedAttempt : resetFailedAttempts)
    return !isPinWrong
  } finally {
    yield put(pinCheckFinished({ isPinWrong }))
  }
}

/** The remaining time follows the clock, but drops with every tick, so a clock that moves backwards adds nothing. */
function * runCooldownTimer () {
  let maxRemainingMs = COOLDOWN_MS
  while (yield select(selectLockoutUntil)) {
    const clockRemainingMs = Date.parse(yield select(selectLockoutUntil)) - Date.now()
    const remainingMs = Math.min(clockRemainingMs, maxRemainingMs)
    if (remainingMs <= 0) return yield call(resetFailedAttempts)
    if (clockRemainingMs - remainingMs > COOLDOWN_TICK_MS) {
      yield put(settingsChanged({ lockoutUntil: new Date(Date.now() + remainingMs).toISOString() }))
    }
    yield put(cooldownTicked(Math.ceil(remainingMs / COOLDOWN_TICK_MS)))
    const tickMs = remainingMs % COOLDOWN_TICK_MS || COOLDOWN_TICK_MS
    yield delay(tickMs)
    maxRemainingMs = remainingMs - tickMs
  }
}

export function * watchCooldown () {
  while (true) {
    yield call(waitUntil, selectLockoutUntil)
    yield call(runCooldownTimer)
    yield put(cooldownTicked(0))
  }
}
