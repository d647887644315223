import { fireEvent, screen } from '@testing-library/react-native'

import { TEST_PIN } from '#dev/test-pin.js'

import { submitPin } from './lock-controls.js'
import { renderApp, runAndSettle } from './render-app.jsx'

/** Takes the options of renderApp, and unlocks with TEST_PIN when the settings enable the lock. */
export async function renderSettings (options) {
  const app = await renderApp(options)
  if (options?.settings?.lockEnabled) await submitPin(TEST_PIN)
  await app.pressButton('Settings')
  return app
}

/** The accessible name of a row is its label, followed by its value and description. */
export function getControl (role, label) {
  return screen.getByRole(role, { name: new RegExp(`^${label}(,|$)`) })
}

export function pressControl (role, label) {
  return runAndSettle(() => fireEvent.press(getControl(role, label)))
}

export async function pickOption (rowLabel, optionLabel) {
  await pressControl('button', rowLabel)
  await pressControl('radio', optionLabel)
}
