import { screen } from '@testing-library/react-native'

import {
  adjustSlider, dragAndRelease, getSlider, getTimer, layOutWaveforms, listPaths, renderPlayer, startDrag, tapWaveform,
  WAVEFORM_WIDTH
} from '#test/support/player-controls.js'
import { advanceTime } from '#test/support/render-app.jsx'

const DETAIL_WIDTH_PER_SECOND = WAVEFORM_WIDTH / 10
const FRAME_INTERVAL_MS = 50
const STORM = { id: 'storm', positionMs: 45_000, label: 'The storm' }

const getCuePositionMs = app => app.services.AudioPlayer.getProps().cue.positionMs

async function renderWaveforms (recording) {
  const app = await renderPlayer({ recording })
  await layOutWaveforms()
  return app
}

async function renderPlayingWaveforms (recording) {
  const app = await renderWaveforms(recording)
  await app.pressButton('Play')
  return app
}

describe('full waveform', () => {
  test('a tap seeks to (x / width) × duration', async () => {
    const app = await renderPlayingWaveforms()

    await tapWaveform(WAVEFORM_WIDTH / 4)

    expect(getCuePositionMs(app)).toBe(30_000)
  })

  test('a drag shows the time under the finger, and seeks only on release', async () => {
    const app = await renderPlayingWaveforms()

    const releaseDrag = await startDrag('full-waveform-pan', { x: WAVEFORM_WIDTH / 2 + 1 })
    await advanceTime(300)
    expect(getTimer()).toHaveTextContent('01:00.4')
    expect(getCuePositionMs(app)).toBe(0)
    await releaseDrag()

    expect(getCuePositionMs(app)).toBe(60_400)
  })

  test.each([[-40, '00:00'], [WAVEFORM_WIDTH + 40, '02:00']])('a drag to x = %d stays within the recording', async (x, expectedTime) => {
    await renderWaveforms({ lastPositionMs: 30_000 })

    await dragAndRelease('full-waveform-pan', { x })

    expect(getTimer()).toHaveTextContent(expectedTime)
  })

  test('works alone without a peaks file', async () => {
    await renderWaveforms({ omitPeaks: true })

    await tapWaveform(WAVEFORM_WIDTH / 2)

    expect(screen.queryByRole('adjustable', { name: 'Fine position' })).toBeNull()
    expect(getTimer()).toHaveTextContent('01:00')
  })
})

describe('detail waveform', () => {
  // The preset's requestAnimationFrame fires every millisecond.
  beforeEach(() => {
    jest.spyOn(global, 'requestAnimationFrame').mockImplementation(callback => setTimeout(callback, FRAME_INTERVAL_MS))
  })

  test('a drag scrubs to the nearest 0.1 s', async () => {
    const app = await renderPlayingWaveforms({ lastPositionMs: 30_000 })

    await dragAndRelease('detail-waveform-pan', { translationX: -1.23 * DETAIL_WIDTH_PER_SECOND })

    expect(getCuePositionMs(app)).toBe(31_200)
  })

  test('a fling keeps moving, and seeks to its final position', async () => {
    const app = await renderPlayingWaveforms({ lastPositionMs: 30_000 })

    await dragAndRelease('detail-waveform-pan', { translationX: 0, velocityX: -20 * DETAIL_WIDTH_PER_SECOND })
    await advanceTime(2500)

    expect(getCuePositionMs(app)).toBe(38_000)
  })

  test('a touch that is stationary before its release starts no momentum', async () => {
    const app = await renderPlayingWaveforms({ lastPositionMs: 30_000 })
    const releaseDrag = await startDrag('detail-waveform-pan', { translationX: 0, velocityX: -20 * DETAIL_WIDTH_PER_SECOND })
    await advanceTime(300)

    await releaseDrag()

    expect(getCuePositionMs(app)).toBe(30_000)
  })

  test('a seek from another control ends the momentum', async () => {
    const app = await renderWaveforms({ lastPositionMs: 30_000, bookmarks: [STORM] })
    await dragAndRelease('detail-waveform-pan', { translationX: 0, velocityX: -20 * DETAIL_WIDTH_PER_SECOND })

    await app.pressButton(/^The storm/)
    await advanceTime(500)

    expect(getTimer()).toHaveTextContent('00:45')
  })

  test('the ruler covers only the time around the playhead', async () => {
    await renderWaveforms({ lastPositionMs: 62_000 })

    const rulerLabels = screen.getAllByText(/^\d\d:\d\d$/, { includeHiddenElements: true })
      .filter(label => getSlider('Fine position').findAll(node => node === label).length > 0)

    expect(rulerLabels.map(label => label.props.children)).toEqual(['00:56', '00:58', '01:00', '01:02', '01:04', '01:06', '01:08', '01:10'])
  })
})

