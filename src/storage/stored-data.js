import { emptyDirectory, listDirectory, removePath } from './file-operations.js'
import { listCopyNames, quarantineCopy, readDocumentCopy } from './json-document.js'
import { isLibraryDocument, isRecordingId, LIBRARY_FILE_NAME, parseLibrary } from './library-schema.js'
import {
  getPlaybackDirectory, getShareDirectory, RECORDINGS_DIRECTORY, resolveDataPath, TEMPORARY_DIRECTORY, TRASH_DIRECTORY
} from './paths.js'
import { isSettingsDocument, parseSettings, SETTINGS_FILE_NAME } from './settings-schema.js'

/** Reads the existing copies of a document until maxDocumentCount of them have parsed. */
async function readCopies ({ fileSystem, entriesByName, fileName, hasExpectedShape, maxDocumentCount }) {
  const copyNames = listCopyNames(fileName)
  const documents = []
  const damagedNames = []
  for (const copyName of copyNames.filter(name => entriesByName.has(name))) {
    if (documents.length === maxDocumentCount) break
    const content = await readDocumentCopy(fileSystem, copyName, hasExpectedShape)
    if (content) documents.push(content)
    else damagedNames.push(copyName)
  }
  // The backup is written second. One that is not the newer file may have missed the last save.
  const [mainEntry, backupEntry] = copyNames.map(name => entriesByName.get(name))
  const isIntact = damagedNames.length === 0 && backupEntry?.mtime > mainEntry?.mtime
  return { documents, damagedNames, isIntact }
}

async function listRecordingIds (fileSystem, parentDirectory) {
  const entries = await listDirectory(fileSystem, resolveDataPath(fileSystem, parentDirectory))
  return entries.filter(entry => entry.isDirectory() && isRecordingId(entry.name)).map(entry => entry.name)
}

/**
 * Loads both documents and lists the recording directories. Every read comes before the first write, so a read
 * error or a newer schemaVersion rejects with the disk unchanged.
 */
export async function loadStoredData (fileSystem) {
  const entriesByName = new Map((await listDirectory(fileSystem, fileSystem.dataDirectory)).map(entry => [entry.name, entry]))
  // Both copies of the settings are read, so that one bad value can come from the backup.
  const settingsCopies = await readCopies({
    fileSystem, entriesByName, fileName: SETTINGS_FILE_NAME, hasExpectedShape: isSettingsDocument, maxDocumentCount: 2
  })
  const libraryCopies = await readCopies({
    fileSystem, entriesByName, fileName: LIBRARY_FILE_NAME, hasExpectedShape: isLibraryDocument, maxDocumentCount: 1
  })
  const directoryIds = await listRecordingIds(fileSystem, RECORDINGS_DIRECTORY)
  const trashedIds = await listRecordingIds(fileSystem, TRASH_DIRECTORY)

  // On iOS, mkdir also renews the exclusion of the data directory from backups, so it runs at every launch.
  for (const directory of [RECORDINGS_DIRECTORY, TEMPORARY_DIRECTORY, TRASH_DIRECTORY]) {
    await fileSystem.mkdir(resolveDataPath(fileSystem, directory))
  }
  for (const copyName of [...settingsCopies.damagedNames, ...libraryCopies.damagedNames]) {
    await quarantineCopy(fileSystem, copyName)
  }

  const [libraryDocument] = libraryCopies.documents
  // The first launch saves the settings before the library, so a library without settings means that they were lost.
  const hadSettings = settingsCopies.damagedNames.length > 0 || libraryDocument !== undefined
  const hadLibrary = libraryCopies.damagedNames.length > 0 || directoryIds.length > 0
  return {
    settings: parseSettings(settingsCopies.documents),
    library: parseLibrary(libraryDocument ?? { recordings: [] }),
    directoryIds,
    trashedIds,
    isSettingsIntact: settingsCopies.isIntact,
    isLibraryIntact: libraryCopies.isIntact,
    isSettingsLost: hadSettings && settingsCopies.documents.length === 0,
    isLibraryLost: hadLibrary && libraryDocument === undefined
  }
}

/** Removes what an earlier run left: partial output, share copies and remuxed segments. */
export async function removeTemporaryFiles (fileSystem) {
  await emptyDirectory(fileSystem, resolveDataPath(fileSystem, TEMPORARY_DIRECTORY))
  await removePath(fileSystem, getShareDirectory(fileSystem))
  await removePath(fileSystem, getPlaybackDirectory(fileSystem))
}
