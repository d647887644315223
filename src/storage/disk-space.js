import { listDirectory } from './file-operations.js'
import { getPlaybackDirectory, getShareDirectory } from './paths.js'
import { StorageError } from './storage-error.js'

// A recording needs this much to start. Joins, trims and copies leave it free, so that they cannot stop a recording.
export const RESERVED_BYTES = 50_000_000

/** Returns how many more bytes must be free before requiredBytes fit beside the reserve; 0 when they fit. */
export async function getMissingBytes (fileSystem, requiredBytes) {
  return Math.max(0, Math.ceil(requiredBytes + RESERVED_BYTES - await fileSystem.getAvailableBytes()))
}

export async function requireSpace (fileSystem, requiredBytes) {
  const missingBytes = await getMissingBytes(fileSystem, requiredBytes)
  if (missingBytes > 0) {
    const message = `requiredBytes ${Math.ceil(requiredBytes)} exceeds the usable space by ${missingBytes} bytes`
    throw new StorageError(message, { code: 'noSpace', missingBytes })
  }
}

/** Checks that totalBytes fit, and returns an onProgress that checks the unwritten part again at each step. */
export async function createSpaceGuard ({ fileSystem, totalBytes, onProgress }) {
  await requireSpace(fileSystem, totalBytes)
  return async function checkRemainingSpace (fraction) {
    if (fraction < 1) await requireSpace(fileSystem, totalBytes * (1 - fraction))
    await onProgress(fraction)
  }
}

export function sumSizeBytes (items) {
  return items.reduce((totalBytes, item) => totalBytes + item.sizeBytes, 0)
}

async function measureDirectory (fileSystem, path) {
  let totalBytes = 0
  for (const entry of await listDirectory(fileSystem, path)) {
    totalBytes += entry.isDirectory() ? await measureDirectory(fileSystem, entry.path) : entry.size
  }
  return totalBytes
}

export async function measureUsedBytes (fileSystem) {
  return await measureDirectory(fileSystem, fileSystem.dataDirectory) +
    await measureDirectory(fileSystem, getShareDirectory(fileSystem)) +
    await measureDirectory(fileSystem, getPlaybackDirectory(fileSystem))
}
