import { convertFramesToMs, convertMsToFrames } from '#audio/frame-time.js'

describe.each([
  { frameCount: 0, sampleRateHz: 44100, durationMs: 0 },
  { frameCount: 1, sampleRateHz: 22050, durationMs: 46 },
  { frameCount: 2584, sampleRateHz: 44100, durationMs: 60_000 },
  { frameCount: 2_025_000, sampleRateHz: 48000, durationMs: 43_200_000 }
])('at $sampleRateHz Hz', ({ frameCount, sampleRateHz, durationMs }) => {
  test(`${frameCount} frames last ${durationMs} ms`, () => {
    expect(convertFramesToMs(frameCount, sampleRateHz)).toBe(durationMs)
  })

  test(`${durationMs} ms hold ${frameCount} frames`, () => {
    expect(convertMsToFrames(durationMs, sampleRateHz)).toBe(frameCount)
  })
})
