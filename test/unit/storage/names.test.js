import { appendNameSuffix, createDefaultName, findNameError } from '#storage/recording-name.js'
import { createShareFileNames } from '#storage/share-file-names.js'

test.each([
  ['   ', 'empty'],
  ['a'.repeat(101), 'tooLong'],
  ...Array.from('/\\:*?"<>|', character => [`a${character}b`, 'reservedCharacter']),
  ['a\nb', 'controlCharacter'],
  ['a\u0085b', 'controlCharacter'],
  ['a\ud83d', 'controlCharacter']
])('the name %j has the error %s', (name, expectedError) => {
  expect(findNameError(name)).toBe(expectedError)
})

test.each(['🎙'.repeat(100), ` ${'a'.repeat(100)} `, '👩‍👩‍👧', 'محاضرة', '100% #1'])('the name %j is valid', name => {
  expect(findNameError(name)).toBeNull()
})

test('the default name has the local date and time', () => {
  expect(createDefaultName(new Date(2027, 0, 5, 9, 7).toISOString())).toBe('Recording 2027-01-05 09-07')
})

test('a suffix shortens a long name without splitting an emoji', () => {
  expect(appendNameSuffix('🎙'.repeat(100), ' (recovered)')).toBe(`${'🎙'.repeat(88)} (recovered)`)
})

test('share file names differ by more than case', () => {
  expect(createShareFileNames(['Talk', 'talk', 'Talk (2)'])).toEqual(['Talk.m4a', 'talk (2).m4a', 'Talk (2) (2).m4a'])
})

test('share file names fit in 255 bytes with their counter', () => {
  const fileNames = createShareFileNames(new Array(100).fill('🎙'.repeat(100)))

  expect(Math.max(...fileNames.map(fileName => Buffer.byteLength(fileName)))).toBeLessThanOrEqual(255)
})
