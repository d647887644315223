import { v4 as createUuid } from 'uuid'

import { resolveDataPath, TEMPORARY_DIRECTORY } from './paths.js'
import { StorageError } from './storage-error.js'

/** Lists a directory. A missing directory has no entries. */
export async function listDirectory (fileSystem, path) {
  return await fileSystem.exists(path) ? fileSystem.readDir(path) : []
}

/** Removes a file or a directory tree. A missing path is not an error. */
export async function removePath (fileSystem, path) {
  try {
    if (await fileSystem.exists(path)) await fileSystem.unlink(path)
  } catch (error) {
    // Another task can remove path between the two calls.
    if (await fileSystem.exists(path)) throw error
  }
}

export async function emptyDirectory (fileSystem, path) {
  for (const entry of await listDirectory(fileSystem, path)) await fileSystem.unlink(entry.path)
}

/** Calls buildOutput with an unused path in tmp/, and afterwards removes whatever is still at that path. */
export async function withTemporaryPath (fileSystem, buildOutput) {
  const temporaryPath = resolveDataPath(fileSystem, TEMPORARY_DIRECTORY, createUuid())
  try {
    return await buildOutput(temporaryPath)
  } finally {
    await removePath(fileSystem, temporaryPath)
  }
}

/** After a crash, path holds either its previous content or all of base64. */
export function writeFileAtomically (fileSystem, path, base64) {
  return withTemporaryPath(fileSystem, async temporaryPath => {
    await fileSystem.writeFile(temporaryPath, base64, 'base64')
    await fileSystem.commitFile(temporaryPath, path)
  })
}

export async function verifyFileSize (fileSystem, path, expectedSizeBytes) {
  const { size } = await fileSystem.stat(path)
  if (size !== expectedSizeBytes) {
    throw new StorageError(`File size must be ${expectedSizeBytes} bytes, received ${size}`, { code: 'sizeMismatch' })
  }
}
