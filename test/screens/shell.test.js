import { screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { selectCurrentPath } from '#core/navigation/slice.js'
import { noticeRaised } from '#core/notices/slice.js'
import { createRecording, renderApp, runAndSettle } from '#test/support/render-app.jsx'

const PAGES = [
  ['Recording', app => app.pressButton('Record')],
  ['Player', app => app.openRecording('Alpha')],
  ['Settings', app => app.pressButton('Settings')]
]

const renderLibrary = options => renderApp({ recordings: [createRecording({ name: 'Alpha', durationMs: 2000 })], ...options })
const getCurrentPath = app => selectCurrentPath(app.store.getState())

function swipeFromEdge (translationX) {
  return runAndSettle(() => fireGestureHandler(getByGestureTestId('edge-swipe'), [
    { state: State.BEGAN }, { state: State.ACTIVE, translationX }, { state: State.END, translationX, velocityX: 0 }
  ]))
}

describe('navigation', () => {
  test.each(PAGES)('Android Back returns from the %s page', async (pageName, openPage) => {
    const app = await renderLibrary({ platform: 'android' })
    await openPage(app)

    await app.pressAndroidBack()

    expect(getCurrentPath(app)).toBe('/')
  })

  test('Android Back in the Library leaves the app', async () => {
    const app = await renderLibrary({ platform: 'android' })

    expect(await app.pressAndroidBack()).toBe(false)
  })

  test.each(PAGES)('the iOS edge swipe returns from the %s page', async (pageName, openPage) => {
    const app = await renderLibrary()
    await openPage(app)

    await swipeFromEdge(600)

    expect(getCurrentPath(app)).toBe('/')
  })

  test('a short edge swipe stays on the page', async () => {
    const app = await renderLibrary()
    await app.pressButton('Settings')

    await swipeFromEdge(40)

    expect(getCurrentPath(app)).toBe('/settings')
  })
})

describe('an exception while rendering', () => {
  async function throwDuringRecording () {
    jest.spyOn(console, 'error').mockImplementation(() => {})
    const app = await renderApp()
    await app.pressButton('Record')
    await app.captureAudio(1000)
    await runAndSettle(() => app.store.dispatch(noticeRaised({ kind: 'kindWithoutText' })))
    return app
  }

  test('does not stop the recording', async () => {
    const app = await throwDuringRecording()

    expect(screen.getByText(/^Your recording continues/)).toBeOnTheScreen()
    expect(app.services.recorder.isRecording()).toBe(true)
  })

  test('leaves a way to stop and save the recording', async () => {
    const app = await throwDuringRecording()

    await app.pressButton('Stop and save')

    expect(app.readStoredRecordings()).toEqual([expect.objectContaining({ status: 'saved' })])
  })
})

test('an exception in one saga does not keep the recording from being saved', async () => {
  const app = await renderApp()
  await app.pressButton('Record')
  await app.captureAudio(1000)
  app.services.recorder.pauseRecording = () => { throw new TypeError('pauseRecording is broken') }
  await app.pressButton('Pause')
  await app.pressButton('OK')

  await app.pressButton('Stop')

  expect(app.readStoredRecordings()).toEqual([expect.objectContaining({ status: 'saved' })])
})
