import assert from 'node:assert/strict'
import { readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url))
const COMMENT_PATTERN = /\/\*[\s\S]*?\*\/|^\s*\/\/.*$/gm
const CLOSING_BRACKETS = { '(': ')', '{': '}', '[': ']' }

/** Returns the text of one file without its comments. */
export function readSource (relativePath) {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, relativePath), 'utf8').replace(COMMENT_PATTERN, '')
}

export function readSources (relativeDirectory, fileNamePattern) {
  const directory = path.join(PROJECT_DIRECTORY, relativeDirectory)
  return readdirSync(directory, { recursive: true })
    .filter(fileName => fileNamePattern.test(fileName))
    .map(fileName => readSource(path.join(directory, fileName)))
}

/** Returns the first capture group of every match, sorted and without duplicates. */
export function listNames (source, pattern) {
  return [...new Set(Array.from(source.matchAll(pattern), match => match[1]))].sort()
}

/** Returns the bracketed text that opens with the last character of the first match of `openingPattern`. */
export function extractBlock (source, openingPattern) {
  const match = openingPattern.exec(source)
  assert.ok(match, `source must match openingPattern ${openingPattern}`)

  const startIndex = match.index + match[0].length
  const openingBracket = match[0].at(-1)
  let depth = 1
  for (let index = startIndex; index < source.length; index++) {
    if (source[index] === openingBracket) depth++
    if (source[index] === CLOSING_BRACKETS[openingBracket]) depth--
    if (depth === 0) return source.slice(startIndex, index)
  }
  assert.fail(`the block at openingPattern ${openingPattern} must have a closing bracket`)
}

/** `parameterCount` excludes the promise. */
export function formatSignature (moduleName, methodName, parameterCount) {
  return `${moduleName}.${methodName}/${parameterCount}`
}
