import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { COOLDOWN_MS, MAX_FAILED_PIN_COUNT } from '#core/lock/pin-sagas.js'
import { LOCK_TIMEOUT_MS } from '#core/lock/slice.js'
import { TEST_LOCK_SETTINGS, TEST_PIN } from '#dev/test-pin.js'
import { enterDigits, submitPin, submitWrongPins } from '#test/support/lock-controls.js'
import { advanceTime, createRecording, renderApp, runAndSettle } from '#test/support/render-app.jsx'

const RECORDING_NAME = 'Secret interview'
const HOUR_MS = 3_600_000

function renderLockedApp ({ settings, recording, ...options } = {}) {
  const recordings = [createRecording({ name: RECORDING_NAME, durationMs: 5000, ...recording })]
  return renderApp({ recordings, settings: { ...TEST_LOCK_SETTINGS, ...settings }, ...options })
}

async function renderUnlockedApp (options) {
  const app = await renderLockedApp(options)
  await submitPin(TEST_PIN)
  return app
}

async function renderCooldown () {
  const app = await renderLockedApp({ settings: { failedPinCount: MAX_FAILED_PIN_COUNT - 1 } })
  await submitWrongPins(1)
  return app
}

// Hidden elements count too: what is not in the tree is out of reach of a screen reader as well.
function expectOnlyLockPage () {
  const queryOptions = { includeHiddenElements: true }
  expect(screen.queryByText(new RegExp(`${RECORDING_NAME}|recovered`), queryOptions)).toBeNull()
  expect(screen.queryByLabelText(new RegExp(RECORDING_NAME), queryOptions)).toBeNull()
  const controlNames = screen.getAllByRole('button', queryOptions).map(button => button.props.accessibilityLabel)
  expect(controlNames).toEqual([...'123456789', 'Delete digit', '0', 'Submit PIN'])
}

describe('keypad', () => {
  test('the PIN is not submitted when it reaches its length, which would reveal it', async () => {
    await renderLockedApp()

    await enterDigits(TEST_PIN)

    expect(screen.getByLabelText('4 digits entered').children).toHaveLength(4)
    expectOnlyLockPage()
  })

  test('"Delete digit" removes the last digit', async () => {
    const app = await renderLockedApp()
    await enterDigits(`${TEST_PIN}9`)

    await app.pressButton('Delete digit')
    await app.pressButton('Submit PIN')

    expect(app.getRow(RECORDING_NAME)).toBeOnTheScreen()
  })

  test('typed digits are cleared when the app leaves the foreground', async () => {
    const app = await renderLockedApp()
    await enterDigits(TEST_PIN)

    await app.suspendFor(1000)

    expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen()
  })
})

describe('attempt limit', () => {
  test('a wrong PIN is shown only after the count is on disk', async () => {
    const app = await renderLockedApp()
    let resumeCommit
    jest.spyOn(app.services.fileSystem, 'commitFile').mockImplementationOnce(async (...paths) => {
      await new Promise(resolve => { resumeCommit = resolve })
      await app.fileSystem.commitFile(...paths)
    })

    await submitWrongPins(1)
    expect(screen.queryByText('Wrong PIN')).toBeNull()

    await runAndSettle(resumeCommit)
    expect(app.readStoredSettings().failedPinCount).toBe(1)
    expect(screen.getByText('Wrong PIN')).toBeOnTheScreen()
  })

  test('the count survives a relaunch', async () => {
    const firstApp = await renderLockedApp()
    await submitWrongPins(2)
    await firstApp.relaunch()

    await submitWrongPins(1)

    expect(screen.getByText('2 attempts left')).toBeOnTheScreen()
  })

  test('the correct PIN resets the count', async () => {
    const app = await renderUnlockedApp({ settings: { failedPinCount: 3 } })

    expect(app.readStoredSettings().failedPinCount).toBe(0)
  })

  test('the cooldown counts down without announcing each second', async () => {
    await renderCooldown()
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear()

    await advanceTime(3000)

    expect(screen.getByText('Try again in 0:27')).toBeOnTheScreen()
    expect(announce).not.toHaveBeenCalled()
  })

  test('the cooldown continues after a relaunch', async () => {
    const firstApp = await renderCooldown()
    await advanceTime(10_000)

    const app = await firstApp.relaunch()

    expect(screen.getByText('Try again in 0:20')).toBeOnTheScreen()
    expect(app.getButton('1')).toBeDisabled()
  })

  test('a clock that moved backwards does not lengthen a running cooldown', async () => {
    const app = await renderCooldown()
    await advanceTime(10_000)

    jest.setSystemTime(Date.now() - HOUR_MS)
    await advanceTime(COOLDOWN_MS - 10_000)

    expect(app.getButton('1')).toBeEnabled()
  })

  test('a clock that moved backwards before a launch leaves at most one cooldown', async () => {
    const app = await renderLockedApp({
      settings: { failedPinCount: MAX_FAILED_PIN_COUNT, lockoutUntil: new Date(Date.now() + HOUR_MS).toISOString() }
    })

    await advanceTime(COOLDOWN_MS)

    expect(app.getButton('1')).toBeEnabled()
  })

  test('the correct PIN unlocks on a full disk', async () => {
    const app = await renderLockedApp()
    app.fileSystem.setAvailableBytes(0)
    await submitWrongPins(1)

    await submitPin(TEST_PIN)

    expect(screen.getByText(RECORDING_NAME, { includeHiddenElements: true })).toBeOnTheScreen()
  })
})

