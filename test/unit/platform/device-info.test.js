import { createDeviceInfo } from '#platform/device-info.js'
import appConfig from '../../../app.json'
import packageManifest from '../../../package.json'

test.each([
  [{ OS: 'android', Version: 35, constants: { Release: '15' } }, 'Android', '15'],
  [{ OS: 'ios', Version: '18.2', constants: { systemName: 'iOS' } }, 'iOS', '18.2']
])('%j is described as %s %s', (Platform, osName, osVersion) => {
  expect(createDeviceInfo({ Platform, appVersion: '2.1.0' })).toEqual({ appVersion: '2.1.0', osName, osVersion })
})

test('the version in app.json, which the app reports, is the package version', () => {
  expect(appConfig.version).toBe(packageManifest.version)
})
