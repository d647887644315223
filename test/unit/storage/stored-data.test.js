import fs from 'node:fs'

import { createRecording, seedLibrary } from '#dev/fakes/seed-library.js'
import { createDocumentSaver } from '#storage/json-document.js'
import { decodeJson, encodeJson } from '#storage/json-encoding.js'
import { parseLibrary } from '#storage/library-schema.js'
import { DEFAULT_SETTINGS, parseSettings } from '#storage/settings-schema.js'
import { loadStoredData } from '#storage/stored-data.js'
import { createTemporaryFileSystem, listFiles, readDocument } from '#test/support/temporary-file-system.js'

const RECORDING = createRecording({ name: 'Alpha', durationMs: 1000 })
const LOCK_SETTINGS = { ...DEFAULT_SETTINGS, lockEnabled: true, pinHash: 'hash', pinSalt: 'salt' }

async function createSeededFileSystem (contentByFileName = {}) {
  const fileSystem = createTemporaryFileSystem()
  await seedLibrary({ fileSystem, recordings: [RECORDING] })
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    fs.writeFileSync(`${fileSystem.dataDirectory}/${fileName}`, content)
  }
  return fileSystem
}

function readAllFiles ({ dataDirectory }) {
  return listFiles(dataDirectory).map(path => [path, fs.readFileSync(`${dataDirectory}/${path}`, 'base64')])
}

describe('loadStoredData', () => {
  test.each(['', '{"schemaVersion":1,"recor', 'null', '{}', '\0\0\0'])('uses the backup when library.json is %j', async content => {
    const fileSystem = await createSeededFileSystem({ 'library.json': content })

    const { library } = await loadStoredData(fileSystem)

    expect(library.recordings).toEqual([RECORDING])
  })

  test('keeps a damaged copy under another name', async () => {
    const fileSystem = await createSeededFileSystem({ 'library.json': '{"damaged' })

    await loadStoredData(fileSystem)

    const quarantinedName = listFiles(fileSystem.dataDirectory).find(name => name.startsWith('library.json.damaged'))
    expect(fs.readFileSync(`${fileSystem.dataDirectory}/${quarantinedName}`, 'utf8')).toBe('{"damaged')
  })

  test('changes nothing on disk for a newer schemaVersion, even beside a damaged document', async () => {
    const fileSystem = await createSeededFileSystem({ 'settings.json': '{', 'library.json': '{"schemaVersion":2}' })
    const expectedFiles = readAllFiles(fileSystem)

    await expect(loadStoredData(fileSystem)).rejects.toMatchObject({ code: 'newerSchemaVersion' })

    expect(readAllFiles(fileSystem)).toEqual(expectedFiles)
  })

  test('reports nothing as lost on a fresh install', async () => {
    const storedData = await loadStoredData(createTemporaryFileSystem())

    expect(storedData).toMatchObject({ isSettingsLost: false, isLibraryLost: false, settings: DEFAULT_SETTINGS })
  })
})

describe('parseLibrary', () => {
  test.each([
    ['status', 'unknown'], ['durationMs', -1], ['waveformPeaks', '!'], ['bookmarks', [null]], ['createdAt', 'soon'],
    ['filePath', '../settings.json'], ['deletedAt', true], ['sampleRateHz', 8000]
  ])('keeps the name of a row whose %s is %j', (fieldName, value) => {
    const [row] = parseLibrary({ recordings: [{ ...RECORDING, [fieldName]: value }] }).recordings

    expect(row.name).toBe('Alpha')
    expect(row[fieldName]).not.toEqual(value)
  })

  test.each([null, 7, { ...RECORDING, id: '..' }, RECORDING])('drops the second row when it is %j', secondRow => {
    expect(parseLibrary({ recordings: [RECORDING, secondRow] }).recordings).toEqual([RECORDING])
  })
})

describe('parseSettings', () => {
  test.each(['lockEnabled', 'qualityPreset', 'failedPinCount'])('keeps the lock when %s is invalid', settingName => {
    expect(parseSettings([{ settings: { ...LOCK_SETTINGS, [settingName]: 'invalid' } }])).toEqual(LOCK_SETTINGS)
  })

  test('takes an invalid pinHash from the backup', () => {
    const documents = [{ settings: { ...LOCK_SETTINGS, pinHash: 5 } }, { settings: LOCK_SETTINGS }]

    expect(parseSettings(documents)).toEqual(LOCK_SETTINGS)
  })
})

describe('createDocumentSaver', () => {
  test('writes only the newest content of those that queue behind a write', async () => {
    const fileSystem = await createSeededFileSystem()
    await loadStoredData(fileSystem)
    const serializeContent = jest.fn(value => ({ value }))
    const { saveContent } = createDocumentSaver({ fileSystem, fileName: 'test.json', serializeContent })

    const firstSave = saveContent(1)
    await Promise.resolve()
    await Promise.all([firstSave, saveContent(2), saveContent(3)])

    expect(serializeContent.mock.calls).toEqual([[1], [3]])
  })

  test('encodes nothing until a native call has returned', async () => {
    const fileSystem = { ...await createSeededFileSystem(), exists: jest.fn(() => new Promise(() => {})) }
    const serializeContent = jest.fn(value => ({ value }))

    createDocumentSaver({ fileSystem, fileName: 'test.json', serializeContent }).saveContent(1)
    await Promise.resolve()

    expect(fileSystem.exists).toHaveBeenCalled()
    expect(serializeContent).not.toHaveBeenCalled()
  })

  test('keeps the previous content when the disk is full', async () => {
    const fileSystem = await createSeededFileSystem()
    await loadStoredData(fileSystem)
    const { saveContent } = createDocumentSaver({ fileSystem, fileName: 'test.json', serializeContent: value => ({ value }) })
    await saveContent(1)
    fileSystem.setAvailableBytes(0)

    await expect(saveContent(2)).rejects.toMatchObject({ code: 'ENOSPC' })

    expect(readDocument(fileSystem, 'test.json').value).toBe(1)
  })
})

test.each(['Café', 'Лекция', 'محاضرة', '会議 🎙️'])('the JSON encoding keeps %s', name => {
  expect(decodeJson(encodeJson({ name }))).toEqual({ name })
})
