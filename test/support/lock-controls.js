import { fireEvent, screen } from '@testing-library/react-native'

import { runAndSettle } from './render-app.jsx'

export const WRONG_PIN = '1111'

// A query by role and name costs several times as much as one by label, and a test presses dozens of keys.
function pressKeys (labels) {
  return runAndSettle(() => {
    for (const label of labels) fireEvent.press(screen.getByLabelText(label))
  })
}

export function enterDigits (digits) {
  return pressKeys([...digits])
}

export async function submitPin (pin) {
  await enterDigits(pin)
  await pressKeys(['Submit PIN'])
}

export async function submitWrongPins (attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) await submitPin(WRONG_PIN)
}
