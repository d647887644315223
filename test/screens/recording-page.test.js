import { screen } from '@testing-library/react-native'

import { START_TIMEOUT_MS } from '#core/recorder/start-sagas.js'
import { advanceTime, createRecording, renderApp, runAndSettle } from '#test/support/render-app.jsx'

async function startRecording (options) {
  const app = await renderApp(options)
  await app.pressButton('Record')
  await app.captureAudio(2500)
  return app
}

const getNotification = app => app.services.notificationService.getCurrentNotification()
const pressNotification = (app, type) => runAndSettle(() => app.services.notificationService.pressAction(type))
const getRecorderState = async app => (await app.services.recorder.getRecorderStatus()).recorderState

describe('starting', () => {
  test('one tap records with the high preset and shows its label', async () => {
    await startRecording()

    expect(screen.getByText('High · 44.1 kHz Stereo')).toBeOnTheScreen()
  })

  test('the notification permission is requested after the microphone permission', async () => {
    const app = await startRecording()

    expect(app.services.permissions.getRequests()).toEqual(['microphone', 'notifications'])
  })

  test('recording works with notifications denied', async () => {
    const app = await startRecording({ serviceOptions: { permissions: { areNotificationsGranted: false } } })

    expect(await getRecorderState(app)).toBe('recording')
  })

  test('"Open settings" opens the system settings', async () => {
    const app = await startRecording({ serviceOptions: { permissions: { isMicrophoneGranted: false } } })

    await app.pressButton('Open settings')

    expect(app.services.permissions.getOpenSettingsCount()).toBe(1)
  })

  test.each([
    ['less than 50 MB free', ({ fileSystem }) => fileSystem.setAvailableBytes(49_000_000), 'Not enough space to record'],
    ['a call', ({ recorder }) => recorder.beginCall(), 'Can’t record during a call'],
    ['a recorder that rejects', ({ recorder }) => recorder.rejectNextStart('microphoneUnavailable'), 'Recording didn’t start']
  ])('%s refuses with a message and leaves no row', async (description, arrange, expectedHeadline) => {
    const app = await startRecording({ beforeLaunch: ({ services }) => arrange(services) })

    expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen()
    expect(app.readStoredRecordings()).toEqual([])
  })

  test('a start that hangs releases the microphone after the timeout', async () => {
    const app = await renderApp({ beforeLaunch: ({ services }) => services.recorder.hangNextStart() })
    await app.pressButton('Record')

    await advanceTime(START_TIMEOUT_MS)

    expect(screen.getByText('Recording didn’t start')).toBeOnTheScreen()
    expect(app.services.recorder.isMicrophoneOpen()).toBe(false)
  })

  test('the foreground service runs before the recorder has started', async () => {
    const app = await renderApp({ beforeLaunch: ({ services }) => services.recorder.hangNextStart() })

    await app.pressButton('Record')

    expect(getNotification(app).state).toBe('starting')
  })

  test('neither the service nor the recorder starts from the background', async () => {
    const app = await renderApp()
    app.services.permissions.requestNotifications = async () => app.services.appState.enterBackground()

    await app.pressButton('Record')

    expect(getNotification(app)).toBeNull()
    expect(app.services.recorder.isMicrophoneOpen()).toBe(false)
  })

  test('a permission request that is never answered ends with a message', async () => {
    const app = await renderApp()
    app.services.permissions.requestMicrophone = () => new Promise(() => {})
    await app.pressButton('Record')
    await app.suspendFor(1000)

    await advanceTime(START_TIMEOUT_MS)

    expect(screen.getByText('Recording didn’t start')).toBeOnTheScreen()
  })

  test('the player is unmounted before the recorder starts', async () => {
    const app = await renderApp({ recordings: [createRecording({ name: 'Alpha', durationMs: 5000 })] })
    await app.openRecording('Alpha')
    await app.pressButton('Play')
    await app.pressButton('Back')
    const { AudioPlayer, recorder } = app.services
    const mountStates = []
    recorder.subscribe(({ type }) => type === 'stateChanged' && mountStates.push(AudioPlayer.isMounted()))

    await app.pressButton('Record')

    expect(mountStates).toEqual([false])
  })
})

