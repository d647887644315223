// npm run screenshots -- [--filter <regex>] [--size 320x568] [--theme light|dark] [--text-scale 2] [--output <directory>]
import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { launchChromium } from '#dev/automation/chromium.js'
import { writeContactSheet } from '#dev/automation/contact-sheet.js'
import { startPreviewServer } from '#dev/automation/preview-server.js'
import { listScenarioNames, openScenario } from '#dev/automation/scenario-page.js'

const WORKER_COUNT = 2
const ANIMATION_DURATION_MS = 450
const MAX_SHEET_WIDTH_PX = 2000
const MAX_SCREENS_PER_SHEET = 5

const { values: options } = parseArgs({
  options: {
    filter: { type: 'string', default: '' },
    size: { type: 'string', default: '390x844' },
    theme: { type: 'string' },
    'text-scale': { type: 'string' },
    output: { type: 'string', default: 'screenshots' }
  }
})
const [width, height] = options.size.split('x').map(Number)
const viewport = { width, height }
const themes = options.theme ? [options.theme] : ['light', 'dark']
const textScale = options['text-scale']
const variantSuffix = `${options.size}${textScale ? `-text-${textScale}` : ''}`

function reportError (name, message) {
  console.error(`${name}: ${message}`)
  process.exitCode = 1
}

const printedMessages = new Set()

function printConsoleError (name, message) {
  if (message.type() !== 'error' || printedMessages.has(message.text())) return
  printedMessages.add(message.text())
  console.error(`${name}: ${message.text()}`)
}

async function captureScenario ({ context, url, name }) {
  const page = await context.newPage()
  page.on('pageerror', error => reportError(name, error.stack))
  page.on('console', message => printConsoleError(name, message))
  await openScenario({ page, url, name, textScale }).catch(error => reportError(name, error.message))

  const pngByTheme = {}
  for (const theme of themes) {
    await page.emulateMedia({ colorScheme: theme })
    await page.waitForTimeout(ANIMATION_DURATION_MS)
    pngByTheme[theme] = await page.screenshot({ path: join(options.output, `${name}-${theme}-${variantSuffix}.png`) })
  }
  await page.close()
  return pngByTheme
}

async function captureScenarios ({ browser, url, names }) {
  const captureByName = {}
  const remainingNames = [...names]
  await Promise.all(Array.from({ length: WORKER_COUNT }, async () => {
    const context = await browser.newContext({ viewport, colorScheme: themes[0] })
    while (remainingNames.length > 0) {
      const name = remainingNames.shift()
      captureByName[name] = await captureScenario({ context, url, name })
    }
  }))
  return captureByName
}

async function writeContactSheets ({ browser, names, captureByName }) {
  const page = await browser.newPage({ viewport })
  const screensPerSheet = Math.max(1, Math.min(MAX_SCREENS_PER_SHEET, Math.floor(MAX_SHEET_WIDTH_PX / width)))
  for (const theme of themes) {
    for (let startIndex = 0; startIndex < names.length; startIndex += screensPerSheet) {
      const screenshots = names.slice(startIndex, startIndex + screensPerSheet).map(name => ({ label: name, png: captureByName[name][theme] }))
      const outputPath = join(options.output, `sheet-${names[startIndex]}-${theme}-${variantSuffix}.png`)
      await writeContactSheet({ page, screenshots, viewport, outputPath })
      console.log(outputPath)
    }
  }
}

const server = await startPreviewServer()
try {
  const browser = await launchChromium()
  try {
    const names = (await listScenarioNames({ browser, url: server.url })).filter(name => new RegExp(options.filter).test(name))
    if (names.length === 0) throw new Error(`filter must match a scenario name, received "${options.filter}"`)
    await mkdir(options.output, { recursive: true })
    const captureByName = await captureScenarios({ browser, url: server.url, names })
    await writeContactSheets({ browser, names, captureByName })
  } finally {
    await browser.close()
  }
} finally {
  await server.close()
}