describe('both waveforms', () => {
  test.each([
    ['Position', 'increment', '36 seconds of 2 minutes'],
    ['Fine position', 'decrement', '29 seconds of 2 minutes']
  ])('a screen reader adjusts %s with %s', async (name, actionName, expectedText) => {
    await renderPlayer({ recording: { lastPositionMs: 30_000 } })

    await adjustSlider(name, actionName)

    expect(getSlider(name)).toHaveAccessibilityValue({ text: expectedText })
  })

  test('progress ticks change no path', async () => {
    await renderPlayingWaveforms({ lastPositionMs: 30_000 })
    const initialPaths = listPaths(screen.root)

    await advanceTime(2000)

    expect(initialPaths.length).toBeGreaterThan(0)
    expect(listPaths(screen.root)).toEqual(initialPaths)
  })

  test('progress ticks render neither the page nor a bookmark row', async () => {
    const app = await renderPlayingWaveforms({ lastPositionMs: 30_000, bookmarks: [STORM] })
    // A render gives an element a new props object.
    const listProps = () => ['Rename', 'Pause', 'Options for The storm'].map(name => app.getButton(name).props)
    const initialProps = listProps()

    await advanceTime(1000)

    expect(listProps().map((props, index) => props === initialProps[index])).toEqual([true, true, true])
  })

  test.each(['Position', 'Fine position'])('%s shows a marker for a new bookmark', async name => {
    const app = await renderWaveforms({ lastPositionMs: 30_000 })
    const initialPathCount = listPaths(getSlider(name)).length

    await app.pressButton('Bookmark')

    expect(listPaths(getSlider(name))).toHaveLength(initialPathCount + 1)
  })
})

describe('bookmarks', () => {
  const getStoredBookmarks = app => app.readStoredRecordings()[0].bookmarks

  test('one tap during playback stores a bookmark at once', async () => {
    const app = await renderPlayer({ recording: { lastPositionMs: 30_000 } })
    await app.pressButton('Play')
    await advanceTime(500)

    await app.pressButton('Bookmark')

    expect(getStoredBookmarks(app)).toMatchObject([{ positionMs: 30_500, label: 'Bookmark 1' }])
  })

  test('a second tap at the same position adds nothing', async () => {
    const app = await renderPlayer()

    await app.pressButton('Bookmark')
    await app.pressButton('Bookmark')

    expect(getStoredBookmarks(app)).toHaveLength(1)
  })

  test('a tap in the list seeks', async () => {
    const app = await renderPlayer({ recording: { bookmarks: [STORM] } })

    await app.pressButton('0:45, The storm')

    expect(getTimer()).toHaveTextContent('00:45')
  })

  test.each([['Best quote?', 'Best quote?'], ['  ', 'The storm']])('renaming to "%s" stores "%s"', async (text, expectedLabel) => {
    const app = await renderPlayer({ recording: { bookmarks: [STORM] } })

    await app.pressButton('Options for The storm')
    await app.pressButton('Rename')
    await app.typeText('Bookmark name', text)
    await app.pressButton('Save')

    expect(getStoredBookmarks(app)).toEqual([{ ...STORM, label: expectedLabel }])
  })

  test('the menu deletes', async () => {
    const app = await renderPlayer({ recording: { bookmarks: [STORM] } })

    await app.pressButton('Options for The storm')
    await app.pressButton('Delete')

    expect(getStoredBookmarks(app)).toEqual([])
    expect(screen.getByText(/^No bookmarks yet/)).toBeOnTheScreen()
  })

  test('only the first rows of 200 are mounted', async () => {
    const bookmarks = Array.from({ length: 200 }, (_, index) => ({ id: `${index}`, positionMs: index * 500, label: `Mark ${index}` }))

    await renderPlayer({ recording: { bookmarks } })

    expect(screen.getByText('Bookmarks · 200')).toBeOnTheScreen()
    expect(screen.getAllByText(/^Mark \d+$/).length).toBeLessThan(20)
  })
})
