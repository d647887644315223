import { getTimer, renderPlayer } from '#test/support/player-controls.js'
import { advanceTime, runAndSettle } from '#test/support/render-app.jsx'

test('6. from 0:30 of 2:00, +10 s and then −10 s twice gives 0:20', async () => {
  const app = await renderPlayer({ recording: { durationMs: 120_000, lastPositionMs: 30_000 } })

  await app.pressButton('Forward 10 seconds')
  await app.pressButton('Back 10 seconds')
  await app.pressButton('Back 10 seconds')

  expect(getTimer()).toHaveTextContent('00:20')
})

test('7. two taps on the speed chip play at 2x, and a third returns to 1x', async () => {
  const app = await renderPlayer()
  await app.pressButton('Play')

  await app.pressButton('Speed 1x')
  await app.pressButton('Speed 1.5x')
  await advanceTime(1000)

  expect(app.getButton('Speed 2x')).toHaveTextContent('2x')
  expect(getTimer()).toHaveTextContent('00:02')

  await app.pressButton('Speed 2x')
  await advanceTime(1000)

  expect(app.getButton('Speed 1x')).toHaveTextContent('1x')
  expect(getTimer()).toHaveTextContent('00:03')
})

test('8. a phone call pauses the playback', async () => {
  const app = await renderPlayer()
  await app.pressButton('Play')
  await advanceTime(1000)

  await runAndSettle(() => app.services.audioSession.interruptPlayback('call'))
  await advanceTime(2000)

  expect(app.services.AudioPlayer.getProps().isPlaying).toBe(false)
  expect(app.getButton('Play')).toBeOnTheScreen()
  expect(getTimer()).toHaveTextContent('00:01')
})
