import assert from 'node:assert/strict'
import { test } from 'node:test'
import { findSyntaxErrors, readSwiftSources } from '#test/native/support/swift-source.js'

const INVALID_SOURCES = [
  ['an unclosed brace', 'func getCount() -> Int {\n  return 1\n'],
  ['an unclosed parenthesis', 'func getCount() -> Int {\n  return max(1, 2\n}\n'],
  ['an unclosed string', 'let name = "segment\n'],
  ['a guard without else', 'func checkCount(count: Int) {\n  guard count > 0 { return }\n}\n'],
  ['a parameter without a type', 'func setCount(count:) {\n  print(count)\n}\n']
]

const swiftSources = readSwiftSources()

test('the Swift sources include nested directories', () => {
  assert.ok(swiftSources.some(({ relativePath }) => relativePath.endsWith('HushtapeRecorder.swift')))
})

for (const { relativePath, source } of swiftSources) {
  test(`${relativePath} has no syntax error`, () => {
    assert.deepEqual(findSyntaxErrors(source), [])
  })
}

for (const [description, source] of INVALID_SOURCES) {
  test(`the syntax check reports ${description}`, () => {
    assert.notDeepEqual(findSyntaxErrors(source), [])
  })
}