describe('lock activation', () => {
  test('a cold start shows only the Lock page', async () => {
    await renderLockedApp()

    expectOnlyLockPage()
  })

  test('just under 30 s in the background does not lock', async () => {
    const app = await renderUnlockedApp()

    await app.suspendFor(LOCK_TIMEOUT_MS - 1)

    expect(app.getRow(RECORDING_NAME)).toBeOnTheScreen()
  })

  test.each([
    ['30 s in the background without a timer', LOCK_TIMEOUT_MS],
    ['a clock that moved backwards in the background', -1000]
  ])('%s locks', async (_, clockOffsetMs) => {
    const app = await renderUnlockedApp()

    await app.suspendFor(clockOffsetMs)

    expectOnlyLockPage()
  })

  test('unlocking opens the Library, whatever page was open', async () => {
    const app = await renderUnlockedApp()
    await app.openRecording(RECORDING_NAME)
    await app.suspendFor(LOCK_TIMEOUT_MS)

    await submitPin(TEST_PIN)

    expect(app.getRow(RECORDING_NAME)).toBeOnTheScreen()
  })
})

describe('while locked', () => {
  test('Back leaves the app and reveals no page', async () => {
    const app = await renderUnlockedApp({ platform: 'android' })
    await app.openRecording(RECORDING_NAME)
    await app.suspendFor(LOCK_TIMEOUT_MS)

    expect(await app.pressAndroidBack()).toBe(false)
    expectOnlyLockPage()
  })

  test('a notification tap reveals no page', async () => {
    const app = await renderLockedApp()

    await runAndSettle(() => app.services.notificationService.pressAction('open'))

    expectOnlyLockPage()
  })

  test('a dialog that was open is gone', async () => {
    const app = await renderUnlockedApp()
    await app.openRecording(RECORDING_NAME)
    await app.pressButton('Rename')

    await app.suspendFor(LOCK_TIMEOUT_MS)

    expectOnlyLockPage()
  })

  test('the recovery dialog waits for the unlock', async () => {
    await renderLockedApp({ recording: { status: 'recording', filePath: null } })
    expectOnlyLockPage()

    await submitPin(TEST_PIN)

    expect(screen.getByText(/An interrupted recording was recovered/)).toBeOnTheScreen()
  })

  test('a new Android activity is still locked', async () => {
    const app = await renderLockedApp()

    await app.remount()

    expectOnlyLockPage()
  })
})

describe('during a recording', () => {
  async function renderLockedRecording () {
    const app = await renderUnlockedApp()
    await app.pressButton('Record')
    await app.suspendFor(LOCK_TIMEOUT_MS)
    return app
  }

  test('the lock does not interrupt the recorder', async () => {
    const app = await renderLockedRecording()

    expect(app.getButton('Unlock')).toBeOnTheScreen()
    expect(await app.services.recorder.getRecorderStatus()).toMatchObject({ recorderState: 'recording' })
  })

  test('Pause and Resume work', async () => {
    const app = await renderLockedRecording()

    await app.pressButton('Pause')
    expect(await app.services.recorder.getRecorderStatus()).toMatchObject({ recorderState: 'paused' })

    await app.pressButton('Resume')
    expect(await app.services.recorder.getRecorderStatus()).toMatchObject({ recorderState: 'recording' })
  })

  test('Bookmark works', async () => {
    const app = await renderLockedRecording()

    await app.pressButton('Bookmark')

    expect(app.readStoredRecordings().flatMap(({ bookmarks }) => bookmarks)).toHaveLength(1)
  })

  test('Discard and Back wait for the unlock', async () => {
    const app = await renderLockedRecording()
    expect(app.queryButton(/^(Discard|Back)$/)).toBeNull()

    await app.pressButton('Unlock')
    await submitPin(TEST_PIN)

    expect(app.getButton('Discard')).toBeOnTheScreen()
  })

  test('Stop saves the recording, and the name dialog waits for the unlock', async () => {
    const app = await renderLockedRecording()

    await app.pressButton('Stop')
    expect(app.readStoredRecordings().map(({ status }) => status)).toEqual(['saved', 'saved'])
    expectOnlyLockPage()

    await submitPin(TEST_PIN)
    expect(screen.getByDisplayValue(/^Recording \d{4}/)).toBeOnTheScreen()
  })

  test('the keypad navigates back to the recording', async () => {
    const app = await renderLockedRecording()
    await app.pressButton('Unlock')

    await app.pressButton('Back to recording')

    expect(app.getButton('Stop')).toBeOnTheScreen()
  })
})

