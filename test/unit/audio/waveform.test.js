import { computeWaveformPeaks, decodeWaveformPeaks, WAVEFORM_BUCKET_COUNT } from '#audio/waveform.js'

import { createPeaks } from './support/frame-peaks.js'

const ZERO_HEIGHTS = Array(WAVEFORM_BUCKET_COUNT).fill(0)

function computeHeights (framePeaks) {
  return decodeWaveformPeaks(computeWaveformPeaks(framePeaks))
}

// Every phrase reaches the same peak; only the share of pauses varies, as in a long lecture.
function createLecturePeaks (frameCount) {
  let framePeaks = ''
  for (let phraseIndex = 0; framePeaks.length < frameCount; phraseIndex += 1) {
    const pauseFrameCount = Math.round(30 + 15 * Math.sin(20 * framePeaks.length / frameCount) + phraseIndex % 7)
    framePeaks += createPeaks(-10, 150) + createPeaks(-60, pauseFrameCount)
  }
  return framePeaks.slice(0, frameCount)
}

test.each([0, 1, 199, 200, 201, 100_000])('%i frames give one byte per bucket', frameCount => {
  expect(atob(computeWaveformPeaks(createPeaks(-10, frameCount)))).toHaveLength(WAVEFORM_BUCKET_COUNT)
})

test.each([['no frames', ''], ['digital silence', '\0'.repeat(1000)]])('every height is 0 for %s', (_, framePeaks) => {
  expect(computeHeights(framePeaks)).toEqual(ZERO_HEIGHTS)
})

test('an empty string decodes to heights of 0', () => {
  expect(decodeWaveformPeaks('')).toEqual(ZERO_HEIGHTS)
})

test.each([1, 25, 5000, 500_000])('sound and silence of %i frames each keep their positions', frameCount => {
  const silence = '\0'.repeat(frameCount)

  const heights = computeHeights(silence + createPeaks(-10, frameCount) + silence + silence)

  expect(heights).toEqual(ZERO_HEIGHTS.map((_, index) => index >= 50 && index < 100 ? 1 : 0))
})

test.each([-3, -45])('a recording at %i dBFS reaches the full height', dbfs => {
  expect(Math.max(...computeHeights(createPeaks(dbfs, 1000)))).toBe(1)
})

test('an empty room stays low', () => {
  expect(Math.max(...computeHeights(createPeaks(-75, 1000)))).toBeLessThan(0.15)
})

test('one loud bucket does not flatten the others', () => {
  expect(computeHeights(createPeaks(-12, 995) + createPeaks(0, 5))[0]).toBeGreaterThan(0.9)
})

test('a short passage at half the amplitude stays visible', () => {
  expect(computeHeights(createPeaks(-16, 3000) + createLecturePeaks(300_000))[0]).toBeGreaterThan(0.15)
})

test.each([['10 seconds', 470], ['2 hours', 337_500], ['12 hours', 2_025_000]])('speech of %s is not a flat block', (_, frameCount) => {
  const heights = computeHeights(createLecturePeaks(frameCount)).sort((first, second) => first - second)

  expect(heights[180] - heights[20]).toBeGreaterThan(0.4)
})
