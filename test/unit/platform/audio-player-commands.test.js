import {
  DURATION_SECONDS, END_EVENT, LOAD_EVENT, createProgressEvent, renderAudioPlayer, renderLoadedPlayer
} from '#test/unit/platform/support/render-audio-player.jsx'

const ERROR_EVENT = ['onError', { error: { errorCode: '22005', errorException: '/data/a.m4a: open failed' } }]

function createSetSourceCommand (sourceFields) {
  return ['setSource', expect.objectContaining(sourceFields)]
}

beforeEach(() => { jest.useFakeTimers() })
afterEach(() => { jest.useRealTimers() })

describe('loading', () => {
  test('the view plays in the background with lock-screen controls and lets the screen turn off', () => {
    const player = renderAudioPlayer({ sourcePath: '/data/a b.m4a' })

    expect(player.getVideoProps()).toMatchObject({
      source: { uri: 'file:///data/a%20b.m4a', metadata: { title: 'Alpha' } },
      playInBackground: true,
      showNotificationControls: true,
      ignoreSilentSwitch: 'ignore',
      preventsDisplaySleepDuringVideoPlayback: false
    })
  })

  test('no command is sent before the first source has loaded', () => {
    const player = renderAudioPlayer()

    player.setProps({ cue: { positionMs: 5000 }, sourcePath: '/data/b.m4a' })

    expect(player.takeCommands()).toEqual([])
  })

  test('playback starts at the first cue', async () => {
    const player = renderAudioPlayer({ cue: { positionMs: 30_000 } })

    await player.emitEvents(LOAD_EVENT)

    expect(player.takeCommands()).toEqual([['seek', 30], ['resume']])
  })

  test('a pause during loading prevents the start', async () => {
    const player = renderAudioPlayer()
    player.setProps({ isPlaying: false })

    await player.emitEvents(LOAD_EVENT)

    expect(player.takeCommands()).toEqual([])
  })

  test('the next segment loads and plays through commands alone', async () => {
    const player = await renderLoadedPlayer()
    const initialVideoProps = player.getVideoProps()

    await player.emitEvents(END_EVENT)
    player.setProps({ sourcePath: '/data/b.m4a', cue: { positionMs: 0 } })
    await player.emitEvents(LOAD_EVENT)

    expect(player.takeCommands()).toEqual([['pause'], createSetSourceCommand({ uri: 'file:///data/b.m4a' }), ['resume']])
    expect(player.getVideoProps()).toEqual(initialVideoProps)
  })

  test.each([['loaded', LOAD_EVENT], ['failed', ERROR_EVENT]])('a replaced source that %s gives way to the newest one', async (_, event) => {
    const player = renderAudioPlayer()
    player.setProps({ sourcePath: '/data/b.m4a' })
    player.setProps({ sourcePath: '/data/c.m4a' })

    await player.emitEvents(event)

    expect(player.takeCommands()).toEqual([createSetSourceCommand({ uri: 'file:///data/c.m4a' })])
    expect(player.onError).not.toHaveBeenCalled()
  })

  test('a new title reloads the file as a distinct source at the current position', async () => {
    const player = await renderLoadedPlayer()
    await player.emitEvents(createProgressEvent(42))

    player.setProps({ title: 'Hushtape' })
    await player.emitEvents(LOAD_EVENT)

    const commands = player.takeCommands()
    expect(commands).toEqual([['pause'], createSetSourceCommand({ metadata: { title: 'Hushtape' } }), ['seek', 42], ['resume']])
    expect(commands[1][1].startPosition).not.toBe(player.getVideoProps().source.startPosition)
  })

  test('an error is reported without the file path', async () => {
    const player = renderAudioPlayer()

    await player.emitEvents(ERROR_EVENT)

    expect(player.onError.mock.calls).toEqual([[new Error('Playback failed with native code 22005')]])
  })

  test('a new cue after an error loads the file again', async () => {
    const player = renderAudioPlayer()
    await player.emitEvents(ERROR_EVENT)

    player.setProps({ cue: { positionMs: 0 } })

    expect(player.takeCommands()).toEqual([createSetSourceCommand({ uri: 'file:///data/a.m4a' })])
  })
})

