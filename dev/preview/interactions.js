// Helpers with which a scenario reaches state that lives in components. A `name` is an accessible name, given as a
// RegExp or as a string; a string matches without case, exactly if possible and otherwise as a prefix.

const POLL_INTERVAL_MS = 20
const WAIT_TIMEOUT_MS = 10_000
const LONG_PRESS_DURATION_MS = 700
const SETTLE_DURATION_MS = 500
const DRAG_STEP_COUNT = 10
const CONTROL_ROLES = ['button', 'link', 'menuitem', 'radio', 'checkbox', 'switch', 'tab', 'slider', 'option']
const CONTROL_SELECTOR = ['button', 'input', 'textarea', '[tabindex="0"]', ...CONTROL_ROLES.map(role => `[role="${role}"]`)].join()
const UNAVAILABLE_SELECTOR = ':disabled, [aria-disabled="true"], [aria-hidden="true"], [inert]'

export function waitForDuration (durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs))
}

/** Resolves with the first truthy result of `getResult`. */
export async function waitUntil (getResult, description = String(getResult)) {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS
  while (performance.now() < deadlineMs) {
    const result = await getResult()
    if (result) return result
    await waitForDuration(POLL_INTERVAL_MS)
  }
  throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting for ${description}`)
}

export function waitForText (text) {
  return waitUntil(() => document.body.textContent.includes(text), `the text "${text}"`)
}

function getAccessibleName (element) {
  const textWithoutIcons = element.textContent.replace(/\p{Private_Use}/gu, '')
  return (element.ariaLabel ?? element.placeholder ?? textWithoutIcons).trim()
}

// Dialogs and menus are rendered last, so the last match is the topmost control.
function queryControl (name, selector) {
  const controls = [...document.querySelectorAll(selector)].filter(element => !element.closest(UNAVAILABLE_SELECTOR))
  const findLastMatch = isMatch => controls.findLast(element => isMatch(getAccessibleName(element)))
  if (name instanceof RegExp) return findLastMatch(text => name.test(text))
  const expectedText = name.toLowerCase()
  return findLastMatch(text => text.toLowerCase() === expectedText) ?? findLastMatch(text => text.toLowerCase().startsWith(expectedText))
}

export function findControl (name, selector = CONTROL_SELECTOR) {
  return waitUntil(() => queryControl(name, selector), `an enabled control named "${name}"`)
}

// Press and gesture handlers are attached in effects, and a control may still be moving when it first appears.
async function findSettledControl (name) {
  await findControl(name)
  await waitForDuration(SETTLE_DURATION_MS)
  return findControl(name)
}

function dispatchPointer (element, phase, xFraction) {
  const { left, top, width, height } = element.getBoundingClientRect()
  const eventOptions = { bubbles: true, cancelable: true, clientX: left + width * xFraction, clientY: top + height / 2, buttons: phase === 'up' ? 0 : 1 }
  element.dispatchEvent(new PointerEvent(`pointer${phase}`, { ...eventOptions, pointerId: 1, pointerType: 'mouse', isPrimary: true }))
  element.dispatchEvent(new MouseEvent(`mouse${phase}`, eventOptions))
}

export async function pressButton (name) {
  (await findControl(name)).click()
  await waitForDuration(POLL_INTERVAL_MS)
}

export async function longPressButton (name) {
  const control = await findSettledControl(name)
  dispatchPointer(control, 'down', 0.5)
  await waitForDuration(LONG_PRESS_DURATION_MS)
  dispatchPointer(control, 'up', 0.5)
}

/** Drags horizontally between two fractions of the control's width. With `isReleased` false the pointer stays down. */
export async function dragControl (name, { startFraction, endFraction, isReleased = false }) {
  const control = await findSettledControl(name)
  const initialBounds = control.getBoundingClientRect()
  const dispatchAt = (phase, fraction) => {
    const displacementFraction = (control.getBoundingClientRect().left - initialBounds.left) / initialBounds.width
    dispatchPointer(control, phase, fraction - displacementFraction)
  }
  dispatchAt('down', startFraction)
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
    await waitForDuration(POLL_INTERVAL_MS)
    dispatchAt('move', startFraction + (endFraction - startFraction) * stepIndex / DRAG_STEP_COUNT)
  }
  if (isReleased) dispatchAt('up', endFraction)
}

/** Replaces the content of a text field. */
export async function typeText (name, text) {
  const field = await findControl(name, 'input, textarea')
  field.focus()
  field.select()
  document.execCommand('insertText', false, text)
  await waitForDuration(POLL_INTERVAL_MS)
}

export async function scrollToControl (name) {
  (await findControl(name)).scrollIntoView({ block: 'center' })
}
