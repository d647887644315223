import assert from 'node:assert/strict'
import { test } from 'node:test'
import { listProjectFiles, SOURCE_DIRECTORY } from './support/android-project.js'
import { runTool } from './support/kotlin-toolchain.js'

test('every Kotlin file parses and passes ktlint', () => {
  const sourcePaths = [SOURCE_DIRECTORY, 'test/native'].flatMap(directory => listProjectFiles(directory, /\.kt$/))

  assert.notEqual(sourcePaths.length, 0)
  assert.equal(runTool('ktlint', ['--log-level=error', ...sourcePaths]), '')
})
