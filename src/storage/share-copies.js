// The share sheet shows the name on disk and, on Android, reads only the cache. A copy is therefore
// <cache>/share/<recordingId>/<shareId>/<name>.m4a. It outlives the share, because the receiver may read it later.

import { v4 as createUuid } from 'uuid'

import { createSpaceGuard, getMissingBytes, requireSpace, sumSizeBytes } from './disk-space.js'
import { removePath, verifyFileSize } from './file-operations.js'
import { getShareDirectory, resolveDataPath } from './paths.js'
import { createShareFileNames } from './share-file-names.js'

// A native copy is several times faster, but it reports no progress and cannot be cancelled.
const MAX_NATIVE_COPY_BYTES = 100_000_000
const COPY_CHUNK_BYTES = 3_000_000

export function removeShareCopies (fileSystem, recordingId) {
  return removePath(fileSystem, `${getShareDirectory(fileSystem)}/${recordingId}`)
}

/** Removes the copies of earlier shares when the new ones need their space. Rejects when that is not enough. */
export async function makeSpaceForCopies (fileSystem, recordings) {
  const totalBytes = sumSizeBytes(recordings)
  if (await getMissingBytes(fileSystem, totalBytes) > 0) await removePath(fileSystem, getShareDirectory(fileSystem))
  await requireSpace(fileSystem, totalBytes)
}

async function copyAudioFile ({ fileSystem, sourcePath, destinationPath, onBytesCopied }) {
  const { size } = await fileSystem.stat(sourcePath)
  if (size <= MAX_NATIVE_COPY_BYTES) {
    await fileSystem.copyFile(sourcePath, destinationPath)
    await onBytesCopied(size)
  } else {
    for (let position = 0; position < size; position += COPY_CHUNK_BYTES) {
      const length = Math.min(COPY_CHUNK_BYTES, size - position)
      await fileSystem.appendFile(destinationPath, await fileSystem.read(sourcePath, length, position, 'base64'), 'base64')
      await onBytesCopied(length)
    }
  }
  await verifyFileSize(fileSystem, destinationPath, size)
}

/** Copies joined recordings and resolves with the paths of the copies. A failure leaves none of them. */
export async function createShareCopies ({ fileSystem, recordings, onProgress }) {
  const shareId = createUuid()
  const directories = recordings.map(({ id }) => `${getShareDirectory(fileSystem)}/${id}/${shareId}`)
  const paths = createShareFileNames(recordings.map(({ name }) => name))
    .map((fileName, index) => `${directories[index]}/${fileName}`)
  const totalBytes = sumSizeBytes(recordings)
  const checkRemainingSpace = await createSpaceGuard({ fileSystem, totalBytes, onProgress })
  let copiedBytes = 0

  function onBytesCopied (byteCount) {
    copiedBytes += byteCount
    return checkRemainingSpace(Math.min(1, copiedBytes / totalBytes))
  }

  try {
    for (const [index, { filePath }] of recordings.entries()) {
      await fileSystem.mkdir(directories[index])
      const sourcePath = resolveDataPath(fileSystem, filePath)
      await copyAudioFile({ fileSystem, sourcePath, destinationPath: paths[index], onBytesCopied })
    }
    return paths
  } catch (error) {
    for (const directory of directories) await removePath(fileSystem, directory)
    throw error
  }
}
