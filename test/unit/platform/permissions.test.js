import { createPermissions } from '#platform/permissions.js'

function createTestPermissions ({ platformName = 'android', status = 'granted' }) {
  const library = {
    PERMISSIONS: { IOS: { MICROPHONE: 'ios.microphone' }, ANDROID: { RECORD_AUDIO: 'android.record_audio' } },
    RESULTS: { GRANTED: 'granted', LIMITED: 'limited' },
    request: jest.fn(async () => status),
    requestNotifications: async () => ({ status }),
    openSettings: jest.fn()
  }
  return { library, permissions: createPermissions({ reactNativePermissions: library, platformName }) }
}

test.each([['ios', 'ios.microphone'], ['android', 'android.record_audio']])('%s requests %s', async (platformName, expectedPermission) => {
  const { library, permissions } = createTestPermissions({ platformName })

  await permissions.requestMicrophone()

  expect(library.request.mock.calls).toEqual([[expectedPermission]])
})

test.each([
  ['requestMicrophone', 'granted', true],
  ['requestMicrophone', 'denied', false],
  ['requestMicrophone', 'blocked', false],
  ['requestMicrophone', 'unavailable', false],
  ['requestNotifications', 'granted', true],
  ['requestNotifications', 'limited', true],
  ['requestNotifications', 'blocked', false]
])('%s maps %s to %s', async (methodName, status, expected) => {
  expect(await createTestPermissions({ status }).permissions[methodName]()).toBe(expected)
})

test('a blocked microphone is requested again', async () => {
  const { library, permissions } = createTestPermissions({})
  library.request.mockResolvedValueOnce('blocked')

  expect([await permissions.requestMicrophone(), await permissions.requestMicrophone()]).toEqual([false, true])
})

test('openSettings opens the page of the app, even when used as a press handler', async () => {
  const { library, permissions } = createTestPermissions({})

  await permissions.openSettings({ nativeEvent: {} })

  expect(library.openSettings.mock.calls).toEqual([['application']])
})
