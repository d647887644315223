import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { RECORDING_NOTIFICATION_ID } from '#platform/notifications/notification-content.js'
import {
  APP_DIRECTORY, FONT_DIRECTORY, listFiles, PROJECT_DIRECTORY, readIosFile, readIosPlist
} from '#test/native/support/ios-files.js'

const ICON_FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/@react-native-vector-icons/material-design-icons/fonts')
const PNG_WIDTH_OFFSET = 16
const PNG_HEIGHT_OFFSET = 20
const PNG_COLOR_TYPE_OFFSET = 25
const PNG_COLOR_TYPE_RGB = 2

const infoPlist = readIosPlist('Hushtape/Info.plist')
const privacyManifest = readIosPlist('Hushtape/PrivacyInfo.xcprivacy')
const appJson = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'app.json'), 'utf8'))

function readAssetContents (assetName) {
  return JSON.parse(readIosFile(`Hushtape/Images.xcassets/${assetName}/Contents.json`))
}

test('the display name is that of app.json', () => {
  assert.equal(infoPlist.CFBundleDisplayName, appJson.displayName)
})

test('the scene delegate starts the component that app.json names', () => {
  assert.ok(readIosFile('Hushtape/SceneDelegate.swift').includes(`withModuleName: "${appJson.name}"`))
})

test('the scene manifest names the scene delegate class', () => {
  const [configuration] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
  const [, className] = readIosFile('Hushtape/SceneDelegate.swift').match(/^class (\w+): .*UIWindowSceneDelegate/m)

  assert.equal(configuration.UISceneDelegateClassName, `$(PRODUCT_MODULE_NAME).${className}`)
})

test('the app delegate removes the notification that JavaScript displays', () => {
  assert.ok(readIosFile('Hushtape/AppDelegate.swift').includes(`recordingNotificationId = "${RECORDING_NOTIFICATION_ID}"`))
})

test('audio is the only background mode', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio'])
})

// App Store validation requires the photo library text, because react-native-share and react-native-fs link Photos.
test('Face ID, the microphone and the photo library have the only usage descriptions', () => {
  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))

  assert.deepEqual(usageKeys.sort(), ['NSFaceIDUsageDescription', 'NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'])
  assert.deepEqual(usageKeys.filter(key => infoPlist[key] === ''), [])
})

test('the recordings are not exposed to the Files app', () => {
  assert.ok(!infoPlist.UIFileSharingEnabled && !infoPlist.LSSupportsOpeningDocumentsInPlace)
})

for (const key of ['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad']) {
  test(`${key} includes portrait and both landscape orientations`, () => {
    const expectedOrientations = ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(name => `UIInterfaceOrientation${name}`)

    assert.deepEqual(expectedOrientations.filter(orientation => !infoPlist[key].includes(orientation)), [])
  })
}

test('UIAppFonts registers the text fonts and the icon font', () => {
  const fontPaths = [...listFiles(FONT_DIRECTORY, ['.otf']), ...listFiles(ICON_FONT_DIRECTORY, ['.ttf'])]

  assert.deepEqual([...infoPlist.UIAppFonts].sort(), fontPaths.map(fontPath => path.basename(fontPath)).sort())
})

test('the launch screen has the background colour of the light and the dark theme', () => {
  const { colors } = readAssetContents(`${infoPlist.UILaunchScreen.UIColorName}.colorset`)

  const colorsByTheme = Object.fromEntries(colors.map(({ appearances, color: { components } }) => [
    appearances?.[0].value ?? 'light',
    `#${components.red}${components.green}${components.blue}`.replaceAll('0x', '')
  ]))

  assert.deepEqual(colorsByTheme, { light: '#F7F5F0', dark: '#1B1815' })
})

test('the app icon is 1024 pixels square and has no alpha channel', () => {
  const [{ filename }] = readAssetContents('AppIcon.appiconset').images

  const png = readFileSync(path.join(APP_DIRECTORY, 'Images.xcassets/AppIcon.appiconset', filename))

  assert.deepEqual(
    [png.readUInt32BE(PNG_WIDTH_OFFSET), png.readUInt32BE(PNG_HEIGHT_OFFSET), png[PNG_COLOR_TYPE_OFFSET]],
    [1024, 1024, PNG_COLOR_TYPE_RGB]
  )
})

test('the privacy manifest declares no tracking and no collected data', () => {
  assert.equal(privacyManifest.NSPrivacyTracking, false)
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, [])
})

for (const [category, reason] of [['DiskSpace', 'E174.1'], ['FileTimestamp', 'C617.1'], ['SystemBootTime', '35F9.1'], ['UserDefaults', 'CA92.1']]) {
  test(`the privacy manifest gives reason ${reason} for ${category}`, () => {
    const entry = privacyManifest.NSPrivacyAccessedAPITypes
      .find(({ NSPrivacyAccessedAPIType }) => NSPrivacyAccessedAPIType === `NSPrivacyAccessedAPICategory${category}`)

    assert.ok(entry.NSPrivacyAccessedAPITypeReasons.includes(reason))
  })
}

test('the export options leave the signing team to the archive', () => {
  assert.deepEqual(readIosPlist('ExportOptions.plist'), { method: 'app-store-connect', signingStyle: 'automatic' })
})
