import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'

import { createMemoryFileSystem } from '#dev/fakes/memory-file-system.js'
import { createNodeFileSystem } from '#dev/fakes/node-file-system.js'

describe.each([
  ['node file system', createNodeFileSystem],
  ['memory file system', createMemoryFileSystem]
])('%s', (_, createFileSystem) => {
  let rootDirectory, fileSystem
  const getPath = name => `${fileSystem.dataDirectory}/${name}`
  const writeText = (name, text) => fileSystem.writeFile(getPath(name), btoa(text), 'base64')
  const readText = async name => atob(await fileSystem.readFile(getPath(name), 'base64'))

  beforeEach(async () => {
    rootDirectory = mkdtempSync(`${tmpdir()}/hushtape-`)
    fileSystem = createFileSystem({ rootDirectory })
    await fileSystem.mkdir(getPath('source'))
    await writeText('source/a', 'hello')
  })
  afterEach(() => rmSync(rootDirectory, { recursive: true }))

  test('write overwrites at a position and appendFile extends the file', async () => {
    await fileSystem.write(getPath('source/a'), btoa('E'), 1, 'base64')
    await fileSystem.appendFile(getPath('source/a'), btoa('!'), 'base64')

    expect(await readText('source/a')).toBe('hEllo!')
  })

  test('moveFile moves a directory with its files on a full disk', async () => {
    fileSystem.setAvailableBytes(0)

    await fileSystem.moveFile(getPath('source'), getPath('destination'))

    expect(await readText('destination/a')).toBe('hello')
    expect(await fileSystem.exists(getPath('source/a'))).toBe(false)
  })

  test('commitFile replaces the destination', async () => {
    await writeText('b', 'new')

    await fileSystem.commitFile(getPath('b'), getPath('source/a'))

    expect(await readText('source/a')).toBe('new')
  })

  test('writes consume space and unlink frees it', async () => {
    fileSystem.setAvailableBytes(10)

    await writeText('b', 'four')
    await fileSystem.unlink(getPath('source'))

    expect(await fileSystem.getAvailableBytes()).toBe(11)
  })

  test.each([
    ['unlink of a missing path', () => fileSystem.unlink(getPath('missing'))],
    ['moveFile to an existing destination', () => fileSystem.moveFile(getPath('source/a'), getPath('source'))],
    ['read at the end of the file', () => fileSystem.read(getPath('source/a'), 1, 5, 'base64')],
    ['a write into a missing directory', () => writeText('missing/a', 'x')],
    ['a write that does not fit', () => writeText('b', 'too long')]
  ])('%s rejects with the path in the message', async (_, runOperation) => {
    fileSystem.setAvailableBytes(4)

    await expect(runOperation()).rejects.toThrow(fileSystem.dataDirectory)
  })
})
