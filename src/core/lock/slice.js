import { createAction, createSlice } from '@reduxjs/toolkit'

export const LOCK_TIMEOUT_MS = 30_000

export const lockScreenShown = createAction('lock/lockScreenShown')
export const biometricPromptRequested = createAction('lock/biometricPromptRequested')
/** The payload is the PIN that was typed on the Lock screen. */
export const unlockPinSubmitted = createAction('lock/unlockPinSubmitted')

const slice = createSlice({
  name: 'lock',
  initialState: {
    isLocked: false,
    // When the app left the foreground with the lock enabled, or null.
    backgroundedAtMs: null,
    hasPrompted: false,
    isPrompting: false,
    // The Lock screen and the PIN page share these three, as they share the attempt limit.
    isCheckingPin: false,
    isPinWrong: false,
    cooldownSeconds: 0
  },
  reducers: {
    lockEngaged (state) {
      Object.assign(state, { isLocked: true, hasPrompted: false, isPinWrong: false })
    },
    lockReleased (state) {
      Object.assign(state, { isLocked: false, isPinWrong: false })
    },
    backgroundTimeChanged (state, { payload: backgroundedAtMs }) {
      state.backgroundedAtMs = backgroundedAtMs
    },
    promptingChanged (state, { payload: isPrompting }) {
      Object.assign(state, { isPrompting, hasPrompted: true })
    },
    pinCheckStarted (state) {
      Object.assign(state, { isCheckingPin: true, isPinWrong: false })
    },
    pinCheckFinished (state, { payload: { isPinWrong } }) {
      Object.assign(state, { isCheckingPin: false, isPinWrong })
    },
    cooldownTicked (state, { payload: cooldownSeconds }) {
      Object.assign(state, { cooldownSeconds, isPinWrong: state.isPinWrong && cooldownSeconds > 0 })
    }
  },
  selectors: {
    selectLock: state => state,
    selectIsLocked: state => state.isLocked,
    /** Whether the app is locked or will be on its return. A clock that moved backwards also locks it. */
    selectIsLockDue ({ isLocked, backgroundedAtMs }, nowMs) {
      if (isLocked || backgroundedAtMs === null) return isLocked
      return nowMs < backgroundedAtMs || nowMs - backgroundedAtMs >= LOCK_TIMEOUT_MS
    }
  }
})

export const lockReducer = slice.reducer
export const {
  lockEngaged, lockReleased, backgroundTimeChanged, promptingChanged, pinCheckStarted, pinCheckFinished, cooldownTicked
} = slice.actions
export const { selectLock, selectIsLocked, selectIsLockDue } = slice.selectors
