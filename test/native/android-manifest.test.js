import assert from 'node:assert/strict'
import { test } from 'node:test'
import { listProjectFiles, readProjectFile, readProjectXml, SOURCE_DIRECTORY } from './support/android-project.js'

const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external', 'device_root', 'device_file', 'device_database', 'device_sharedpref']

function readManifest (sourceSet) {
  return readProjectXml(`${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`).manifest[0]
}

function listPermissions (sourceSets, { isRemoved }) {
  return sourceSets
    .flatMap(sourceSet => readManifest(sourceSet)['uses-permission'])
    .filter(permission => (permission['tools:node'] === 'remove') === isRemoved)
    .map(permission => permission['android:name'].replace('android.permission.', ''))
    .sort()
}

const [application] = readManifest('main').application

function findService (className) {
  return application.service.find(service => service['android:name'] === className)
}

test('a release declares only the permissions that the app uses', () => {
  assert.deepEqual(listPermissions(['main', 'release'], { isRemoved: false }), [
    'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK', 'FOREGROUND_SERVICE_MICROPHONE',
    'POST_NOTIFICATIONS', 'RECORD_AUDIO', 'USE_BIOMETRIC', 'WAKE_LOCK'
  ])
})

test('a release removes the permissions that libraries merge in', () => {
  assert.deepEqual(listPermissions(['main', 'release'], { isRemoved: true }), [
    'ACCESS_NETWORK_STATE', 'ACCESS_NOTIFICATION_POLICY', 'BROADCAST_CLOSE_SYSTEM_DIALOGS', 'INTERNET',
    'READ_EXTERNAL_STORAGE', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'
  ])
})

test('no JavaScript uses Vibration, which throws without the VIBRATE permission', () => {
  assert.deepEqual(listProjectFiles('src', /\.jsx?$/).filter(filePath => /\bVibration\b/.test(readProjectFile(filePath))), [])
})

test('a debug build can reach Metro', () => {
  assert.ok(listPermissions(['debug'], { isRemoved: false }).includes('INTERNET'))
  assert.ok(!listPermissions(['main', 'debug'], { isRemoved: true }).includes('INTERNET'))
})

test('the recording service replaces the type that notifee declares', () => {
  const service = findService('app.notifee.core.ForegroundService')

  assert.equal(service['android:foregroundServiceType'], 'microphone')
  assert.equal(service['tools:replace'], 'android:foregroundServiceType')
})

test('the playback service is a media session service', () => {
  const service = findService('com.brentvatne.exoplayer.VideoPlaybackService')

  assert.equal(service['android:foregroundServiceType'], 'mediaPlayback')
  assert.equal(service['intent-filter'][0].action[0]['android:name'], 'androidx.media3.session.MediaSessionService')
})

test('no service is exported', () => {
  assert.deepEqual(application.service.filter(service => service['android:exported'] !== 'false'), [])
})

test('other apps cannot start the activity that receives notification actions', () => {
  const activity = application.activity.find(element => element['android:name'] === 'app.notifee.core.NotificationReceiverActivity')

  assert.equal(activity['android:exported'], 'false')
  assert.equal(activity['tools:replace'], 'android:exported')
})

test('backup is disabled', () => {
  assert.equal(application['android:allowBackup'], 'false')
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules')
})

for (const section of ['cloud-backup', 'device-transfer']) {
  test(`${section} excludes every storage domain`, () => {
    const [rules] = readProjectXml(`${SOURCE_DIRECTORY}/main/res/xml/data_extraction_rules.xml`)['data-extraction-rules']

    assert.deepEqual(rules[section], [{ exclude: BACKUP_DOMAINS.map(domain => ({ domain, path: '.' })) }])
  })
}
