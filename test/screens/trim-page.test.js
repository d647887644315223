import { fireEvent, screen } from '@testing-library/react-native'

import { convertMsToFrames } from '#audio/frame-time.js'
import { PROGRESS_DELAY_MS } from '#core/jobs/job-runner.js'
import {
  adjustSlider, dragAndRelease, getSlider, getTimer, layOutElement, renderPlayer, WAVEFORM_WIDTH
} from '#test/support/player-controls.js'
import { advanceTime, runAndSettle } from '#test/support/render-app.jsx'
import { PANEL_PADDING } from '#views/pages/player/playback-panel.jsx'

const DURATION_MS = 30_000
const WIDTH_PER_SECOND = WAVEFORM_WIDTH / 30
const SAVE_LABEL = 'Save as new recording'

async function renderTrim (recording) {
  const app = await renderPlayer({ recording: { id: 'original', durationMs: DURATION_MS, ...recording } })
  await app.pressButton('Trim')
  await layOutElement(screen.getByTestId('trim-handles'), WAVEFORM_WIDTH + 2 * PANEL_PADDING)
  return app
}

const dragHandle = (edge, seconds) => dragAndRelease(`trim-${edge}-pan`, { translationX: seconds * WIDTH_PER_SECOND })

/** Keeps 0:10 to 0:12. */
async function renderTrimmedRange (recording) {
  const app = await renderTrim(recording)
  await dragHandle('endMs', -18)
  await dragHandle('startMs', 10)
  return app
}

const readDataFile = (app, path) => app.fileSystem.readFile(`${app.fileSystem.dataDirectory}/${path}`, 'base64').then(atob)

describe('handles', () => {
  test('the playhead follows a dragged handle', async () => {
    await renderTrim()

    await dragHandle('startMs', 7.52)

    expect(getSlider('Start')).toHaveAccessibilityValue({ now: 7 })
    expect(getTimer()).toHaveTextContent('00:07.5')
  })

  test('a handle cannot pass the other one', async () => {
    await renderTrimmedRange()

    await dragHandle('startMs', 15)

    expect(getTimer()).toHaveTextContent('00:11.5')
  })

  test.each([
    ['Start 0.1 seconds later', '00:10.1'],
    ['End 0.1 seconds earlier', '00:11.9']
  ])('%s moves the edge to %s', async (buttonName, expectedTime) => {
    const app = await renderTrimmedRange()

    await app.pressButton(buttonName)

    expect(screen.getByText(expectedTime)).toBeOnTheScreen()
  })

  test('holding a step button repeats with growing steps until it is released', async () => {
    const app = await renderTrim()

    await runAndSettle(() => fireEvent(app.getButton('Start 0.1 seconds later'), 'longPress'))
    await advanceTime(1600)
    await runAndSettle(() => fireEvent(app.getButton('Start 0.1 seconds later'), 'pressOut'))
    await advanceTime(500)

    expect(getTimer()).toHaveTextContent('00:06.5')
  })

  test('the range can be chosen with buttons alone', async () => {
    const app = await renderTrim()

    await app.pressButton('Forward 10 seconds')
    await app.pressButton('Start here')
    await app.pressButton('Forward 10 seconds')
    await app.pressButton('End here')

    expect(screen.getByText('Keep 0:10')).toBeOnTheScreen()
  })

  test('a screen reader adjusts a handle', async () => {
    await renderTrim()

    await adjustSlider('End', 'decrement')

    expect(getSlider('End')).toHaveAccessibilityValue({ text: '28 seconds of 30 seconds' })
  })
})

test('the preview plays from the start handle and pauses at the end handle', async () => {
  const app = await renderTrimmedRange()
  await app.pressButton('Back 10 seconds')

  await app.pressButton('Play')
  expect(app.services.AudioPlayer.getProps().cue).toEqual({ positionMs: 10_000 })
  await advanceTime(2500)

  expect(app.getButton('Play')).toBeOnTheScreen()
  expect(getTimer()).toHaveTextContent('00:12.0')
})

