export function createDeviceInfo ({ Platform, appVersion }) {
  // On Android, Platform.Version is the API level, not the version that the user knows.
  return Platform.OS === 'ios'
    ? { appVersion, osName: Platform.constants.systemName, osVersion: Platform.Version }
    : { appVersion, osName: 'Android', osVersion: Platform.constants.Release }
}
