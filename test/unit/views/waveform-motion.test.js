import { Animated } from 'react-native'

import { createLevelGenerator } from '#dev/fakes/synthetic-levels.js'
import { createTileCache } from '#views/waveform/detail-tile.js'
import { findFullHeightPeakLevel } from '#views/waveform/full-height-level.js'
import { createPositionAnimator } from '#views/waveform/position-animator.js'

describe('position animator', () => {
  function createAnimator () {
    const start = jest.fn()
    const timing = jest.spyOn(Animated, 'timing').mockReturnValue({ start })
    const setValue = jest.fn()
    const updatePosition = createPositionAnimator({ setValue })
    updatePosition(0, 0)
    timing.mockClear()

    function playTicks (positionsMs, rate) {
      for (const positionMs of positionsMs) {
        updatePosition(positionMs, rate)
        jest.advanceTimersByTime(100)
      }
    }
    return { timing, start, setValue, playTicks }
  }

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }))
  afterEach(() => jest.restoreAllMocks())

  test('one native animation at the playback rate spans regular ticks', () => {
    const { timing, playTicks } = createAnimator()

    playTicks([0, 200, 400, 600, 800], 2)

    expect(timing).toHaveBeenCalledTimes(1)
    const { toValue, duration, useNativeDriver } = timing.mock.calls[0][1]
    expect({ rate: (toValue - 200) / duration, useNativeDriver }).toEqual({ rate: 2, useNativeDriver: true })
  })

  test('a seek sets the position and waits for the next tick', () => {
    const { timing, setValue, playTicks } = createAnimator()
    playTicks([0, 100], 1)

    playTicks([60_000], 1)

    expect(setValue).toHaveBeenLastCalledWith(60_000)
    expect(timing).toHaveBeenCalledTimes(1)
  })

  test('the position of a seek is set again after the interrupted animation has reported its own', async () => {
    const { start, setValue, playTicks } = createAnimator()
    playTicks([0, 100, 60_000], 1)
    setValue.mockClear()

    const [onAnimationEnd] = start.mock.lastCall
    onAnimationEnd({ finished: false, value: 200 })
    await Promise.resolve()

    expect(setValue).toHaveBeenCalledWith(60_000)
  })
})

describe('detail tiles', () => {
  const createTiles = framePeaks => createTileCache({
    framePeaks,
    sampleRateHz: 44100,
    durationMs: 60_000,
    fullHeightPeakLevel: findFullHeightPeakLevel(framePeaks),
    tileWidth: 140,
    height: 100
  })
  const loudPeaks = createLevelGenerator('speech')(2584)

  test('moving by one tile builds only the new one', () => {
    const getTiles = createTiles(loudPeaks)
    const firstTiles = getTiles(2)

    const newTiles = getTiles(3).filter(tile => !firstTiles.includes(tile))

    expect(newTiles.map(tile => tile.startMs)).toEqual([24_000])
  })

  test('a recording that is 20 dB quieter has the same bars', () => {
    const quietPeaks = String.fromCharCode(...Array.from(loudPeaks, level => level.charCodeAt(0) - 57))

    expect(createTiles(quietPeaks)(2)).toEqual(createTiles(loudPeaks)(2))
  })
})
