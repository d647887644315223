import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { parse as parsePlist } from 'plist'

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../../../', import.meta.url))
export const IOS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios')
export const APP_DIRECTORY = path.join(IOS_DIRECTORY, 'Hushtape')
export const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts')

/** Returns the sorted absolute paths below directory that end in one of extensions. */
export function listFiles (directory, extensions) {
  return readdirSync(directory, { recursive: true })
    .filter(relativePath => extensions.includes(path.extname(relativePath)))
    .map(relativePath => path.join(directory, relativePath))
    .sort()
}

export function readIosFile (relativePath) {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8')
}

export function readIosPlist (relativePath) {
  return parsePlist(readIosFile(relativePath))
}
