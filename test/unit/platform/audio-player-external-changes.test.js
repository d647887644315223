import { act } from '@testing-library/react-native'
import {
  END_EVENT, LOAD_EVENT, STARTED_EVENT, STOPPED_EVENT, renderAudioPlayer, renderLoadedPlayer
} from '#test/unit/platform/support/render-audio-player.jsx'

const FOCUS_LOST_EVENT = ['onAudioFocusChanged', { hasAudioFocus: false }]
const FOCUS_GAINED_EVENT = ['onAudioFocusChanged', { hasAudioFocus: true }]
const LONG_WAIT_MS = 60_000

function advanceTime (durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

beforeEach(() => { jest.useFakeTimers() })
afterEach(() => { jest.useRealTimers() })

test.each([
  ['a lock-screen pause', STOPPED_EVENT],
  ['audio focus loss', FOCUS_LOST_EVENT],
  ['unplugging headphones', ['onAudioBecomingNoisy']]
])('%s pauses the view and is reported once, without a timer', async (_, event) => {
  const player = await renderLoadedPlayer()

  await player.emitEvents(event, STOPPED_EVENT)

  expect(player.takeCommands()).toEqual([['pause']])
  expect(player.onPlayingChange.mock.calls).toEqual([[false]])
})

test('neither regained audio focus nor a render resumes playback', async () => {
  const player = await renderLoadedPlayer()

  await player.emitEvents(FOCUS_LOST_EVENT, FOCUS_GAINED_EVENT)
  player.setProps({ rate: 2 })

  expect(player.takeCommands()).toEqual([['pause']])
})

test.each([
  ['buffering', [STOPPED_EVENT, ['onBuffer', { isBuffering: true }]]],
  ['the end on Android', [STOPPED_EVENT, END_EVENT]],
  ['the end on iOS', [END_EVENT, STOPPED_EVENT]],
  ['a lock-screen seek', [['onPlaybackStateChanged', { isPlaying: false, isSeeking: true }]]],
  ['a stop that is over at once', [STOPPED_EVENT, STARTED_EVENT]]
])('%s is not reported as a pause', async (_, events) => {
  const player = await renderLoadedPlayer()

  await player.emitEvents(...events)

  expect(player.onPlayingChange).not.toHaveBeenCalled()
})

test.each([
  ['a seek', [{ cue: { positionMs: 9000 } }], [STOPPED_EVENT, STARTED_EVENT]],
  ['a pause and resume', [{ isPlaying: false }, { isPlaying: true }], [STOPPED_EVENT, STARTED_EVENT]],
  ['a seek and pause', [{ cue: { positionMs: 9000 } }, { isPlaying: false }], [STOPPED_EVENT, STARTED_EVENT, STOPPED_EVENT]],
  ['a source change', [{ sourcePath: '/data/b.m4a' }], [STOPPED_EVENT, LOAD_EVENT, STARTED_EVENT]]
])('the late events of %s by the app are not reported', async (_, propChanges, events) => {
  const player = await renderLoadedPlayer()
  propChanges.forEach(player.setProps)

  for (const event of events) await player.emitEvents(event)
  await advanceTime(LONG_WAIT_MS)

  expect(player.onPlayingChange).not.toHaveBeenCalled()
})

test('a lock-screen play is reported and stays paused until the app accepts it', async () => {
  const player = await renderLoadedPlayer({ isPlaying: false })

  await player.emitEvents(STARTED_EVENT)
  const commandsBeforeAccepting = player.takeCommands()
  player.setProps({ isPlaying: true })

  expect(player.onPlayingChange.mock.calls).toEqual([[true]])
  expect([commandsBeforeAccepting, player.takeCommands()]).toEqual([[['pause']], [['resume']]])
})

test('a start that the system refuses is reported as a pause', async () => {
  const player = renderAudioPlayer()
  await player.emitEvents(LOAD_EVENT)

  await advanceTime(LONG_WAIT_MS)

  expect(player.onPlayingChange.mock.calls).toEqual([[false]])
})

test('nothing is reported after unmounting', async () => {
  const player = renderAudioPlayer()
  await player.emitEvents(LOAD_EVENT)

  player.unmount()
  await advanceTime(LONG_WAIT_MS)

  expect(player.onPlayingChange).not.toHaveBeenCalled()
})
