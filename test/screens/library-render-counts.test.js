import { screen } from '@testing-library/react-native'

import { createRecordings, playFromLibrary, typeSearchText } from '#test/support/library-actions.js'
import { advanceTime, renderApp } from '#test/support/render-app.jsx'
import { AD_TOUCH_DELAY_MS } from '#views/pages/library/ad-slot.jsx'

const PROGRESS_INTERVAL_MS = 100
const LEVEL_INTERVAL_MS = 50
// Enough events to change the displayed second.
const EVENT_COUNT = 25
const LIBRARY_COMPONENTS = ['LibraryPage', 'RecordingList', 'RecordingRow', 'RowContent', 'LibraryFooter']

// A component that renders gives its first child a new props object; one that React skips does not.
function captureOutputs () {
  const components = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'function')
  return new Map(components.map(component => [component, component.children[0]?.props]))
}

/** Runs sendEvent eventCount times, and returns a Map from the name of each mounted component to its render count. */
async function countRenders (sendEvent, eventCount = EVENT_COUNT) {
  let previousOutputs = captureOutputs()
  const renderCounts = new Map([...previousOutputs.keys()].map(({ type }) => [type.name, 0]))
  for (let eventIndex = 0; eventIndex < eventCount; eventIndex++) {
    await sendEvent()
    const outputs = captureOutputs()
    for (const [component, output] of outputs) {
      const { name } = component.type
      if (output !== previousOutputs.get(component)) renderCounts.set(name, (renderCounts.get(name) ?? 0) + 1)
    }
    previousOutputs = outputs
  }
  return renderCounts
}

/** A name that is not mounted fails too, so a renamed component cannot pass unnoticed. */
function expectNoRenders (renderCounts, componentNames) {
  expect(componentNames.map(name => [name, renderCounts.get(name)])).toEqual(componentNames.map(name => [name, 0]))
}

function listRenderedNames (renderCounts) {
  return [...renderCounts].filter(([, renderCount]) => renderCount > 0).map(([name]) => name)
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
