import { createBiometrics } from '#platform/biometrics.js'

const PROMPT = { promptMessage: 'Unlock Hushtape', cancelButtonText: 'Use PIN' }

function createTestBiometrics (sensor) {
  const ReactNativeBiometrics = jest.fn().mockImplementation(() => sensor)
  return { ReactNativeBiometrics, biometrics: createBiometrics({ ReactNativeBiometrics }) }
}

test.each([
  [{ available: true, biometryType: 'Biometrics' }, 'fingerprint'],
  [{ available: true, biometryType: 'TouchID' }, 'touchId'],
  [{ available: true, biometryType: 'FaceID' }, 'faceId'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null]
])('the sensor %j has the type %s', async (sensorInfo, expectedType) => {
  const { biometrics } = createTestBiometrics({ isSensorAvailable: async () => sensorInfo })

  expect(await biometrics.getBiometryType()).toBe(expectedType)
})

test('a sensor error means no biometrics', async () => {
  const { biometrics } = createTestBiometrics({ isSensorAvailable: () => Promise.reject(new Error('unavailable')) })

  expect(await biometrics.getBiometryType()).toBeNull()
})

test.each([
  ['a match', async () => ({ success: true }), true],
  ['a cancel', async () => ({ success: false, error: 'User cancellation' }), false],
  ['a lockout', () => Promise.reject(new Error('Too many attempts')), false]
])('only a match authenticates: %s', async (_, simplePrompt, expected) => {
  expect(await createTestBiometrics({ simplePrompt }).biometrics.authenticateUser(PROMPT)).toBe(expected)
})

test('the prompt has the given text and does not accept the device passcode', async () => {
  const simplePrompt = jest.fn(async () => ({ success: true }))
  const { ReactNativeBiometrics, biometrics } = createTestBiometrics({ simplePrompt })

  await biometrics.authenticateUser(PROMPT)

  expect(simplePrompt).toHaveBeenCalledWith(PROMPT)
  expect(ReactNativeBiometrics).toHaveBeenCalledWith({ allowDeviceCredentials: false })
})
