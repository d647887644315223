// Deterministic mono speech from espeak-ng, with pauses at known positions.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'

import { SAMPLES_PER_FRAME } from '#audio/frame-time.js'
import { encodePeakLevel } from '#audio/peaks.js'
import { decodeToPcm, generateSamples, runCommand, writeAudioFile } from '#test/e2e/support/ffmpeg.js'

export const SENTENCES = [
  'We opened the shop by the harbour in the spring, just after the last frost.',
  'My sister kept the books, and I stood at the counter from six until five.',
  'Then came the storm. It took the roof, the sign and half of the fishing fleet.',
  'Nobody thought of leaving; we simply fetched our tools and started afresh.',
  'If you ask what I miss the most, it is the smell of fresh rope and salt.',
  'That is the whole story, or at least the part that is fit for the radio.'
]

// espeak-ng pads an utterance with near silence, which belongs to the adjacent pause.
const MIN_SPEECH_AMPLITUDE = 0.001

const samplesByUtterance = new Map()

function convertDbfsToAmplitude (dbfs) {
  return 10 ** (dbfs / 20)
}

function computePeakAmplitude (samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
}

export function scaleToPeak (samples, peakDbfs) {
  const gain = convertDbfsToAmplitude(peakDbfs) / computePeakAmplitude(samples)
  return samples.map(sample => sample * gain)
}

function synthesizeUtterance (text, sampleRateHz) {
  const directory = mkdtempSync(`${tmpdir()}/hushtape-speech-`)
  try {
    runCommand('espeak-ng', ['-w', `${directory}/utterance.wav`, text])
    const { samples } = decodeToPcm(`${directory}/utterance.wav`, { sampleRateHz })
    const isSpeech = sample => Math.abs(sample) >= MIN_SPEECH_AMPLITUDE
    return samples.subarray(samples.findIndex(isSpeech), samples.findLastIndex(isSpeech) + 1)
  } finally {
    rmSync(directory, { recursive: true })
  }
}

function getUtterance (text, sampleRateHz) {
  const key = `${sampleRateHz} ${text}`
  if (!samplesByUtterance.has(key)) samplesByUtterance.set(key, synthesizeUtterance(text, sampleRateHz))
  return samplesByUtterance.get(key)
}

/**
 * Each of `parts` is `{ text, peakDbfs, pauseMs }`: an utterance and the pause after it. Returns
 * `{ samples, speechRanges, pauseRanges }`, with ranges as `{ startMs, endMs }`.
 */
export function createSpeech ({ parts, sampleRateHz }) {
  const samplesPerMs = sampleRateHz / 1000
  let sampleCount = 0
  const utterances = parts.map(({ text, peakDbfs = -6, pauseMs = 300 }) => {
    const samples = scaleToPeak(getUtterance(text, sampleRateHz), peakDbfs)
    const startIndex = sampleCount
    sampleCount += samples.length + Math.round(pauseMs * samplesPerMs)
    return { samples, startIndex, endMs: (startIndex + samples.length) / samplesPerMs, pauseMs }
  })
  const samples = new Float32Array(sampleCount)
  for (const utterance of utterances) samples.set(utterance.samples, utterance.startIndex)
  return {
    samples,
    speechRanges: utterances.map(({ startIndex, endMs }) => ({ startMs: startIndex / samplesPerMs, endMs })),
    pauseRanges: utterances.map(({ endMs, pauseMs }) => ({ startMs: endMs, endMs: endMs + pauseMs }))
  }
}

/** Returns `samples` plus seeded noise; `color` is 'white', 'pink' or 'brown'. */
export function addNoise ({ samples, sampleRateHz, rmsDbfs, color = 'pink' }) {
  const durationSeconds = Math.ceil(samples.length / sampleRateHz)
  const noise = generateSamples(`anoisesrc=color=${color}:seed=1:sample_rate=${sampleRateHz}:duration=${durationSeconds}`, sampleRateHz)
  const rms = Math.sqrt(noise.reduce((total, sample) => total + sample * sample, 0) / noise.length)
  const gain = convertDbfsToAmplitude(rmsDbfs) / rms
  return samples.map((sample, index) => sample + noise[index] * gain)
}

/** Writes a WAV file, for example as Chromium's microphone, and returns the result of `createSpeech`. */
export function writeSpeechWav ({ outputPath, parts = SENTENCES.map(text => ({ text })), sampleRateHz = 48000 }) {
  const speech = createSpeech({ parts, sampleRateHz })
  writeAudioFile({ samples: speech.samples, sampleRateHz, outputPath })
  return speech
}

/** Returns the peaks file that a recorder writes for mono `samples`, as a binary string. */
export function computeFramePeaks (samples) {
  let framePeaks = ''
  for (let index = 0; index < samples.length; index += SAMPLES_PER_FRAME) {
    framePeaks += String.fromCharCode(encodePeakLevel(computePeakAmplitude(samples.subarray(index, index + SAMPLES_PER_FRAME))))
  }
  return framePeaks
}
