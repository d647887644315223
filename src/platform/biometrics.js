const BIOMETRY_TYPE_BY_LIBRARY_NAME = { Biometrics: 'fingerprint', TouchID: 'touchId', FaceID: 'faceId' }

// The library rejects for lockout, missing enrollment and a system cancel. Each of them means "use the PIN".
export function createBiometrics ({ ReactNativeBiometrics }) {
  // The phone's own passcode must not open the app.
  const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false })

  return {
    async getBiometryType () {
      try {
        const { available, biometryType } = await sensor.isSensorAvailable()
        return available ? BIOMETRY_TYPE_BY_LIBRARY_NAME[biometryType] ?? null : null
      } catch {
        return null
      }
    },
    async authenticateUser ({ promptMessage, cancelButtonText }) {
      try {
        const { success } = await sensor.simplePrompt({ promptMessage, cancelButtonText })
        return success === true
      } catch {
        return false
      }
    }
  }
}
