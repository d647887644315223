// The modules use the interop layer, so no compiler compares the names that JavaScript, Kotlin and Swift exchange.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { getErrorCode } from '#core/errors/error-report.js'
import { MIC_SOURCES } from '#storage/settings-schema.js'
import { readJavaScriptContract } from '#test/native/support/contract-javascript.js'
import { readKotlinContract } from '#test/native/support/contract-kotlin.js'
import { listNames, readSources } from '#test/native/support/contract-source.js'
import { readSwiftContract } from '#test/native/support/contract-swift.js'

const javaScript = await readJavaScriptContract()
const kotlin = readKotlinContract()
const swift = readSwiftContract()

// Two empty lists are equal, so a pattern that no longer matches the sources has to fail as well.
function assertSameNames (actual, expected) {
  assert.notEqual(Object.keys(expected).length, 0, 'expected must contain at least one name')
  assert.deepEqual(actual, expected)
}

function assertSubset (names, allowedNames) {
  assertSameNames(names.filter(name => allowedNames.includes(name)), names)
}

for (const [languageName, contract] of [['Kotlin', kotlin], ['Swift', swift]]) {
  describe(`${languageName} and JavaScript`, () => {
    for (const sectionName of Object.keys(javaScript)) {
      test(`have the same ${sectionName}`, () => assertSameNames(contract[sectionName], javaScript[sectionName]))
    }

    test('agree on the microphone sources that the device can offer', () => assertSubset(contract.micSources, MIC_SOURCES))

    test('agree on the recorder states', () => {
      const coreSource = readSources('src/core/recorder', /\.js$/).join('\n')

      assertSubset(contract.recorderStates, listNames(coreSource, /'(\w+)'/g))
    })

    test('agree on the rejection codes', () => {
      assertSameNames(contract.rejectionCodes.map(code => getErrorCode({ code })), contract.rejectionCodes)
    })
  })
}

describe('Kotlin and Swift', () => {
  for (const sectionName of ['recorderStates', 'rejectionCodes', 'interruptionReasons']) {
    test(`have the same ${sectionName}`, () => assertSameNames(swift[sectionName], kotlin[sectionName]))
  }
})

describe('Swift', () => {
  test('exports every module through Objective-C', () => assertSameNames(swift.exportedModuleNames, swift.moduleNames))

  test('exports every method under its exact selector', () => assertSameNames(swift.exportedSelectors, swift.selectors))

  test('lists every event that it sends in supportedEvents', () => {
    assertSameNames(swift.supportedEvents, Object.keys(swift.fieldsByEvent))
  })
})
