import assert from 'node:assert/strict'
import { before, describe, test } from 'node:test'

import { openApp, startPreview } from '#test/e2e/support/browser-app.js'
import { decodeToPcm, probeAudio } from '#test/e2e/support/ffmpeg.js'
import { computeCorrelation, computeLoudness, findBestMatch } from '#test/e2e/support/loudness.js'
import { SENTENCES, writeSpeechWav } from '#test/e2e/support/speech.js'

const PART_DURATION_MS = 4000
const PAUSE_DURATION_MS = 3000
const ANALYSIS_FORMAT = { sampleRateHz: 8000, channels: 1 }
const WINDOW_MS = 20
const MIN_CORRELATION = 0.85

const preview = await startPreview({
  createMicrophoneWav: outputPath => writeSpeechWav({ outputPath, parts: SENTENCES.map(text => ({ text, pauseMs: 800 })) })
})

function readLoudness (path) {
  return computeLoudness(decodeToPcm(path, ANALYSIS_FORMAT).samples, ANALYSIS_FORMAT.sampleRateHz * WINDOW_MS / 1000)
}

// Chromium's microphone delivers a moment of silence before the file starts.
function readInputLoudness () {
  return [...new Array(1000 / WINDOW_MS).fill(0), ...readLoudness(preview.microphoneWavPath)]
}

describe('speech that is recorded, paused, resumed and stopped', () => {
  let app, recording, audioPath, partMatches, firstPartLength

  before(async () => {
    app = await openApp(preview)
    await app.pressButton('Record')
    await app.waitForElapsedMs(PART_DURATION_MS)
    await app.pressButton('Pause')
    await app.page.waitForTimeout(PAUSE_DURATION_MS)
    firstPartLength = Math.round((await app.getState()).meter.elapsedMs / WINDOW_MS)
    await app.pressButton('Resume')
    await app.waitForElapsedMs(2 * PART_DURATION_MS)
    await app.pressButton('Stop')
    await app.page.getByRole('textbox', { name: 'Name' }).fill('Interview')
    await app.pressButton('Save')

    ;[recording] = await app.waitForJoins()
    audioPath = await app.copyAudioFile(recording)
    const loudness = readLoudness(audioPath)
    const inputLoudness = readInputLoudness()
    partMatches = [loudness.slice(0, firstPartLength), loudness.slice(firstPartLength)].map(part => findBestMatch(inputLoudness, part))
  })

  test('is AAC in MP4 with the format of the preset and the listed duration', () => {
    assert.deepEqual(probeAudio(audioPath), {
      containerName: 'QuickTime / MOV',
      codecName: 'aac',
      profile: 'LC',
      sampleRateHz: 44100,
      channels: 2,
      durationMs: recording.durationMs
    })
  })

  test('has the loudness of the input before and after the pause', context => {
    context.diagnostic(JSON.stringify(partMatches))
    for (const { correlation } of partMatches) assert.ok(correlation > MIN_CORRELATION, `correlation is ${correlation}`)
  })

  test('lacks the paused part', () => {
    const gapMs = (partMatches[1].startIndex - partMatches[0].startIndex - firstPartLength) * WINDOW_MS

    assert.ok(gapMs > PAUSE_DURATION_MS - 200, `gapMs is ${gapMs}`)
  })

  test('is drawn with its true waveform', async context => {
    const path = await app.page.getByRole('slider', { name: 'Position', exact: true }).locator('path').first().getAttribute('d')
    const barHeights = Array.from(path.matchAll(/v([\d.]+)/g), match => Number(match[1]))
    const { samples } = decodeToPcm(audioPath, ANALYSIS_FORMAT)

    const correlation = computeCorrelation(barHeights, computeLoudness(samples, (samples.length - 1) / barHeights.length).slice(0, barHeights.length))

    context.diagnostic(`correlation: ${correlation.toFixed(3)}`)
    assert.ok(correlation > 0.7, `correlation is ${correlation}`)
  })

  test('is shared as <name>.m4a', async () => {
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Share')])

    assert.equal(download.suggestedFilename(), 'Interview.m4a')
  })

  test('plays after a reload', async () => {
    await app.page.reload()
    await app.getRow('Interview').click()

    await app.pressButton('Play')

    await app.waitForAudioPosition(1000)
    assert.equal((await app.readAudioElement()).isPaused, false)
  })
})

test('a reload during a recording recovers the speech up to that moment', async () => {
  const app = await openApp(preview)
  await app.pressButton('Record')
  await app.waitForElapsedMs(PART_DURATION_MS)

  await app.page.reload()
  await app.pressButton('Keep')

  const [recording] = await app.waitForJoins()
  const { correlation } = findBestMatch(readInputLoudness(), readLoudness(await app.copyAudioFile(recording)))
  assert.ok(recording.durationMs > PART_DURATION_MS - 500, `durationMs is ${recording.durationMs}`)
  assert.ok(correlation > MIN_CORRELATION, `correlation is ${correlation}`)
})
