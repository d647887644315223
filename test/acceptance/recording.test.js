import { screen } from '@testing-library/react-native'

import { decodeWaveformPeaks } from '#audio/waveform.js'
import { advanceTime, renderApp } from '#test/support/render-app.jsx'

const DEFAULT_NAME_PATTERN = /^Recording \d{4}-\d\d-\d\d \d\d-\d\d$/

describe('with the microphone denied', () => {
  async function pressRecord () {
    const app = await renderApp({ serviceOptions: { permissions: { isMicrophoneGranted: false } } })
    await app.pressButton('Record')
    return app
  }

  test('2. Record shows an explanation with "Open settings"', async () => {
    const app = await pressRecord()

    expect(screen.getByText(/needs the microphone to record/)).toBeOnTheScreen()
    expect(app.getButton('Open settings')).toBeOnTheScreen()
  })

  test('2. Record creates no row', async () => {
    const app = await pressRecord()

    expect(app.readStoredRecordings()).toEqual([])
  })
})

test('3. recording 15 s, pausing 5 s and resuming 10 s lists one recording of 25 s with a waveform', async () => {
  const app = await renderApp()
  await app.pressButton('Record')
  await app.captureAudio(15_000)
  await app.pressButton('Pause')
  await app.captureAudio(5000)
  await advanceTime(5000)
  await app.pressButton('Resume')
  await app.captureAudio(10_000)
  await app.pressButton('Stop')
  await app.pressButton('Save')
  await app.pressButton('Back')

  const [recording, ...otherRecordings] = app.readStoredRecordings()
  expect(otherRecordings).toEqual([])
  expect(recording).toMatchObject({ name: expect.stringMatching(DEFAULT_NAME_PATTERN), status: 'saved' })
  expect(app.getRow(recording.name)).toHaveTextContent(/0:25/)
  expect(Math.max(...decodeWaveformPeaks(recording.waveformPeaks))).toBe(1)
})

describe('with the screen locked for 2 minutes and JavaScript timers stopped', () => {
  async function recordThroughScreenLock () {
    const app = await renderApp()
    await app.pressButton('Record')
    await app.captureAudio(10_500)
    await app.suspendFor(120_000)
    return app
  }

  test('4. the elapsed time is 2 minutes more', async () => {
    await recordThroughScreenLock()

    expect(screen.getByRole('timer')).toHaveTextContent(/^02:10/)
  })

  test('4. the notification offers Pause and Stop throughout', async () => {
    const app = await recordThroughScreenLock()

    expect(app.services.notificationService.getHistory()).toEqual([
      expect.objectContaining({ state: 'starting' }),
      expect.objectContaining({ actions: expect.arrayContaining(['pause', 'stop']) })
    ])
  })
})

describe('after a force-stop 3 minutes into a recording', () => {
  async function relaunchAfterKill () {
    const app = await renderApp()
    await app.pressButton('Record')
    await app.captureAudio(180_000)
    return app.relaunch()
  }

  test('5. the recovery dialog offers all 3 minutes', async () => {
    await relaunchAfterKill()

    expect(screen.getByText('An interrupted recording was recovered (03:00)')).toBeOnTheScreen()
  })

  test('5. Keep saves the recording with "(recovered)"', async () => {
    const app = await relaunchAfterKill()

    await app.pressButton('Keep')

    const [recording] = app.readStoredRecordings()
    expect(recording).toMatchObject({ name: expect.stringMatching(/ \(recovered\)$/), status: 'saved' })
    expect(app.getRow(recording.name)).toHaveTextContent(/3:00/)
  })
})