describe('saving', () => {
  test('is unavailable while the whole recording is kept', async () => {
    const app = await renderTrim()

    expect(app.getButton(SAVE_LABEL)).toBeDisabled()
  })

  test('opens a new recording of the kept duration, within one frame at each end', async () => {
    const app = await renderTrimmedRange()

    await app.pressButton(SAVE_LABEL)

    expect(screen.getByRole('heading', { name: 'Interview (trimmed)' })).toBeOnTheScreen()
    expect(Math.abs(app.readStoredRecordings()[1].durationMs - 2000)).toBeLessThan(24)
  })

  test('copies the peaks of the kept part', async () => {
    const app = await renderTrimmedRange()

    await app.pressButton(SAVE_LABEL)

    const originalPeaks = await readDataFile(app, 'recordings/original/audio.peaks')
    const trimmedPeaks = await readDataFile(app, `recordings/${app.readStoredRecordings()[1].id}/audio.peaks`)
    expect(trimmedPeaks).toBe(originalPeaks.slice(convertMsToFrames(10_000, 44100), convertMsToFrames(12_000, 44100)))
  })

  test('keeps the bookmarks of the kept part, at their new positions', async () => {
    const bookmarks = [5000, 11_000, 20_000].map(positionMs => ({ id: `${positionMs}`, positionMs, label: `At ${positionMs}` }))
    const app = await renderTrimmedRange({ bookmarks })

    await app.pressButton(SAVE_LABEL)

    expect(app.readStoredRecordings()[1].bookmarks).toMatchObject([{ label: 'At 11000', positionMs: expect.closeTo(1000, -2) }])
  })

  test('leaves the original untouched', async () => {
    const app = await renderTrimmedRange()
    const [{ lastPositionMs, ...originalFields }] = app.readStoredRecordings()
    const originalAudio = await readDataFile(app, originalFields.filePath)

    await app.pressButton(SAVE_LABEL)

    expect(app.readStoredRecordings()[0]).toMatchObject(originalFields)
    expect(await readDataFile(app, originalFields.filePath)).toBe(originalAudio)
  })

  test('removes its partial output when it is cancelled', async () => {
    const app = await renderTrimmedRange()
    const initialFiles = app.listDataFiles()
    const { appendFile } = app.services.fileSystem
    jest.spyOn(app.services.fileSystem, 'appendFile').mockImplementation(async (...parameters) => {
      await new Promise(resolve => setTimeout(resolve, 2 * PROGRESS_DELAY_MS))
      return appendFile(...parameters)
    })
    await app.pressButton(SAVE_LABEL)
    await advanceTime(PROGRESS_DELAY_MS)
    expect(screen.getByRole('progressbar')).toBeOnTheScreen()

    await app.pressButton('Cancel')
    await advanceTime(10 * PROGRESS_DELAY_MS)

    expect(app.listDataFiles()).toEqual(initialFiles)
    expect(app.readStoredRecordings()).toHaveLength(1)
    expect(app.getButton(SAVE_LABEL)).toBeEnabled()
  })

  test('leaves no file at the next launch when the app is killed during it', async () => {
    const app = await renderTrimmedRange()
    const initialFiles = app.listDataFiles()
    app.services.fileSystem.moveFile = () => new Promise(() => {})
    await app.pressButton(SAVE_LABEL)
    expect(app.listDataFiles()).not.toEqual(initialFiles)

    const relaunchedApp = await app.relaunch()

    expect(relaunchedApp.listDataFiles()).toEqual(initialFiles)
  })

  test('without enough space says how much to free and removes its partial output', async () => {
    const app = await renderTrimmedRange()
    const initialFiles = app.listDataFiles()
    app.fileSystem.setAvailableBytes(30_000_000)

    await app.pressButton(SAVE_LABEL)

    expect(screen.getByText(/Free 21 MB/)).toBeOnTheScreen()
    expect(app.listDataFiles()).toEqual(initialFiles)
  })
})
