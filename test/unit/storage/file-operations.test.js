import { removePath } from '#storage/file-operations.js'
import { createTemporaryFileSystem } from '#test/support/temporary-file-system.js'

test('two tasks can remove the same path at once', async () => {
  const fileSystem = createTemporaryFileSystem()
  const path = fileSystem.cacheDirectory

  await Promise.all([removePath(fileSystem, path), removePath(fileSystem, path)])

  expect(await fileSystem.exists(path)).toBe(false)
})

test('a removal that fails is reported', async () => {
  const fileSystem = { ...createTemporaryFileSystem(), unlink: () => Promise.reject(new Error('EACCES')) }

  await expect(removePath(fileSystem, fileSystem.cacheDirectory)).rejects.toThrow('EACCES')
})