describe('while recording', () => {
  test('the time left is that until the 12-hour limit', async () => {
    await startRecording()

    expect(screen.getByText('11 h 59 min left')).toBeOnTheScreen()
  })

  test('the time left is that until the disk is full, when that comes first', async () => {
    await startRecording({ beforeLaunch: ({ services }) => services.fileSystem.setAvailableBytes(78_000_000) })

    expect(screen.getByText('1 h left')).toBeOnTheScreen()
  })

  test('leaving the page keeps recording, and the bar in the Library navigates back to it', async () => {
    const app = await startRecording()
    await app.pressButton('Back')
    await app.captureAudio(2000)

    await app.pressButton('Return to recording')

    expect(screen.getByRole('timer')).toHaveTextContent(/^00:04/)
  })

  test('remounting the React tree changes nothing', async () => {
    const app = await startRecording()
    const expectedState = app.store.getState()

    await app.remount()

    expect(app.store.getState()).toBe(expectedState)
    expect(screen.getByRole('timer')).toHaveTextContent(/^00:02/)
  })

  test('a bookmark survives a kill', async () => {
    const app = await startRecording()
    await app.pressButton('Bookmark')

    const relaunchedApp = await app.relaunch()

    expect(relaunchedApp.readStoredRecordings()[0].bookmarks).toEqual([expect.objectContaining({ positionMs: 2508 })])
  })

  test('the library is saved once a minute in the background', async () => {
    const app = await startRecording()
    await app.enterBackground()
    const commitFile = jest.spyOn(app.services.fileSystem, 'commitFile')

    for (let index = 0; index < 10; index++) await app.captureAudio(30_000)

    expect(commitFile.mock.calls.filter(([, destinationPath]) => destinationPath.endsWith('/library.json'))).toHaveLength(5)
  })
})

describe('interruptions', () => {
  test.each([
    ['a call', recorder => recorder.beginCall(), /^Paused for a call/, /^Paused for a call/],
    ['a lost input', recorder => recorder.loseInput(), /microphone was lost/, /microphone lost/]
  ])('%s pauses, and the page and the notification say why', async (description, interrupt, pagePattern, titlePattern) => {
    const app = await startRecording()

    await runAndSettle(() => interrupt(app.services.recorder))

    expect(screen.getByText(pagePattern)).toBeOnTheScreen()
    expect(getNotification(app)).toMatchObject({ state: 'paused', title: expect.stringMatching(titlePattern) })
  })

  test('the end of a call does not resume', async () => {
    const app = await startRecording()
    await runAndSettle(app.services.recorder.beginCall)

    await runAndSettle(app.services.recorder.endCall)

    expect(await getRecorderState(app)).toBe('paused')
  })

  test('Resume during a call is refused with a message', async () => {
    const app = await startRecording()
    await runAndSettle(app.services.recorder.beginCall)

    await app.pressButton('Resume')

    expect(screen.getByText(/^Can’t resume during a call/)).toBeOnTheScreen()
  })

  test('five seconds of zero samples raise a warning on the page and in the notification', async () => {
    const app = await startRecording()
    app.services.recorder.setInputSilent(true)

    await app.captureAudio(5100)

    expect(screen.getByText(/^No sound from the microphone/)).toBeOnTheScreen()
    expect(getNotification(app).body).toBe('No sound from the microphone')
  })

  test.each([
    ['noSpace', 'Storage is almost full'], ['maxDurationReached', '12 hours reached'], ['failed', 'Recording stopped']
  ])('a stop for %s saves the recording with a warning', async (transitionReason, expectedTitle) => {
    const app = await startRecording()

    await runAndSettle(() => app.services.recorder.failRecording(transitionReason))

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
    expect(app.readStoredRecordings()).toEqual([expect.objectContaining({ status: 'saved', durationMs: 2508 })])
  })

  test('a stop by the recorder in the background is reported in a notification', async () => {
    const app = await startRecording()
    await app.enterBackground()

    await runAndSettle(() => app.services.recorder.failRecording('noSpace'))

    expect(app.services.notificationService.getMessages()).toEqual([expect.objectContaining({ title: 'Recording stopped and saved' })])
  })

  test('a stop whose events were lost is saved when the app enters the foreground', async () => {
    const app = await startRecording()
    await app.enterBackground()
    app.services.recorder.setDroppingEvents(true)
    await runAndSettle(() => app.services.recorder.failRecording('failed'))

    await app.enterForeground()

    expect(app.readStoredRecordings()).toEqual([expect.objectContaining({ status: 'saved', durationMs: 2508 })])
  })
})

