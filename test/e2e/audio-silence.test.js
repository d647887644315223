import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { findSilentRanges, SILENCE_MARGIN_MS } from '#audio/silence.js'
import { generateSamples } from '#test/e2e/support/ffmpeg.js'
import { addNoise, computeFramePeaks, createSpeech, scaleToPeak, SENTENCES } from '#test/e2e/support/speech.js'

const SAMPLE_RATE_HZ = 44100
const PAUSES_MS = [2000, 600, 5000, 1000, 3000, 1800]
const MIN_SKIPPABLE_PAUSE_MS = 1500

function findRanges (samples, noise) {
  const noisySamples = addNoise({ samples, sampleRateHz: SAMPLE_RATE_HZ, ...noise })
  return findSilentRanges({ framePeaks: computeFramePeaks(noisySamples), sampleRateHz: SAMPLE_RATE_HZ })
}

function createSentences (createPart) {
  return createSpeech({ parts: SENTENCES.map((text, index) => ({ text, ...createPart(index) })), sampleRateHz: SAMPLE_RATE_HZ })
}

function computeOverlapMs (firstRanges, secondRanges) {
  return firstRanges
    .flatMap(first => secondRanges.map(second => Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs)))
    .reduce((total, overlapMs) => total + Math.max(0, overlapMs), 0)
}

function computeSkippedFraction (silentRanges, pauseRanges) {
  const skippableRanges = pauseRanges
    .filter(({ startMs, endMs }) => endMs - startMs > MIN_SKIPPABLE_PAUSE_MS)
    .map(({ startMs, endMs }) => ({ startMs: startMs + SILENCE_MARGIN_MS, endMs: endMs - SILENCE_MARGIN_MS }))
  return computeOverlapMs(silentRanges, skippableRanges) / computeOverlapMs(skippableRanges, skippableRanges)
}

const NOISES = ['white', 'pink', 'brown'].flatMap(color => [-75, -60, -48].map(rmsDbfs => ({ color, rmsDbfs })))

for (const peakDbfs of [-4, -20]) {
  for (const noise of NOISES) {
    describe(`speech at ${peakDbfs} dBFS in ${noise.color} noise at ${noise.rmsDbfs} dBFS`, () => {
      const { samples, speechRanges, pauseRanges } = createSentences(index => ({ peakDbfs, pauseMs: PAUSES_MS[index] }))
      const silentRanges = findRanges(samples, noise)

      test('at least 90% of the skippable time is skipped', () => {
        const skippedFraction = computeSkippedFraction(silentRanges, pauseRanges)
        assert.ok(skippedFraction >= 0.9, `skippedFraction must be at least 0.9, received ${skippedFraction}`)
      })

      test('no speech is skipped', () => {
        assert.equal(computeOverlapMs(silentRanges, speechRanges), 0)
      })
    })
  }
}

for (const [peakDbfs, rmsDbfs] of [[-45, -75], [-45, -60], [-55, -85], [-40, -50], [-60, -100]]) {
  test(`quiet speech at ${peakDbfs} dBFS in noise at ${rmsDbfs} dBFS plays whole`, () => {
    const { samples } = createSentences(() => ({ peakDbfs }))

    assert.deepEqual(findRanges(samples, { rmsDbfs }), [])
  })
}

for (const [quietPeakDbfs, rmsDbfs] of [[-40, -70], [-42, -60], [-36, -52]]) {
  test(`a speaker at ${quietPeakDbfs} dBFS beside a loud one is not skipped in noise at ${rmsDbfs} dBFS`, () => {
    const { samples, speechRanges } = createSentences(index => ({ peakDbfs: index % 2 ? quietPeakDbfs : -4, pauseMs: PAUSES_MS[index] }))

    assert.equal(computeOverlapMs(findRanges(samples, { rmsDbfs }), speechRanges), 0)
  })
}

const CHORD = '(sin(2*PI*220*t)+sin(2*PI*277*t)+sin(2*PI*330*t))/3'
const MUSIC_BY_DESCRIPTION = {
  'a sustained chord': CHORD,
  'plucked notes': 'sin(2*PI*(220+55*mod(floor(t*2),5))*t)*exp(-6*mod(t,0.5))',
  'slow chords that decay by 35 dB': `${CHORD}*exp(-mod(t,4))`,
  'a swell of 30 dB': `${CHORD}*pow(10,0.75*(sin(t/2)-1))`,
  'a passage 20 dB softer than the rest': `${CHORD}*if(between(t,10,18),0.1,1)`,
  'a passage 35 dB softer than the rest': `${CHORD}*if(between(t,10,18),0.018,1)`
}

for (const [description, expression] of Object.entries(MUSIC_BY_DESCRIPTION)) {
  for (const peakDbfs of [-3, -18]) {
    test(`continuous music at ${peakDbfs} dBFS plays whole: ${description}`, () => {
      const samples = scaleToPeak(generateSamples(`aevalsrc='${expression}':duration=30`, SAMPLE_RATE_HZ), peakDbfs)

      assert.deepEqual(findRanges(samples, { rmsDbfs: -75 }), [])
    })
  }
}
