import { convertPeakLevelToDbfs, encodePeakLevel, fitPeaks } from '#audio/peaks.js'

test.each([[0, 0], [1e-9, 1], [0.001, 85], [0.5, 238], [1, 255], [1.5, 255]])('amplitude %d is peak level %i', (amplitude, expected) => {
  expect(encodePeakLevel(amplitude)).toBe(expected)
})

test.each([[0, -90], [85, -60], [255, 0]])('peak level %i is %i dBFS', (peakLevel, expected) => {
  expect(convertPeakLevelToDbfs(peakLevel)).toBe(expected)
})

test.each([
  ['truncates longer peaks', 2, 'ab'],
  ['keeps peaks of the same length', 3, 'abc'],
  ['pads shorter peaks with an audible level', 5, 'abc\xaa\xaa']
])('fitPeaks %s', (_, frameCount, expected) => {
  expect(fitPeaks('abc', frameCount)).toBe(expected)
})
