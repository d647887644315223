import assert from 'node:assert/strict'
import path from 'node:path'
import { test } from 'node:test'
import { XMLValidator } from 'fast-xml-parser'
import { listProjectFiles, readProjectFile, readProjectXml, SOURCE_DIRECTORY } from './support/android-project.js'

const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`
const APPCOMPAT_RESOURCE_PATTERN = /\/abc_/

/** Returns `type/name` for each resource that the file at `filePath` defines. */
function listDefinedResources (filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-')
  if (type !== 'values') return [`${type}/${path.parse(filePath).name}`]
  return Object.entries(readProjectXml(filePath).resources[0])
    .flatMap(([valueType, elements]) => elements.map(({ name }) => `${valueType}/${name}`))
}

function listReferencedResources (filePath) {
  const pattern = filePath.endsWith('.kt') ? /\bR\.(\w+)\.(\w+)/g : /@(\w+)\/(\w+)/g
  return [...readProjectFile(filePath).matchAll(pattern)].map(([, type, name]) => `${type}/${name}`)
}

test('every XML file is well-formed', () => {
  const invalidPaths = listProjectFiles(SOURCE_DIRECTORY, /\.xml$/).filter(filePath => XMLValidator.validate(readProjectFile(filePath)) !== true)

  assert.deepEqual(invalidPaths, [])
})

test('every resource that XML or Kotlin references has a default definition', () => {
  const definedResources = listProjectFiles(RESOURCE_DIRECTORY, /\.\w+$/)
    .filter(filePath => !filePath.includes('-night'))
    .flatMap(listDefinedResources)

  const missingResources = listProjectFiles(SOURCE_DIRECTORY, /\.(xml|kt)$/)
    .flatMap(listReferencedResources)
    .filter(resource => !definedResources.includes(resource) && !APPCOMPAT_RESOURCE_PATTERN.test(resource))

  assert.deepEqual(missingResources, [])
})

test('the launcher icon is adaptive and has a monochrome layer', () => {
  const [icon] = readProjectXml(`${RESOURCE_DIRECTORY}/mipmap-anydpi/ic_launcher.xml`)['adaptive-icon']

  assert.deepEqual(['background', 'foreground', 'monochrome'].filter(layer => !icon[layer]), [])
})

for (const drawableName of ['ic_launcher_foreground', 'ic_notification']) {
  test(`${drawableName} draws the path of the icon source`, () => {
    const expectedPathData = readProjectXml('assets/icon/icon.svg').svg[0].path[0].d

    assert.ok(readProjectFile(`${RESOURCE_DIRECTORY}/drawable/${drawableName}.xml`).includes(`android:pathData="${expectedPathData}"`))
  })
}

for (const valuesDirectory of ['values', 'values-night']) {
  test(`the launch background in ${valuesDirectory} is a background colour of the theme`, () => {
    const { color } = readProjectXml(`${RESOURCE_DIRECTORY}/${valuesDirectory}/colors.xml`).resources[0]
    const launchColor = color.find(({ name }) => name === 'background')['#text']
    const themeSource = listProjectFiles('src/views/styles', /\.js$/).map(readProjectFile).join('\n')

    assert.match(themeSource, new RegExp(`\\bbackground: '${launchColor}'`, 'i'))
  })
}

test('the activity renders the component that JavaScript registers', () => {
  const activitySource = readProjectFile(`${SOURCE_DIRECTORY}/main/java/app/hushtape/MainActivity.kt`)

  assert.equal(activitySource.match(/getMainComponentName\(\): String = "(\w+)"/)[1], JSON.parse(readProjectFile('app.json')).name)
})

test('the source sets contain no keystore and no copy of a font', () => {
  assert.deepEqual(listProjectFiles(SOURCE_DIRECTORY, /\.(keystore|jks|otf|ttf)$/), [])
})
