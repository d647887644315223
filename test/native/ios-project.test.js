import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { parse } from '@bacons/xcode/json'
import {
  APP_DIRECTORY, FONT_DIRECTORY, IOS_DIRECTORY, listFiles, PROJECT_DIRECTORY, readIosFile
} from '#test/native/support/ios-files.js'

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g

const projectSource = readIosFile('Hushtape.xcodeproj/project.pbxproj')
const { objects, rootObject } = parse(projectSource)
const target = objects[objects[rootObject].targets[0]]
const packageJson = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'package.json'), 'utf8'))

/** Returns [id, absolute path] for each source tree file below the object. Products and SDK files have no such path. */
function listFileEntries (objectId, parentDirectory) {
  const object = objects[objectId]
  if (object.sourceTree !== '<group>') return []

  const objectPath = path.join(parentDirectory, object.path ?? '')
  return object.children?.flatMap(childId => listFileEntries(childId, objectPath)) ?? [[objectId, objectPath]]
}

const filePathsById = new Map(listFileEntries(objects[rootObject].mainGroup, IOS_DIRECTORY))

function listBuildPhasePaths (phaseType) {
  const buildPhase = target.buildPhases.map(phaseId => objects[phaseId]).find(({ isa }) => isa === phaseType)
  return buildPhase.files.map(buildFileId => filePathsById.get(objects[buildFileId].fileRef)).sort()
}

function listUndefinedIds (source) {
  return source.match(OBJECT_ID_PATTERN).filter(objectId => !(objectId in objects))
}

test('every object id in the project is defined', () => {
  assert.deepEqual(listUndefinedIds(projectSource), [])
})

test('every object id in the scheme is defined', () => {
  assert.deepEqual(listUndefinedIds(readIosFile('Hushtape.xcodeproj/xcshareddata/xcschemes/Hushtape.xcscheme')), [])
})

test('every object in the project is referenced', () => {
  const referencedIds = new Set([rootObject, ...JSON.stringify(Object.values(objects)).match(OBJECT_ID_PATTERN)])

  assert.deepEqual(Object.keys(objects).filter(objectId => !referencedIds.has(objectId)), [])
})

test('every referenced file exists, except those that pod install generates', () => {
  const podsDirectory = path.join(IOS_DIRECTORY, 'Pods')
  const filePaths = [...filePathsById.values()].filter(filePath => !filePath.startsWith(podsDirectory))

  assert.deepEqual(filePaths.filter(filePath => !existsSync(filePath)), [])
})

test('the Sources phase compiles every source file once', () => {
  assert.deepEqual(listBuildPhasePaths('PBXSourcesBuildPhase'), listFiles(APP_DIRECTORY, ['.swift', '.m']))
})

test('the Resources phase copies the fonts, their licences, the asset catalog and the privacy manifest once', () => {
  const expectedPaths = [...listFiles(FONT_DIRECTORY, ['.otf', '.txt']), ...listFiles(APP_DIRECTORY, ['.xcassets', '.xcprivacy'])]

  assert.deepEqual(listBuildPhasePaths('PBXResourcesBuildPhase'), expectedPaths.sort())
})

test('the Podfile enables only the microphone and notification permissions', () => {
  assert.match(readIosFile('Podfile'), /^setup_permissions\(\['Microphone', 'Notifications'\]\)$/m)
})

for (const configurationId of objects[target.buildConfigurationList].buildConfigurations) {
  const { name, buildSettings } = objects[configurationId]

  test(`${name} has the version of package.json`, () => {
    assert.equal(buildSettings.MARKETING_VERSION, packageJson.version)
  })

  test(`${name} has the bundle identifier app.hushtape`, () => {
    assert.equal(buildSettings.PRODUCT_BUNDLE_IDENTIFIER, 'app.hushtape')
  })

  test(`${name} targets phones and tablets`, () => {
    assert.equal(buildSettings.TARGETED_DEVICE_FAMILY, '1,2')
  })

  test(`${name} names a bridging header that exists`, () => {
    assert.ok(existsSync(path.join(IOS_DIRECTORY, buildSettings.SWIFT_OBJC_BRIDGING_HEADER)))
  })

  test(`${name} reads the signing team from the environment`, () => {
    assert.equal(buildSettings.DEVELOPMENT_TEAM, '$(HUSHTAPE_IOS_TEAM_ID)')
  })
}
