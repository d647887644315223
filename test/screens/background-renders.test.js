import { selectSegments } from '#core/library/selectors.js'
import { selectActiveRecordingId } from '#core/recorder/slice.js'
import { advanceTime, createRecording, renderApp } from '#test/support/render-app.jsx'
import { countRenders, listRenderedNames } from '#test/support/render-counts.js'
import { AD_TOUCH_DELAY_MS } from '#views/pages/library/ad-slot.jsx'

const STEP_DURATION_MS = 20_000
const STEP_COUNT = 10
const CLOSED_SEGMENT_COUNT = 3

const PAGES = [
  { pageName: 'the Recording page', buttonNames: ['Record'] },
  { pageName: 'the Library', buttonNames: ['Record', 'Back'] }
]

async function startRecording (buttonNames) {
  const app = await renderApp({ recordings: [createRecording({ name: 'Alpha', durationMs: 3000 })] })
  for (const buttonName of buttonNames) await app.pressButton(buttonName)
  await app.captureAudio(STEP_DURATION_MS)
  await advanceTime(AD_TOUCH_DELAY_MS)
  return app
}

// The timers advance too, as they do in the background on iOS.
async function listRenderedNamesWhileRecording (app) {
  return listRenderedNames(await countRenders(async () => {
    await app.captureAudio(STEP_DURATION_MS)
    await advanceTime(STEP_DURATION_MS)
  }, STEP_COUNT))
}

test.each(PAGES)('a recording in the background renders nothing on $pageName', async ({ buttonNames }) => {
  const app = await startRecording(buttonNames)
  await app.enterBackground()

  const renderedNames = await listRenderedNamesWhileRecording(app)

  const state = app.store.getState()
  expect(selectSegments(state, selectActiveRecordingId(state))).toHaveLength(CLOSED_SEGMENT_COUNT)
  expect(renderedNames).toEqual([])
})

test.each(PAGES)('the same recording in the foreground renders on $pageName', async ({ buttonNames }) => {
  const app = await startRecording(buttonNames)

  expect(await listRenderedNamesWhileRecording(app)).not.toEqual([])
})
