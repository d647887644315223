import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { chromium } from 'playwright-core'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const BASE_FLAGS = ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync']

function findChromiumPath () {
  const candidatePaths = process.env.PATH.split(delimiter).flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(path => existsSync(path))
  if (!executablePath) throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')} and CHROMIUM_PATH is not set`)
  return executablePath
}

/** Resolves with a headless Playwright browser. The WAV file at `microphoneWavPath` becomes its microphone. */
export function launchChromium ({ microphoneWavPath, flags = [] } = {}) {
  const microphoneFlags = microphoneWavPath
    ? ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream', `--use-file-for-fake-audio-capture=${microphoneWavPath}`]
    : []
  return chromium.launch({ executablePath: findChromiumPath(), args: [...BASE_FLAGS, ...microphoneFlags, ...flags] })
}
