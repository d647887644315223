// The recording is two minutes of real AAC speech with long pauses, which the app recovers from its segments.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { before, test } from 'node:test'

import { openApp, startPreview } from '#test/e2e/support/browser-app.js'
import { listPackets, writeAudioFile } from '#test/e2e/support/ffmpeg.js'
import { addNoise, computeFramePeaks, createSpeech, SENTENCES } from '#test/e2e/support/speech.js'

const SAMPLE_RATE_HZ = 44100
const DURATION_SECONDS = 120
const UNDO_TIMEOUT_MS = 5000

const preview = await startPreview()
let speech, segmentFiles

before(() => {
  const parts = [...SENTENCES, ...SENTENCES, ...SENTENCES].map(text => ({ text, pauseMs: 6000 }))
  speech = createSpeech({ parts, sampleRateHz: SAMPLE_RATE_HZ })
  const samples = addNoise({ samples: speech.samples.subarray(0, DURATION_SECONDS * SAMPLE_RATE_HZ), sampleRateHz: SAMPLE_RATE_HZ, rmsDbfs: -60 })
  const outputPath = `${preview.outputDirectory}/speech.aac`
  writeAudioFile({ samples, sampleRateHz: SAMPLE_RATE_HZ, bitrateKbps: 64, outputPath })
  segmentFiles = { 'segment-00000.aac': readFileSync(outputPath, 'base64'), 'segment-00000.peaks': btoa(computeFramePeaks(samples)) }
})

async function openLibraryWithSpeech (context) {
  const app = await openApp(preview)
  context.after(() => app.page.close())
  await app.getButton('Record').waitFor()
  await app.page.evaluate(async base64ByFileName => {
    const { fileSystem } = window.hushtape.services
    const directory = `${fileSystem.dataDirectory}/recordings/speech`
    await fileSystem.mkdir(directory)
    for (const [fileName, base64] of Object.entries(base64ByFileName)) {
      await fileSystem.writeFile(`${directory}/upload`, base64, 'base64')
      await fileSystem.commitFile(`${directory}/upload`, `${directory}/${fileName}`)
    }
  }, segmentFiles)
  await app.page.reload()
  await app.pressButton('Keep')
  const [recording] = await app.waitForJoins()
  return { ...app, recording, row: app.getRow('Recording .*') }
}

async function openPlayerWithSpeech (context) {
  const app = await openLibraryWithSpeech(context)
  await app.row.click()
  return app
}

async function tapWaveform ({ page, recording }, positionMs) {
  const waveform = page.getByRole('slider', { name: 'Position', exact: true })
  await waveform.hover()
  const { width, height } = await waveform.boundingBox()
  await waveform.click({ position: { x: width * positionMs / recording.durationMs, y: height / 2 } })
}

async function swipeRowAway ({ page, row }) {
  await row.hover()
  const { x, y, width, height } = await row.boundingBox()
  await page.mouse.move(x + width - 10, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + 10, y + height / 2, { steps: 12 })
  await page.mouse.up()
  await page.getByRole('button', { name: /^Undo/ }).waitFor()
}

test('6. from 0:30, forward once and back twice plays from 0:20', async context => {
  const app = await openPlayerWithSpeech(context)
  await tapWaveform(app, 30_400)

  for (const name of ['Forward 10 seconds', 'Back 10 seconds', 'Back 10 seconds']) await app.pressButton(name)

  assert.equal(await app.page.getByRole('timer').textContent(), '00:20')
  await app.pressButton('Play')
  await app.waitForAudioPosition(0)
  const { positionMs } = await app.readAudioElement()
  assert.ok(positionMs >= 20_000 && positionMs < 25_000, `positionMs is ${positionMs}`)
})

test('7. two taps on the speed chip play the audio at 2x, and a third at 1x', async context => {
  const app = await openPlayerWithSpeech(context)
  await app.pressButton('Play')
  await app.waitForAudioPosition(0)

  const playbackRates = []
  for (const [name, nextName] of [['Speed 1x', 'Speed 1.5x'], ['Speed 1.5x', 'Speed 2x'], ['Speed 2x', 'Speed 1x']]) {
    await app.pressButton(name)
    await app.getButton(nextName).waitFor()
    playbackRates.push((await app.readAudioElement()).playbackRate)
  }

  assert.deepEqual(playbackRates, [1.5, 2, 1])
})

test('10. Undo after a swipe keeps the recording and its file', async context => {
  const app = await openLibraryWithSpeech(context)
  await swipeRowAway(app)

  await app.page.getByRole('button', { name: /^Undo/ }).click()
  await app.page.waitForTimeout(UNDO_TIMEOUT_MS)

  assert.equal(await app.row.isVisible(), true)
  assert.equal(await app.hasFile(app.recording.filePath), true)
})

test('10. a swipe without Undo removes the file after the timeout', async context => {
  const app = await openLibraryWithSpeech(context)

  await swipeRowAway(app)

  assert.equal(await app.hasFile(app.recording.filePath), true)
  await app.waitForJoins(0)
  assert.equal(await app.hasFile(app.recording.filePath), false)
})

test('skip silence moves the audio from the start of a pause to just before the next sentence', async context => {
  const app = await openPlayerWithSpeech(context)
  const [pause] = speech.pauseRanges
  await app.page.getByRole('switch', { name: 'Skip silence' }).click()
  await tapWaveform(app, pause.startMs - 1000)
  await app.page.evaluate(() => {
    const audio = window.hushtape.services.AudioPlayer.getAudioElement()
    window.seekTargetsMs = []
    audio.addEventListener('seeking', () => window.seekTargetsMs.push(audio.currentTime * 1000))
  })

  await app.pressButton('Play')
  await app.waitForAudioPosition(pause.endMs)

  const marginMs = pause.endMs - await app.page.evaluate(() => window.seekTargetsMs.at(-1))
  assert.ok(marginMs > 0 && marginMs < 600, `marginMs is ${marginMs}`)
})

test('a tap on a bookmark moves the audio to it', async context => {
  const app = await openPlayerWithSpeech(context)
  await tapWaveform(app, 90_000)
  await app.pressButton('Bookmark')
  await tapWaveform(app, 10_000)
  await app.pressButton('Play')

  await app.page.getByRole('button', { name: /, Bookmark 1$/ }).click()

  await app.waitForAudioPosition(89_000)
  assert.ok((await app.readAudioElement()).positionMs < 95_000)
})

test('dragging a trim handle saves the original frames from that position on', async context => {
  const app = await openPlayerWithSpeech(context)
  await app.pressButton('Trim')
  await app.page.getByRole('slider', { name: /start/i }).hover()
  await app.page.mouse.down()
  await app.page.mouse.move(195, (await app.page.getByRole('slider', { name: /start/i }).boundingBox()).y + 20, { steps: 12 })
  await app.page.mouse.up()
  const { startMs } = (await app.getState()).trim.range

  await app.pressButton('Save as new recording')

  const [originalPath, trimmedPath] = await Promise.all((await app.waitForJoins(2)).map(app.copyAudioFile))
  const expectedPackets = listPackets(originalPath).slice(Math.round(startMs / 1000 * SAMPLE_RATE_HZ / 1024))
  assert.ok(startMs > 40_000, `startMs is ${startMs}`)
  assert.deepEqual(listPackets(trimmedPath).map(({ hash }) => hash), expectedPackets.map(({ hash }) => hash))
})
