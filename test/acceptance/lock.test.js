import { screen } from '@testing-library/react-native'

import { COOLDOWN_MS } from '#core/lock/pin-sagas.js'
import { TEST_PIN } from '#dev/test-pin.js'
import { submitPin, submitWrongPins } from '#test/support/lock-controls.js'
import { advanceTime, createRecording } from '#test/support/render-app.jsx'
import { pressControl, renderSettings } from '#test/support/settings-controls.js'

test('12. five wrong PINs after a relaunch start a 30 s cooldown, after which the correct PIN opens the Library', async () => {
  const firstApp = await renderSettings({ recordings: [createRecording({ name: 'Alpha', durationMs: 1000 })] })
  await pressControl('switch', 'App lock')
  await submitPin(TEST_PIN)
  await submitPin(TEST_PIN)
  const app = await firstApp.relaunch()

  await submitWrongPins(5)
  expect(screen.getByText('Try again in 0:30')).toBeOnTheScreen()

  await advanceTime(COOLDOWN_MS - 1)
  await submitPin(TEST_PIN)
  expect(app.queryRow('Alpha')).toBeNull()

  await advanceTime(1)
  await submitPin(TEST_PIN)
  expect(app.getRow('Alpha')).toBeOnTheScreen()
})
