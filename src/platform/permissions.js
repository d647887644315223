// Every call asks the system again: Android also reports `blocked` for a dismissed dialog, so no result is cached.
export function createPermissions ({ reactNativePermissions, platformName }) {
  const { PERMISSIONS, RESULTS } = reactNativePermissions
  const microphonePermission = platformName === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO

  return {
    async requestMicrophone () {
      return await reactNativePermissions.request(microphonePermission) === RESULTS.GRANTED
    },
    async requestNotifications () {
      const { status } = await reactNativePermissions.requestNotifications(['alert'])
      return status === RESULTS.GRANTED || status === RESULTS.LIMITED
    },
    openSettings: () => reactNativePermissions.openSettings('application')
  }
}
