// Drives the preview in Chromium, with real encoding, storage and playback.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { after } from 'node:test'

import { launchChromium } from '#dev/automation/chromium.js'
import { startPreviewServer } from '#dev/automation/preview-server.js'

export const PHONE_VIEWPORT = { width: 390, height: 844 }

/** Starts the server and the browser for one test file. createMicrophoneWav(path) supplies the microphone. */
export async function startPreview ({ createMicrophoneWav } = {}) {
  const outputDirectory = mkdtempSync(`${tmpdir()}/hushtape-e2e-`)
  const microphoneWavPath = createMicrophoneWav && `${outputDirectory}/microphone.wav`
  createMicrophoneWav?.(microphoneWavPath)
  const browser = await launchChromium({ microphoneWavPath })
  const server = await startPreviewServer()

  after(async () => {
    await browser.close()
    await server.close()
    rmSync(outputDirectory, { recursive: true })
  })

  return { browser, url: server.url, outputDirectory, microphoneWavPath }
}

/** Opens a fresh install of the app. */
export async function openApp ({ browser, url, outputDirectory }) {
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT })
  await page.goto(`${url}/app.html`)
  const getState = () => page.evaluate(() => window.hushtape.store.getState())
  const getButton = name => page.getByRole('button', { name, exact: true })

  return {
    page,
    getState,
    getButton,
    pressButton: name => getButton(name).click(),
    getRow: name => page.getByRole('button', { name: new RegExp(`^${name},`) }),

    waitForElapsedMs: elapsedMs => page.waitForFunction(
      minElapsedMs => window.hushtape.store.getState().meter.elapsedMs >= minElapsedMs, elapsedMs, { timeout: elapsedMs + 30_000 }
    ),

    /** Resolves with the rows once every one of recordingCount recordings is joined. */
    async waitForJoins (recordingCount = 1) {
      await page.waitForFunction(expectedCount => {
        const { recordings, segments } = window.hushtape.store.getState().library
        return recordings.filter(row => row.filePath).length === expectedCount && segments.length === 0
      }, recordingCount)
      return (await getState()).library.recordings
    },

    hasFile: filePath => page.evaluate(path => {
      const { fileSystem } = window.hushtape.services
      return fileSystem.exists(`${fileSystem.dataDirectory}/${path}`)
    }, filePath),

    /** Copies the audio of a row to the disk, for ffmpeg, and resolves with its path. */
    async copyAudioFile ({ id, filePath }) {
      const base64 = await page.evaluate(path => {
        const { fileSystem } = window.hushtape.services
        return fileSystem.readFile(`${fileSystem.dataDirectory}/${path}`, 'base64')
      }, filePath)
      writeFileSync(`${outputDirectory}/${id}.m4a`, base64, 'base64')
      return `${outputDirectory}/${id}.m4a`
    },

    /** What the audio element itself reports, as opposed to the store. */
    readAudioElement: () => page.evaluate(() => {
      const { currentTime, playbackRate, paused } = window.hushtape.services.AudioPlayer.getAudioElement()
      return { positionMs: currentTime * 1000, playbackRate, isPaused: paused, measuredAtMs: performance.now() }
    }),

    waitForAudioPosition: positionMs => page.waitForFunction(
      minSeconds => window.hushtape.services.AudioPlayer.getAudioElement().currentTime > minSeconds, positionMs / 1000
    )
  }
}
