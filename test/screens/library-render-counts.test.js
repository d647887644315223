import { createRecordings, playFromLibrary, typeSearchText } from '#test/support/library-actions.js'
import { advanceTime, renderApp } from '#test/support/render-app.jsx'
import { countRenders, listRenderedNames } from '#test/support/render-counts.js'
import { AD_TOUCH_DELAY_MS } from '#views/pages/library/ad-slot.jsx'

const PROGRESS_INTERVAL_MS = 100
const LEVEL_INTERVAL_MS = 50
const LIBRARY_COMPONENTS = ['LibraryPage', 'RecordingList', 'RecordingRow', 'RowContent', 'LibraryFooter']

/** A name that is not mounted fails too, so a renamed component cannot pass unnoticed. */
function expectNoRenders (renderCounts, componentNames) {
  expect(componentNames.map(name => [name, renderCounts.get(name)])).toEqual(componentNames.map(name => [name, 0]))
}

const sendProgressTick = () => advanceTime(PROGRESS_INTERVAL_MS)
const finishTransitions = () => advanceTime(AD_TOUCH_DELAY_MS)
const renderLibrary = () => renderApp({ recordings: createRecordings({ name: 'Alpha', durationMs: 20_000 }, 'Beta') })

test('a progress tick in the Library renders the playing bar, but no row and no page', async () => {
  const app = await renderLibrary()
  await playFromLibrary(app, 'Alpha')
  await finishTransitions()

  const renderCounts = await countRenders(sendProgressTick)

  expectNoRenders(renderCounts, LIBRARY_COMPONENTS)
  expect(renderCounts.get('PositionText')).toBe(2)
})

test('a progress tick in the Player renders no row and no page', async () => {
  const app = await renderLibrary()
  await app.openRecording('Alpha')
  await app.pressButton('Play')
  await finishTransitions()

  const renderCounts = await countRenders(sendProgressTick)

  expectNoRenders(renderCounts, [...LIBRARY_COMPONENTS, 'PlayerPage'])
  expect(listRenderedNames(renderCounts)).not.toEqual([])
})

test('a level event on the Recording page renders no row and no page', async () => {
  const app = await renderLibrary()
  await app.pressButton('Record')
  await finishTransitions()

  const renderCounts = await countRenders(() => app.captureAudio(LEVEL_INTERVAL_MS))

  expectNoRenders(renderCounts, [...LIBRARY_COMPONENTS, 'RecordingPage'])
  expect(listRenderedNames(renderCounts)).not.toEqual([])
})

test('a progress tick in the background renders nothing in the Library', async () => {
  const app = await renderLibrary()
  await playFromLibrary(app, 'Alpha')
  await finishTransitions()
  await app.enterBackground()

  expect(listRenderedNames(await countRenders(sendProgressTick))).toEqual([])
})

test('a search keystroke renders the list, but no row that stays', async () => {
  await renderLibrary()

  const renderCounts = await countRenders(() => typeSearchText('alp'), 1)

  expectNoRenders(renderCounts, ['LibraryPage', 'RecordingRow'])
  expect(renderCounts.get('RecordingList')).toBe(1)
})
