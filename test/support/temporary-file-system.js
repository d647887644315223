import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { createNodeFileSystem } from '#dev/fakes/node-file-system.js'

const rootDirectories = []

afterEach(() => {
  for (const rootDirectory of rootDirectories.splice(0)) fs.rmSync(rootDirectory, { recursive: true, force: true })
})

/** The fileSystem service over a real directory that is removed after the test. */
export function createTemporaryFileSystem () {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hushtape-'))
  rootDirectories.push(rootDirectory)
  return createNodeFileSystem({ rootDirectory })
}

/** Returns the sorted paths, relative to directory, of all files below it. */
export function listFiles (directory) {
  if (!fs.existsSync(directory)) return []
  return fs.readdirSync(directory, { recursive: true })
    .filter(relativePath => fs.statSync(path.join(directory, relativePath)).isFile())
    .sort()
}

export function readDocument (fileSystem, fileName) {
  return JSON.parse(fs.readFileSync(path.join(fileSystem.dataDirectory, fileName), 'utf8'))
}
