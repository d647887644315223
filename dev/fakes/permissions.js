export function createFakePermissions ({ isMicrophoneGranted = true, areNotificationsGranted = true } = {}) {
  const requests = []
  let openSettingsCount = 0

  return {
    async requestMicrophone () {
      requests.push('microphone')
      return isMicrophoneGranted
    },
    async requestNotifications () {
      requests.push('notifications')
      return areNotificationsGranted
    },
    async openSettings () { openSettingsCount += 1 },

    setMicrophoneGranted (isGranted) { isMicrophoneGranted = isGranted },
    setNotificationsGranted (isGranted) { areNotificationsGranted = isGranted },
    getRequests: () => [...requests],
    getOpenSettingsCount: () => openSettingsCount
  }
}
