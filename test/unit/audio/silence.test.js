import { findSilentRanges, findSkipTargetMs } from '#audio/silence.js'

import { createPeaks } from './support/frame-peaks.js'

// 375 frames are 8 s.
const SAMPLE_RATE_HZ = 48000
const NOISE_DBFS = -65

function findRanges (...pieces) {
  return findSilentRanges({ framePeaks: pieces.join(''), sampleRateHz: SAMPLE_RATE_HZ })
}

// 8 s of words and gaps, starting and ending with a word.
function createSpeechPeaks (speechDbfs = -10, noiseDbfs = NOISE_DBFS) {
  return (createPeaks(speechDbfs, 20) + createPeaks(noiseDbfs, 5)).repeat(14) + createPeaks(speechDbfs, 25)
}

describe('findSilentRanges', () => {
  const speech = createSpeechPeaks()
  const pause = createPeaks(NOISE_DBFS, 375)

  test.each([-85, -65, -40])('skips a pause at a noise floor of %i dBFS and keeps both margins', noiseDbfs => {
    const noisySpeech = createSpeechPeaks(-10, noiseDbfs)

    expect(findRanges(noisySpeech, createPeaks(noiseDbfs, 375), noisySpeech)).toEqual([{ startMs: 8250, endMs: 15_750 }])
  })

  test('skips pauses at the start and the end', () => {
    expect(findRanges(pause, speech, pause)).toEqual([{ startMs: 250, endMs: 7750 }, { startMs: 16_250, endMs: 23_750 }])
  })

  test.each([[1493, 70, 0], [1515, 71, 1]])('a pause of %i ms (%i frames) gives %i ranges at any alignment', (_, frameCount, expectedCount) => {
    const rangeCounts = Array.from({ length: 80 }, (_, shift) => findRanges(createPeaks(-10, shift), speech, createPeaks(NOISE_DBFS, frameCount), speech).length)

    expect(new Set(rangeCounts)).toEqual(new Set([expectedCount]))
  })

  test('keeps a wider margin beside speech that barely exceeds the noise', () => {
    expect(findRanges(speech, pause, createSpeechPeaks(-55))).toEqual([{ startMs: 8250, endMs: 15_400 }])
  })

  test.each([
    ['no frames', ''],
    ['digital silence alone', '\0'.repeat(1000)],
    ['noise alone', pause],
    ['steady music', createPeaks(-12, 1000)],
    ['a soft passage in music', createPeaks(-5, 1000) + createPeaks(-45, 500) + createPeaks(-5, 1000)],
    ['quiet speech between loud speech', speech + createSpeechPeaks(-50) + speech],
    ['speech that barely exceeds the noise', createSpeechPeaks(-56) + pause + createSpeechPeaks(-56)],
    ['a noise floor as loud as speech', createSpeechPeaks(0, -22) + createPeaks(-22, 375)]
  ])('skips nothing in %s', (_, framePeaks) => {
    expect(findRanges(framePeaks)).toEqual([])
  })

  test('finds every pause in 12 hours', () => {
    expect(findRanges((speech + pause).repeat(2700))).toHaveLength(2700)
  })
})

describe('findSkipTargetMs', () => {
  const silentRanges = [{ startMs: 1000, endMs: 3000 }, { startMs: 5000, endMs: 8000 }, { startMs: 9000, endMs: 12_000 }]

  test.each([[1000, 3000], [2900, 3000], [6000, 8000], [9001, 12_000]])('seeks from %i ms to %i ms', (positionMs, expected) => {
    expect(findSkipTargetMs(silentRanges, positionMs)).toBe(expected)
  })

  test.each([0, 999, 3000, 4000, 20_000])('continues at %i ms, outside the ranges', positionMs => {
    expect(findSkipTargetMs(silentRanges, positionMs)).toBeNull()
  })

  test('does not seek again from just before the target', () => {
    expect(findSkipTargetMs(silentRanges, 2980)).toBeNull()
  })

  test('continues when there are no ranges', () => {
    expect(findSkipTargetMs([], 1000)).toBeNull()
  })
})
