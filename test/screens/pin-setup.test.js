import { readFileSync } from 'node:fs'

import { screen } from '@testing-library/react-native'

import { MAX_FAILED_PIN_COUNT } from '#core/lock/pin-sagas.js'
import { RESULT_DURATION_MS } from '#core/lock/pin-setup-sagas.js'
import { LOCK_TIMEOUT_MS } from '#core/lock/slice.js'
import { TEST_LOCK_SETTINGS, TEST_PIN } from '#dev/test-pin.js'
import { enterDigits, submitPin, submitWrongPins, WRONG_PIN } from '#test/support/lock-controls.js'
import { advanceTime } from '#test/support/render-app.jsx'
import { getControl, pressControl, renderSettings } from '#test/support/settings-controls.js'

const LONG_PIN = '73915028'

async function submitNewPin (pin) {
  await submitPin(pin)
  await submitPin(pin)
  await advanceTime(RESULT_DURATION_MS)
}

async function openPinSetup () {
  const app = await renderSettings()
  await pressControl('switch', 'App lock')
  return app
}

describe('setting a PIN', () => {
  test('the page explains that a forgotten PIN cannot be reset', async () => {
    await openPinSetup()

    expect(screen.getByText(/A forgotten PIN can’t be reset/)).toBeOnTheScreen()
  })

  test('fewer than 4 digits cannot be submitted', async () => {
    const app = await openPinSetup()

    await enterDigits('123')

    expect(app.getButton('Submit PIN')).toBeDisabled()
  })

  test('a ninth digit is ignored', async () => {
    await openPinSetup()

    await enterDigits('123456789')

    expect(screen.getByLabelText('8 digits entered')).toBeOnTheScreen()
  })

  test('a mismatch starts again and leaves the lock off', async () => {
    const app = await openPinSetup()

    await submitPin(TEST_PIN)
    await submitPin(WRONG_PIN)

    expect(screen.getByText('That didn’t match')).toBeOnTheScreen()
    expect(app.store.getState().settings.lockEnabled).toBe(false)
  })

  test('going back before the confirmation leaves the lock off', async () => {
    const app = await openPinSetup()
    await submitPin(TEST_PIN)

    await app.pressButton('Back')

    expect(getControl('switch', 'App lock')).not.toBeChecked()
  })

  test('a failed hash leaves the lock off and is reported', async () => {
    const app = await openPinSetup()
    jest.spyOn(app.services.pinHasher, 'derivePinHash').mockRejectedValue(new Error('Hashing failed'))

    await submitNewPin(TEST_PIN)

    expect(app.store.getState().errors.entries).toMatchObject([{ operation: 'setUpPin' }])
    await app.pressButton('OK')
    expect(getControl('switch', 'App lock')).not.toBeChecked()
  })

  test('no stored file and no state contains an 8-digit PIN', async () => {
    const app = await openPinSetup()

    await submitNewPin(LONG_PIN)

    const contents = app.listDataFiles().map(path => readFileSync(`${app.fileSystem.dataDirectory}/${path}`, 'latin1'))
    expect(app.readStoredSettings()).toMatchObject({ lockEnabled: true, pinHash: expect.any(String), pinSalt: expect.any(String) })
    expect([...contents, JSON.stringify(app.store.getState())].join()).not.toContain(LONG_PIN)
  })

  test('enabling the lock hides the app from recents, which the user can undo', async () => {
    const app = await openPinSetup()
    await submitNewPin(TEST_PIN)
    expect(app.services.recentsPreview.isHidden()).toBe(true)

    await pressControl('switch', 'Hide from recent apps')

    expect(app.services.recentsPreview.isHidden()).toBe(false)
  })
})

describe('with the lock enabled', () => {
  const options = { settings: TEST_LOCK_SETTINGS }

  test('a changed PIN replaces the old one', async () => {
    const firstApp = await renderSettings(options)
    await firstApp.pressButton('Change PIN')
    await submitPin(TEST_PIN)
    await submitNewPin(LONG_PIN)
    const app = await firstApp.relaunch()

    await submitPin(TEST_PIN)
    expect(screen.getByText('Wrong PIN')).toBeOnTheScreen()

    await submitPin(LONG_PIN)
    expect(app.getButton('Record')).toBeOnTheScreen()
  })

  test('a change that the lock interrupts needs the current PIN again', async () => {
    const app = await renderSettings(options)
    await app.pressButton('Change PIN')
    await submitPin(TEST_PIN)
    await app.suspendFor(LOCK_TIMEOUT_MS)
    await submitPin(TEST_PIN)
    await app.pressButton('Settings')

    await app.pressButton('Change PIN')

    expect(screen.getByText('Current PIN')).toBeOnTheScreen()
  })

  test('turning the lock off with the current PIN erases the hash', async () => {
    const app = await renderSettings(options)
    await pressControl('switch', 'App lock')

    await submitPin(TEST_PIN)

    expect(screen.getByText('App lock is off')).toBeOnTheScreen()
    expect(app.readStoredSettings()).toMatchObject({ lockEnabled: false, pinHash: null, pinSalt: null })
  })

  test.each([
    ['changing the PIN', 'button', 'Change PIN'],
    ['turning the lock off', 'switch', 'App lock']
  ])('%s needs the current PIN, under the attempt limit', async (_, role, label) => {
    const app = await renderSettings(options)
    await pressControl(role, label)

    await submitWrongPins(MAX_FAILED_PIN_COUNT)

    expect(screen.getByText('Try again in 0:30')).toBeOnTheScreen()
    expect(app.readStoredSettings()).toMatchObject({ ...TEST_LOCK_SETTINGS, failedPinCount: MAX_FAILED_PIN_COUNT })
  })

  test.each([
    ['fingerprint', 'Unlock with fingerprint'],
    ['touchId', 'Unlock with Touch ID'],
    ['faceId', 'Unlock with Face ID']
  ])('the biometric switch for %s reads "%s" and persists', async (biometryType, label) => {
    const app = await renderSettings({ ...options, serviceOptions: { biometrics: { biometryType } } })

    await pressControl('switch', label)

    expect(app.readStoredSettings().biometricEnabled).toBe(true)
  })

  test('the biometric switch is disabled on a device without biometrics', async () => {
    await renderSettings({ ...options, serviceOptions: { biometrics: { biometryType: null } } })

    expect(getControl('switch', 'Unlock with biometrics, Not available on this device')).toBeDisabled()
  })
})