describe('lock-screen media controls', () => {
  async function renderPlayback () {
    const app = await renderUnlockedApp()
    await app.openRecording(RECORDING_NAME)
    await app.pressButton('Play')
    return app
  }

  test('show no recording name', async () => {
    const app = await renderPlayback()

    expect(app.services.AudioPlayer.getProps().title).toBe('Recording')
  })

  test.each([
    ['resume before', LOCK_TIMEOUT_MS - 1, true],
    ['cannot resume after', LOCK_TIMEOUT_MS, false]
  ])('%s the lock timeout', async (_, backgroundDurationMs, isPlayingExpected) => {
    const app = await renderPlayback()
    const { AudioPlayer } = app.services
    await app.enterBackground()
    await runAndSettle(AudioPlayer.pressLockScreenPause)

    jest.setSystemTime(Date.now() + backgroundDurationMs)
    await runAndSettle(AudioPlayer.pressLockScreenPlay)

    expect(AudioPlayer.getProps()?.isPlaying ?? false).toBe(isPlayingExpected)
  })
})

describe('biometrics', () => {
  const renderWithBiometrics = biometrics => renderLockedApp({ settings: { biometricEnabled: true }, serviceOptions: { biometrics } })

  test('success opens the Library', async () => {
    const app = await renderWithBiometrics({ promptResult: true })

    expect(app.getRow(RECORDING_NAME)).toBeOnTheScreen()
  })

  test('no prompt opens while their switch is off', async () => {
    const app = await renderLockedApp()

    expect(app.services.biometrics.getPrompts()).toEqual([])
  })

  test('the prompt opens once per lock', async () => {
    const app = await renderWithBiometrics({ promptResult: false })

    await app.suspendFor(LOCK_TIMEOUT_MS)
    await app.remount()
    expect(app.services.biometrics.getPrompts()).toHaveLength(1)

    await submitPin(TEST_PIN)
    await app.suspendFor(LOCK_TIMEOUT_MS)
    expect(app.services.biometrics.getPrompts()).toHaveLength(2)
  })

  test.each([
    ['a cancelled or failed prompt', { promptResult: false }],
    ['removed biometrics', { biometryType: null }]
  ])('the keypad unlocks after %s', async (_, biometrics) => {
    const app = await renderWithBiometrics(biometrics)

    await submitPin(TEST_PIN)

    expect(app.getRow(RECORDING_NAME)).toBeOnTheScreen()
  })

  test('a button named after the sensor opens the prompt again', async () => {
    const app = await renderWithBiometrics({ biometryType: 'faceId', promptResult: false })
    app.services.biometrics.setPromptResult(true)

    await app.pressButton('Use Face ID')

    expect(app.getRow(RECORDING_NAME)).toBeOnTheScreen()
  })

  test('a prompt that keeps Android in the background for 30 s does not lock again', async () => {
    const app = await renderWithBiometrics()
    await app.enterBackground()
    jest.setSystemTime(Date.now() + LOCK_TIMEOUT_MS)

    await runAndSettle(() => app.services.biometrics.answerPrompt(true))
    await app.enterForeground()

    expect(app.getRow(RECORDING_NAME)).toBeOnTheScreen()
  })
})

describe('leaving the app', () => {
  test('during the PIN check still locks it after the timeout', async () => {
    const app = await renderLockedApp()
    const { appState, pinHasher } = app.services
    const { derivePinHash } = pinHasher
    pinHasher.derivePinHash = (pin, salt) => {
      appState.enterBackground()
      return derivePinHash(pin, salt)
    }
    await submitPin(TEST_PIN)

    await app.suspendFor(LOCK_TIMEOUT_MS)

    expectOnlyLockPage()
  })

  test('covers the pages until the return is handled', async () => {
    const app = await renderUnlockedApp({ settings: { hideFromRecents: true } })

    await app.enterBackground()

    expect(screen.getByTestId('background-cover')).toBeOnTheScreen()
  })

  test('with the share sheet open closes the sheet when the lock engages', async () => {
    const app = await renderUnlockedApp()
    await app.openRecording(RECORDING_NAME)
    await app.pressButton('Share')
    expect(app.services.shareSheet.isOpen()).toBe(true)

    await app.suspendFor(LOCK_TIMEOUT_MS)

    expect(app.services.shareSheet.isOpen()).toBe(false)
  })
})
