// Renaming a directory into trash/ commits a deletion and needs no free space. The emptied directory stays there
// as a tombstone until the library is saved without the row, so that a crash cannot bring the row back.

import { emptyDirectory, removePath } from './file-operations.js'
import { getRecordingDirectory, resolveDataPath, TRASH_DIRECTORY } from './paths.js'
import { removeShareCopies } from './share-copies.js'

export async function deleteRecordingFiles (fileSystem, recordingId) {
  const recordingDirectory = resolveDataPath(fileSystem, getRecordingDirectory(recordingId))
  const tombstoneDirectory = resolveDataPath(fileSystem, TRASH_DIRECTORY, recordingId)
  if (await fileSystem.exists(recordingDirectory)) await fileSystem.moveFile(recordingDirectory, tombstoneDirectory)
  await emptyDirectory(fileSystem, tombstoneDirectory)
  await removeShareCopies(fileSystem, recordingId)
}

export function removeTombstone (fileSystem, recordingId) {
  return removePath(fileSystem, resolveDataPath(fileSystem, TRASH_DIRECTORY, recordingId))
}
