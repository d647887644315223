// Each workflow runs once per file operation that it makes, with a fault at that operation, and is then relaunched.

import fs from 'node:fs'

import { readM4aInfo } from '#audio/m4a-reader.js'
import { createSilentFrame } from '#dev/fakes/silent-frame.js'
import { QUALITY_PRESETS } from '#storage/settings-schema.js'
import { WORKFLOWS } from '#test/support/fault-workflows.js'
import { launchCore } from '#test/support/launch-core.js'
import { createTemporaryFileSystem, listFiles, readDocument } from '#test/support/temporary-file-system.js'

const FRAME_SIZE_BYTES = createSilentFrame(QUALITY_PRESETS.high).length
const DOCUMENT_NAMES = ['library.json', 'library.json.backup', 'settings.json', 'settings.json.backup']

const FAULTS = [
  { faultName: 'a kill', injectFault: ({ killProcess }) => killProcess() },
  {
    faultName: 'a full disk',
    injectFault ({ path }) {
      throw Object.assign(new Error(`ENOSPC: '${path}'`), { code: 'ENOSPC' })
    }
  }
]

function createFrameCountingFileSystem () {
  const fileSystem = createTemporaryFileSystem()
  let writtenFrameCount = 0
  async function appendFile (path, data, encoding) {
    await fileSystem.appendFile(path, data, encoding)
    if (path.endsWith('.aac')) writtenFrameCount += atob(data).length / FRAME_SIZE_BYTES
  }
  return { fileSystem: { ...fileSystem, appendFile }, getWrittenFrameCount: () => writtenFrameCount }
}

/** A deletion is committed once its row is stored with deletedAt or its directory has left recordings/. */
function isDeletionCommitted (fileSystem) {
  const hasLibrary = fs.existsSync(`${fileSystem.dataDirectory}/library.json`)
  return listFiles(`${fileSystem.dataDirectory}/recordings`).length === 0 ||
    (hasLibrary && readDocument(fileSystem, 'library.json').recordings.some(row => row.deletedAt))
}

async function readOutcome (fileSystem) {
  const [library, libraryBackup] = DOCUMENT_NAMES.map(name => readDocument(fileSystem, name))
  const playableRows = library.recordings.filter(row => row.status !== 'damaged')
  const frameCounts = []
  for (const { filePath } of playableRows) {
    frameCounts.push((await readM4aInfo({ fileSystem, path: `${fileSystem.dataDirectory}/${filePath}` })).frameCount)
  }
  const expectedFiles = [...DOCUMENT_NAMES, ...playableRows.flatMap(({ filePath }) => [filePath, filePath.replace('.m4a', '.peaks')])]
  return {
    frameCounts,
    damagedRowCount: library.recordings.length - playableRows.length,
    isBackupCurrent: JSON.stringify(library) === JSON.stringify(libraryBackup),
    segmentRows: library.segments,
    leftoverPaths: [
      ...listFiles(fileSystem.dataDirectory).filter(path => !expectedFiles.includes(path)),
      ...fs.readdirSync(`${fileSystem.dataDirectory}/trash`),
      ...listFiles(fileSystem.cacheDirectory)
    ]
  }
}

/** Returns null when the workflow makes no operation with faultIndex. */
async function runCase ({ workflow, injectFault, faultIndex }) {
  const { fileSystem, getWrittenFrameCount } = createFrameCountingFileSystem()
  await workflow.prepare?.(fileSystem)
  let operationCount = 0
  let faultyOperation = null
  const app = await launchCore({
    fileSystem,
    interceptOperation (operation) {
      if (operationCount++ !== faultIndex) return
      faultyOperation = `${faultIndex}: ${operation.name}`
      injectFault(operation)
    }
  })
  await workflow.run(app)
  app.killProcess()
  if (!faultyOperation) return null

  const writtenFrameCount = getWrittenFrameCount()
  const isDeleted = ['discard', 'delete'].includes(workflow.name) && isDeletionCommitted(fileSystem)
  const relaunchedApp = await launchCore({ fileSystem })
  relaunchedApp.killProcess()
  return {
    outcome: { faultyOperation, ...await readOutcome(fileSystem) },
    expectedOutcome: {
      faultyOperation,
      frameCounts: isDeleted || writtenFrameCount === 0 ? [] : [writtenFrameCount],
      // A kill between the first save and the first frame leaves a row without audio.
      damagedRowCount: writtenFrameCount === 0 ? expect.any(Number) : 0,
      isBackupCurrent: true,
      segmentRows: [],
      leftoverPaths: []
    }
  }
}

describe.each(FAULTS)('with $faultName at each file operation', ({ injectFault }) => {
  test.each(WORKFLOWS)('of $name, the next launch has every written frame once and no other file', async workflow => {
    let faultIndex = 0
    for (; ; faultIndex++) {
      const result = await runCase({ workflow, injectFault, faultIndex })
      if (!result) break
      expect(result.outcome).toEqual(result.expectedOutcome)
    }
    expect(faultIndex).toBeGreaterThan(0)
  })
})
