// A document is stored twice, as <fileName> and <fileName>.backup, and each copy is replaced atomically.

import { v4 as createUuid } from 'uuid'

import { writeFileAtomically } from './file-operations.js'
import { decodeJson, encodeJson } from './json-encoding.js'
import { resolveDataPath } from './paths.js'
import { createSerialQueue } from './serial-queue.js'
import { StorageError } from './storage-error.js'

const SCHEMA_VERSION = 1

export function listCopyNames (fileName) {
  return [fileName, `${fileName}.backup`]
}

/**
 * Returns the document in one copy, or null when the copy is damaged.
 * Rejects on a read error and on a newer schemaVersion, since neither means that the data is lost.
 */
export async function readDocumentCopy (fileSystem, copyName, hasExpectedShape) {
  const base64 = await fileSystem.readFile(resolveDataPath(fileSystem, copyName), 'base64')
  let content
  try {
    content = decodeJson(base64)
  } catch {
    return null
  }
  if (content?.schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion must be at most ${SCHEMA_VERSION}, received ${content.schemaVersion}`
    throw new StorageError(message, { code: 'newerSchemaVersion' })
  }
  return content !== null && hasExpectedShape(content) ? content : null
}

/** Renames a damaged copy, so that the next save does not overwrite what could still be repaired. */
export function quarantineCopy (fileSystem, copyName) {
  const path = resolveDataPath(fileSystem, copyName)
  return fileSystem.moveFile(path, `${path}.damaged-${createUuid()}`)
}

/**
 * One write is in flight at a time and the next one takes the newest content, without any timer.
 * Content is compared by identity, so saving unchanged content writes nothing.
 */
export function createDocumentSaver ({ fileSystem, fileName, serializeContent }) {
  const enqueueTask = createSerialQueue()
  let newestContent = null
  let savedContent = null

  async function writeNewestContent () {
    const content = newestContent
    if (content === savedContent) return
    // Encoding a large library blocks the thread. A native call first lets the change reach the screen, without a timer.
    await fileSystem.exists(fileSystem.dataDirectory)
    const base64 = encodeJson({ schemaVersion: SCHEMA_VERSION, ...serializeContent(content) })
    savedContent = null
    for (const copyName of listCopyNames(fileName)) {
      await writeFileAtomically(fileSystem, resolveDataPath(fileSystem, copyName), base64)
    }
    savedContent = content
  }

  return {
    /** Resolves once content, or newer content, is in both copies. */
    saveContent (content) {
      newestContent = content
      return enqueueTask(writeNewestContent)
    },
    markSaved (content) {
      savedContent = content
    }
  }
}
