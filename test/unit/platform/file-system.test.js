import { createFileSystem } from '#platform/file-system.js'

const PASSED_THROUGH_CALLS = [
  ['readFile', ['/a', 'base64']],
  ['read', ['/a', 8, 16, 'base64']],
  ['writeFile', ['/a', 'AA==', 'base64']],
  ['appendFile', ['/a', 'AA==', 'base64']],
  ['write', ['/a', 'AA==', 4, 'base64']],
  ['stat', ['/a']],
  ['exists', ['/a']],
  ['readDir', ['/a']],
  ['unlink', ['/a']],
  ['copyFile', ['/a', '/b']]
]

function createTestFileSystem ({ platformName = 'ios', storageModule, ...libraryMethods } = {}) {
  const reactNativeFs = {
    LibraryDirectoryPath: '/app/Library',
    DocumentDirectoryPath: '/app/Documents',
    CachesDirectoryPath: '/app/Caches',
    ...libraryMethods
  }
  return createFileSystem({ reactNativeFs, storageModule, platformName })
}

test.each([['ios', '/app/Library/hushtape'], ['android', '/app/Documents/hushtape']])('the data directory on %s is private', (platformName, dataDirectory) => {
  expect(createTestFileSystem({ platformName })).toMatchObject({ dataDirectory, cacheDirectory: '/app/Caches' })
})

test.each(PASSED_THROUGH_CALLS)('%s passes its parameters to the library', async (methodName, parameters) => {
  const fileSystem = createTestFileSystem({ [methodName]: async (...receivedParameters) => receivedParameters })

  expect(await fileSystem[methodName](...parameters)).toEqual(parameters)
})

test('reading zero bytes gives an empty string, not the rest of the file', async () => {
  const fileSystem = createTestFileSystem({ read: async () => 'cmVzdA==' })

  expect(await fileSystem.read('/a', 0, 4, 'base64')).toBe('')
})

test('creating a nested directory also excludes the data directory from backup', async () => {
  const mkdir = jest.fn()
  const expectedOptions = { NSURLIsExcludedFromBackupKey: true, NSFileProtectionKey: 'NSFileProtectionCompleteUntilFirstUserAuthentication' }

  await createTestFileSystem({ mkdir }).mkdir('/app/Library/hushtape/recordings')

  expect(mkdir.mock.calls).toEqual([['/app/Library/hushtape', expectedOptions], ['/app/Library/hushtape/recordings', expectedOptions]])
})

test('moveFile moves to a free destination', async () => {
  const moveFile = jest.fn()

  await createTestFileSystem({ exists: async () => false, moveFile }).moveFile('/a', '/b')

  expect(moveFile.mock.calls).toEqual([['/a', '/b']])
})

test('moveFile never replaces an existing destination', async () => {
  const moveFile = jest.fn()
  const fileSystem = createTestFileSystem({ platformName: 'android', exists: async path => path === '/b', moveFile })

  await expect(fileSystem.moveFile('/a', '/b')).rejects.toMatchObject({ code: 'EEXIST' })
  expect(moveFile).not.toHaveBeenCalled()
})

test.each([['commitFile', ['/tmp/a', '/a']], ['getAvailableBytes', []]])('%s uses the native storage module', async (methodName, parameters) => {
  const fileSystem = createTestFileSystem({ storageModule: { [methodName]: async (...receivedParameters) => receivedParameters } })

  expect(await fileSystem[methodName](...parameters)).toEqual(parameters)
})
