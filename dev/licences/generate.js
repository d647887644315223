// node dev/licences/generate.js
// Rewrites the data of the licences page from the packages in both release bundles. Run it after a dependency changes.

import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { buildReleaseBundle } from '#test/bundle/support/build-release-bundle.js'

import { FONTS, NATIVE_LIBRARIES } from './bundled-components.js'
import { createTermsKey, parseLicenceFile } from './licence-text.js'

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
const OUTPUT_PATH = join(PROJECT_DIRECTORY, 'src/views/pages/about/licences.json')
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/

const readProjectFile = path => readFileSync(join(PROJECT_DIRECTORY, path), 'utf8')

async function listPackageDirectories () {
  const modulePaths = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies).map(name => `node_modules/${name}`)
  const outputDirectory = mkdtempSync(join(tmpdir(), 'hushtape-licences-'))
  try {
    for (const platformName of ['android', 'ios']) {
      modulePaths.push(...(await buildReleaseBundle({ platformName, outputDirectory })).modulePaths)
    }
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
  return [...new Set(modulePaths.map(path => path.match(PACKAGE_DIRECTORY_PATTERN)?.[0]).filter(Boolean))]
}

// A package of a monorepo can lack the licence file; its scope's main package has the same one.
function findLicencePath (packageDirectory) {
  const fileName = readdirSync(join(PROJECT_DIRECTORY, packageDirectory)).find(name => /^licen[cs]e/i.test(name))
  if (fileName) return `${packageDirectory}/${fileName}`
  if (/node_modules\/(@react-native\/|metro)/.test(packageDirectory)) return findLicencePath('node_modules/react-native')
  if (packageDirectory.includes('@redux-saga/')) return findLicencePath('node_modules/redux-saga')
  return undefined
}

function describePackage (packageDirectory) {
  const { name, license, author } = JSON.parse(readProjectFile(`${packageDirectory}/package.json`))
  const copyright = author?.name ?? author ?? `The ${name} authors`
  return { name, licenceId: license, licencePath: findLicencePath(packageDirectory), copyright }
}

function readLicence ({ licenceId, licencePath, copyright }) {
  const readStandardLicence = () => parseLicenceFile(readProjectFile(`dev/licences/texts/${licenceId}.txt`))
  const licence = licencePath ? parseLicenceFile(readProjectFile(licencePath)) : readStandardLicence()
  return {
    copyright: licence.copyright || copyright,
    // Apache-2.0 packages often hold only the short notice, while the licence requires a copy of its terms.
    terms: licenceId === 'Apache-2.0' ? readStandardLicence().terms : licence.terms
  }
}

function buildLicenceData (componentsByTitle) {
  const texts = []
  function createEntry (component) {
    const { copyright, terms } = readLicence(component)
    const existingIndex = texts.findIndex(text => createTermsKey(text) === createTermsKey(terms))
    const textIndex = existingIndex === -1 ? texts.push(terms) - 1 : existingIndex
    return { name: component.name, licenceId: component.licenceId, copyright, textIndex }
  }
  const groups = Object.entries(componentsByTitle).map(([title, components]) => ({ title, entries: components.map(createEntry) }))
  return { groups, texts }
}

const packageByName = new Map((await listPackageDirectories()).map(describePackage).map(component => [component.name, component]))
const packages = [...packageByName.keys()].sort().map(name => packageByName.get(name))
const licenceData = buildLicenceData({ Fonts: FONTS, Libraries: packages, 'Native libraries': NATIVE_LIBRARIES })
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenceData, null, 2)}\n`)
