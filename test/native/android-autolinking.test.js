import assert from 'node:assert/strict'
import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { PROJECT_DIRECTORY, readProjectFile } from './support/android-project.js'
import { runTool } from './support/kotlin-toolchain.js'

const config = JSON.parse(runTool(process.execPath, ['node_modules/react-native/cli.js', 'config']))

function hasNativeCode (packageName) {
  const packageDirectory = path.join(PROJECT_DIRECTORY, 'node_modules', packageName)
  return existsSync(path.join(packageDirectory, 'android')) || readdirSync(packageDirectory).some(name => name.endsWith('.podspec'))
}

const nativePackageNames = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
  .filter(packageName => packageName !== 'react-native' && hasNativeCode(packageName))
  .sort()

for (const platform of ['android', 'ios']) {
  test(`exactly the dependencies with native code are autolinked on ${platform}`, () => {
    const linkedPackageNames = Object.values(config.dependencies).filter(({ platforms }) => platforms[platform]).map(({ name }) => name)

    assert.deepEqual(linkedPackageNames.sort(), nativePackageNames)
  })
}

test('the CLI finds the Android application', () => {
  const { applicationId, mainActivity } = config.project.android

  assert.deepEqual({ applicationId, mainActivity }, { applicationId: 'app.hushtape', mainActivity: '.MainActivity' })
})

test('the CLI finds the Xcode project', () => {
  assert.match(config.project.ios.xcodeProject.name, /^Hushtape\./)
})
