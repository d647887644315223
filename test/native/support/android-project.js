import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { XMLParser } from 'fast-xml-parser'

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../../../', import.meta.url))
export const SOURCE_DIRECTORY = 'android/app/src'

// Every element is an array, so that one child and several children are read in the same way.
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, elementPath, isLeaf, isAttribute) => !isAttribute
})

export function readProjectFile (relativePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8')
}

export function readProjectXml (relativePath) {
  return xmlParser.parse(readProjectFile(relativePath))
}

/** Returns the project-relative paths of the files below `relativeDirectory` whose path matches `pattern`. */
export function listProjectFiles (relativeDirectory, pattern) {
  return readdirSync(path.join(PROJECT_DIRECTORY, relativeDirectory), { recursive: true })
    .map(filePath => path.join(relativeDirectory, filePath))
    .filter(filePath => pattern.test(filePath))
    .sort()
}