describe('position', () => {
  test.each([[20_500, 20.5], [0, 0], [500_000, DURATION_SECONDS]])('a cue of %d ms seeks to %d s', async (positionMs, expectedSeconds) => {
    const player = await renderLoadedPlayer()

    player.setProps({ cue: { positionMs } })

    expect(player.takeCommands()).toEqual([['seek', expectedSeconds]])
  })

  test('progress from before a seek is dropped', async () => {
    const player = await renderLoadedPlayer()
    player.setProps({ cue: { positionMs: 60_000 } })

    await player.emitEvents(createProgressEvent(3), createProgressEvent(60.1))

    expect(player.onProgress.mock.calls).toEqual([[60_100]])
  })

  test('a seek that lands just short of the cue reports no earlier position', async () => {
    const player = await renderLoadedPlayer()
    player.setProps({ cue: { positionMs: 12_345 } })

    await player.emitEvents(createProgressEvent(12.344), createProgressEvent(12.444))

    expect(player.onProgress.mock.calls).toEqual([[12_444]])
  })

  test('only the seek event of the latest cue lets progress through', async () => {
    const player = await renderLoadedPlayer()
    player.setProps({ cue: { positionMs: 10_000 } })
    player.setProps({ cue: { positionMs: 20_000 } })

    await player.emitEvents(['onSeek', { seekTime: 10 }], createProgressEvent(10), ['onSeek', { seekTime: 20 }], createProgressEvent(22))

    expect(player.onProgress.mock.calls).toEqual([[22_000]])
  })

  test.each([
    ['a source change', { sourcePath: '/data/b.m4a', cue: { positionMs: 0 } }],
    ['a backward seek', { cue: { positionMs: 10_000 } }]
  ])('progress and an end from before %s are dropped', async (_, changedProps) => {
    const player = await renderLoadedPlayer()
    player.setProps(changedProps)

    await player.emitEvents(createProgressEvent(DURATION_SECONDS), END_EVENT)

    expect(player.onProgress).not.toHaveBeenCalled()
    expect(player.onEnd).not.toHaveBeenCalled()
  })

  test('a seek to the end ends playback once', async () => {
    const player = await renderLoadedPlayer()
    player.setProps({ cue: { positionMs: DURATION_SECONDS * 1000 } })

    await player.emitEvents(createProgressEvent(DURATION_SECONDS), END_EVENT, END_EVENT)

    expect(player.onEnd).toHaveBeenCalledTimes(1)
  })

  test('a cue after the end plays again', async () => {
    const player = await renderLoadedPlayer()
    await player.emitEvents(END_EVENT)

    player.setProps({ cue: { positionMs: 0 } })

    expect(player.takeCommands()).toEqual([['pause'], ['seek', 0], ['resume']])
  })
})

describe('rate', () => {
  test('a new rate applies at once while playing', async () => {
    const player = await renderLoadedPlayer()

    player.setProps({ rate: 2 })

    expect(player.getVideoProps().rate).toBe(2)
  })

  test('a rate chosen while paused applies when playback resumes', async () => {
    const player = await renderLoadedPlayer({ isPlaying: false, rate: 1.5 })

    player.setProps({ rate: 2 })
    const rateWhilePaused = player.getVideoProps().rate
    player.setProps({ isPlaying: true })

    expect([rateWhilePaused, player.getVideoProps().rate]).toEqual([1.5, 2])
  })
})

test.each([
  ['ios', [['pause']]],
  ['android', [['pause'], ['setSource', undefined]]]
])('unmounting on %s stops the audio', async (platformName, expectedCommands) => {
  const player = await renderLoadedPlayer({ platformName })

  player.unmount()

  expect(player.takeCommands()).toEqual(expectedCommands)
})