describe('the notification', () => {
  test.each([[['pause'], 'paused'], [['pause', 'resume'], 'recording']])('actions %j leave the recorder %s', async (types, expectedState) => {
    const app = await startRecording()

    for (const type of types) await pressNotification(app, type)

    expect(await getRecorderState(app)).toBe(expectedState)
  })

  test('Stop saves under the default name and ends the service, with timers stopped', async () => {
    const app = await startRecording()
    await app.enterBackground()

    await runAndSettle(async () => {
      app.services.notificationService.pressAction('stop')
      await new Promise(resolve => process.nextTick(resolve))
      expect(getNotification(app)).toBeNull()
    })

    expect(app.readStoredRecordings()).toEqual([expect.objectContaining({ status: 'saved', name: expect.stringMatching(/^Recording /) })])
  })

  test('Bookmark marks the position of the recorder in the background', async () => {
    const app = await startRecording()
    await app.enterBackground()
    await app.captureAudio(10_000)

    await pressNotification(app, 'bookmark')

    expect(app.readStoredRecordings()[0].bookmarks[0].positionMs).toBeCloseTo(12_500, -2)
  })

  test('a tap opens the Recording page', async () => {
    const app = await startRecording()
    await app.pressButton('Back')

    await pressNotification(app, 'open')

    expect(app.getButton('Stop')).toBeOnTheScreen()
  })
})

describe('stopping', () => {
  test('the typed name is saved and the Player opens', async () => {
    const app = await startRecording()
    await app.pressButton('Stop')
    await app.typeText('Name', ' Lecture 3 ')

    await app.pressButton('Save')

    expect(screen.getByRole('heading', { name: 'Lecture 3' })).toBeOnTheScreen()
    expect(app.readStoredRecordings()[0].name).toBe('Lecture 3')
  })

  test('Android Back in the name dialog keeps the typed name', async () => {
    const app = await startRecording({ platform: 'android' })
    await app.pressButton('Stop')
    await app.typeText('Name', 'Lecture 3')

    await app.pressAndroidBack()

    expect(app.readStoredRecordings()[0].name).toBe('Lecture 3')
  })

  test('the name dialog does not wait for the join', async () => {
    const app = await startRecording()
    app.services.fileSystem.readFile = () => new Promise(() => {})

    await app.pressButton('Stop')

    expect(screen.getByLabelText('Name')).toBeOnTheScreen()
  })

  test('a read error during the join does not mark the recording as damaged', async () => {
    const app = await startRecording()
    app.services.fileSystem.readFile = () => Promise.reject(new Error('EIO'))

    await app.pressButton('Stop')

    expect(app.readStoredRecordings()).toEqual([expect.objectContaining({ status: 'saved', filePath: null })])
  })

  test('Stop before the first frame leaves no row', async () => {
    const app = await renderApp()
    await app.pressButton('Record')

    await app.pressButton('Stop')

    expect(screen.getByRole('heading', { name: 'Nothing recorded' })).toBeOnTheScreen()
    expect(app.readStoredRecordings()).toEqual([])
  })

  test('a confirmed Discard removes the files and the row', async () => {
    const app = await startRecording()
    await app.pressButton('Discard')

    await app.pressButton('Discard')

    expect(app.listAudioFiles()).toEqual([])
    expect(app.readStoredRecordings()).toEqual([])
  })

  test('a cancelled Discard keeps recording', async () => {
    const app = await startRecording()
    await app.pressButton('Discard')

    await app.pressButton('Cancel')

    expect(await getRecorderState(app)).toBe('recording')
  })
})
