export function createFakeDeviceInfo (overrides) {
  return { appVersion: '1.0.0', osName: 'Android', osVersion: '16', ...overrides }
}
