import { MAX_FAILED_PIN_COUNT } from '#core/lock/pin-sagas.js'
import { lockEngaged } from '#core/lock/slice.js'
import { enterDigits, submitPin } from '#dev/scenarios/pin-steps.js'
import { TEST_LOCK_SETTINGS, TEST_PIN } from '#dev/test-pin.js'

const BIOMETRIC_SETTINGS = { ...TEST_LOCK_SETTINGS, biometricEnabled: true }

async function lockDuringRecording ({ store, services, pressButton, findControl }) {
  await submitPin(TEST_PIN)
  await pressButton('Record')
  await findControl('Pause')
  await services.recorder.captureAudio(45_000)
  store.dispatch(lockEngaged())
}

export const scenarios = {
  'lock-biometric-prompt': {
    settings: BIOMETRIC_SETTINGS,
    serviceOptions: { biometrics: { biometryType: 'faceId' } },
    afterLaunch: ({ waitForText }) => waitForText('Waiting for Face ID')
  },
  'lock-keypad': {
    settings: BIOMETRIC_SETTINGS,
    serviceOptions: { biometrics: { promptResult: false } },
    afterLaunch: () => enterDigits('246')
  },
  'lock-wrong-pin': {
    settings: TEST_LOCK_SETTINGS,
    async afterLaunch ({ waitForText }) {
      await submitPin('1111')
      await waitForText('Wrong PIN')
    }
  },
  'lock-cooldown': {
    settings: { ...TEST_LOCK_SETTINGS, failedPinCount: MAX_FAILED_PIN_COUNT - 1 },
    async afterLaunch ({ waitForText }) {
      await submitPin('1111')
      await waitForText('Try again in')
    }
  },
  'lock-recording': {
    settings: TEST_LOCK_SETTINGS,
    afterLaunch: lockDuringRecording
  },
  'lock-recording-keypad': {
    settings: BIOMETRIC_SETTINGS,
    serviceOptions: { biometrics: { promptResult: false } },
    async afterLaunch (context) {
      await lockDuringRecording(context)
      await context.pressButton('Unlock')
      await enterDigits(TEST_PIN)
    }
  }
}
