import assert from 'node:assert/strict'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, describe, test } from 'node:test'
import { buildReleaseBundle } from '#test/bundle/support/build-release-bundle.js'

const BYTES_PER_MEGABYTE = 1_000_000
const BYTECODE_LIMIT_BYTES = 3.5 * BYTES_PER_MEGABYTE

const FORBIDDEN_MODULES = [
  ['development code', /^dev\//],
  ['test code', /^(test|bench)\//],
  ['test PIN', /(^|\/)test-pin\./],
  ['browser renderer', /(^|\/)node_modules\/(react-native-web|react-dom)\//]
]

function formatMegabytes (sizeBytes) {
  return `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(2)} MB`
}

for (const platformName of ['android', 'ios']) {
  describe(`the ${platformName} release bundle`, () => {
    let outputDirectory
    let bundle

    before(async () => {
      outputDirectory = await mkdtemp(path.join(tmpdir(), 'hushtape-bundle-'))
      bundle = await buildReleaseBundle({ platformName, outputDirectory })
    })

    after(() => rm(outputDirectory, { recursive: true }))

    // This also proves that modulePaths has the form that the forbidden patterns expect.
    test('contains the app', () => {
      assert.ok(bundle.modulePaths.includes('src/app.jsx'), 'modulePaths must include src/app.jsx')
    })

    for (const [description, pathPattern] of FORBIDDEN_MODULES) {
      test(`contains no ${description}`, () => {
        assert.deepEqual(bundle.modulePaths.filter(modulePath => pathPattern.test(modulePath)), [])
      })
    }

    test(`compiles to less than ${formatMegabytes(BYTECODE_LIMIT_BYTES)} of Hermes bytecode`, context => {
      const { modulePaths, bundleSizeBytes, bytecodeSizeBytes } = bundle
      context.diagnostic(`${platformName}: ${modulePaths.length} modules, ${formatMegabytes(bundleSizeBytes)} JavaScript, ${formatMegabytes(bytecodeSizeBytes)} bytecode`)

      assert.ok(bytecodeSizeBytes < BYTECODE_LIMIT_BYTES, `bytecodeSizeBytes must be below ${BYTECODE_LIMIT_BYTES}, received ${bytecodeSizeBytes}`)
    })
  })
}
