// Opens every scenario once and audits it.
import assert from 'node:assert/strict'
import { before, test } from 'node:test'

import axe from 'axe-core'

import { listScenarioNames, openScenario } from '#dev/automation/scenario-page.js'
import { PHONE_VIEWPORT, startPreview } from '#test/e2e/support/browser-app.js'

const MIN_TARGET_SIZE = 48
const ANIMATION_DURATION_MS = 450
const CONTROL_SELECTOR = 'button, input, [role=button], [role=switch], [role=radio], [role=checkbox], [role=slider]'

const preview = await startPreview()
const findings = { violations: [], smallTargets: [], externalUrls: [], pageErrors: [], renderErrors: [] }

// On a phone an aria-hidden view cannot take the focus. In a browser that takes the inert attribute.
function makeHiddenViewsInert () {
  for (const element of document.querySelectorAll('[aria-hidden=true]')) element.inert = true
}

async function listSeriousViolations () {
  const { violations } = await window.axe.run('#root', { resultTypes: ['violations'] })
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} ${html.slice(0, 160)}`))
}

function listSmallTargets ({ selector, minSize }) {
  return [...document.querySelectorAll(selector)]
    .filter(element => element.checkVisibility() && !element.closest('[inert]') && !element.disabled && element.ariaDisabled !== 'true')
    .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
    .map(element => `${element.ariaLabel} is ${element.offsetWidth} x ${element.offsetHeight}`)
}

async function auditScenario (context, name) {
  const addFindings = (kind, descriptions) => findings[kind].push(...descriptions.map(description => `${name}: ${description}`))
  const page = await context.newPage()
  page.on('pageerror', error => addFindings('pageErrors', [error.message]))
  page.on('request', request => {
    if (new URL(request.url()).origin !== preview.url) addFindings('externalUrls', [request.url()])
  })
  await openScenario({ page, url: preview.url, name })
  await page.waitForTimeout(ANIMATION_DURATION_MS)
  if (await page.getByRole('button', { name: 'Share error report' }).isVisible()) findings.renderErrors.push(name)
  await page.evaluate(makeHiddenViewsInert)
  await page.evaluate(axe.source)
  addFindings('violations', await page.evaluate(listSeriousViolations))
  addFindings('smallTargets', await page.evaluate(listSmallTargets, { selector: CONTROL_SELECTOR, minSize: MIN_TARGET_SIZE }))
  await page.close()
}

before(async () => {
  const names = await listScenarioNames(preview)
  assert.ok(names.length > 0, 'The preview lists no scenario')
  await Promise.all([0, 1].map(async workerIndex => {
    const context = await preview.browser.newContext({ viewport: PHONE_VIEWPORT })
    for (const name of names.filter((_, index) => index % 2 === workerIndex)) await auditScenario(context, name)
  }))
})

test('axe-core finds no serious violation in any scenario', () => assert.deepEqual(findings.violations, []))

test('every enabled control has a 48-point target', () => assert.deepEqual(findings.smallTargets, []))

test('no scenario makes a request beyond the preview server', () => assert.deepEqual(findings.externalUrls, []))

test('no scenario throws an uncaught error', () => assert.deepEqual(findings.pageErrors, []))

test('only the scenario of the error page reaches the error boundary', () => assert.deepEqual(findings.renderErrors, ['app-unexpected-error']))
