import { statSync } from 'node:fs'

import { screen } from '@testing-library/react-native'

import { createRecording, renderApp, runAndSettle } from '#test/support/render-app.jsx'
import { getControl, pickOption, pressControl, renderSettings } from '#test/support/settings-controls.js'
import { formatSize } from '#views/formatting/quantities.js'
import licences from '#views/pages/about/licences.json'

import packageJson from '../../package.json'

const createShortRecording = overrides => createRecording({ durationMs: 1000, ...overrides })
const withCapabilities = capabilities => ({ serviceOptions: { recorder: { capabilities } } })

async function startRecordingAfterRelaunch (previousApp) {
  const app = await previousApp.relaunch()
  await app.pressButton('Record')
  return app.services.recorder.getLastStartOptions()
}

describe('recording options', () => {
  test.each([
    ['the Standard preset', () => pressControl('radio', 'Standard'), { sampleRateHz: 44100, channels: 1, bitrateKbps: 64 }],
    ['the Max preset', () => pressControl('radio', 'Max'), { sampleRateHz: 48000, channels: 2, bitrateKbps: 192 }],
    ['the sample rate', () => pickOption('Sample rate', '22.05 kHz'), { sampleRateHz: 22050, channels: 2, bitrateKbps: 64 }],
    ['the channel count', () => pickOption('Channels', 'Mono'), { sampleRateHz: 44100, channels: 1, bitrateKbps: 64 }],
    ['the microphone source', () => pickOption('Source', 'Speech'), { micSource: 'voice_recognition' }],
    ['noise suppression', () => pressControl('switch', 'Noise suppression'), { noiseSuppression: true, echoCancellation: false }],
    ['echo cancellation', () => pressControl('switch', 'Echo cancellation'), { noiseSuppression: false, echoCancellation: true }],
    ['auto gain', () => pressControl('switch', 'Auto gain'), { autoGain: true }]
  ])('%s persists and reaches the recorder', async (_, changeSetting, expectedOptions) => {
    const app = await renderSettings()

    await changeSetting()

    expect(await startRecordingAfterRelaunch(app)).toMatchObject(expectedOptions)
  })

  test('the default preset is High and shows its size per hour', async () => {
    await renderSettings()

    expect(getControl('radio', 'High')).toBeChecked()
    expect(screen.getByText('128 kbps · about 58 MB an hour')).toBeOnTheScreen()
  })

  test('a channel count that differs from the preset reads Custom', async () => {
    await renderSettings()

    await pickOption('Channels', 'Mono')

    expect(screen.getByText('Custom · 64 kbps · about 29 MB an hour')).toBeOnTheScreen()
    expect(getControl('radio', 'High')).not.toBeChecked()
  })

  test('an effect that the device lacks is disabled and off', async () => {
    await renderSettings({ settings: { autoGain: true }, ...withCapabilities({ effects: { autoGain: false } }) })

    const row = screen.getByRole('switch', { name: 'Auto gain, Not available on this device' })
    expect(row).toBeDisabled()
    expect(row).not.toBeChecked()
  })

  test('the source picker explains an available source and disables an unavailable one', async () => {
    await renderSettings(withCapabilities({ micSources: ['default', 'camcorder'] }))

    await pressControl('button', 'Source')

    expect(screen.getByRole('radio', { name: 'Camcorder, Picks up what the camera points at' })).toBeEnabled()
    expect(screen.getByRole('radio', { name: 'Unprocessed, Not available on this device' })).toBeDisabled()
  })

  test('a change during a recording applies to the next one', async () => {
    const app = await renderApp()
    await app.pressButton('Record')
    await app.captureAudio(500)
    await app.pressButton('Back')
    await app.pressButton('Settings')
    expect(screen.getByText(/apply to the next recording/)).toBeOnTheScreen()

    await pressControl('radio', 'Max')
    await runAndSettle(() => app.services.notificationService.pressAction('stop'))

    expect(app.readStoredRecordings()).toMatchObject([{ sampleRateHz: 44100, bitrateKbps: 128 }])
    expect(await startRecordingAfterRelaunch(app)).toMatchObject({ sampleRateHz: 48000, bitrateKbps: 192 })
  })
})

describe('combined voice processing', () => {
  const options = withCapabilities({ hasCombinedVoiceProcessing: true })

  test('one switch turns on both filters and mono', async () => {
    const app = await renderSettings(options)

    await pressControl('switch', 'Noise suppression')

    expect(getControl('button', 'Channels, Mono')).toBeDisabled()
    expect(await startRecordingAfterRelaunch(app)).toMatchObject({ noiseSuppression: true, echoCancellation: true, channels: 1 })
  })

  test('auto gain is disabled and off without it', async () => {
    await renderSettings({ ...options, settings: { echoCancellation: true, autoGain: true } })

    await pressControl('switch', 'Noise suppression')

    expect(getControl('switch', 'Auto gain, Needs noise suppression')).toBeDisabled()
    expect(getControl('switch', 'Auto gain')).not.toBeChecked()
  })
})

describe('library', () => {
  test('the default sort persists and orders the list', async () => {
    const recordings = [
      createShortRecording({ name: 'Beta', createdAt: '2026-02-01T10:00:00.000Z' }),
      createShortRecording({ name: 'Alpha', createdAt: '2026-01-01T10:00:00.000Z' })
    ]
    const app = await renderSettings({ recordings })

    await pickOption('Default sort', 'Name')
    await app.relaunch()

    expect(screen.getAllByRole('button', { name: /^(Alpha|Beta),/ })[0]).toHaveAccessibleName(/^Alpha/)
  })

  test('storage used matches the disk', async () => {
    const app = await renderSettings({ recordings: [createRecording({ durationMs: 20_000, isPadded: true })] })

    const diskBytes = app.listDataFiles().reduce((total, path) => total + statSync(`${app.fileSystem.dataDirectory}/${path}`).size, 0)

    expect(diskBytes).toBeGreaterThan(300_000)
    expect(screen.getByText(formatSize(diskBytes))).toBeOnTheScreen()
  })

  test('free space is measured again on the return from another app', async () => {
    const app = await renderSettings()

    app.fileSystem.setAvailableBytes(2_000_000_000)
    await app.suspendFor(1000)

    expect(screen.getByText('0 recordings · 2.0 GB free')).toBeOnTheScreen()
  })

  test('"Export all recordings" shares each recording, whatever the search', async () => {
    const app = await renderApp({ recordings: ['Alpha', 'Beta'].map(name => createShortRecording({ name })) })
    await app.typeText('Search recordings', 'Alpha')
    await app.pressButton('Settings')

    await pressControl('button', 'Export all recordings')

    expect(app.services.shareSheet.getFileShares()).toEqual([expect.arrayContaining([
      expect.stringMatching(/Alpha\.m4a$/), expect.stringMatching(/Beta\.m4a$/)
    ])])
  })

  test('"Export all recordings" is disabled with an empty library', async () => {
    await renderSettings()

    expect(getControl('button', 'Export all recordings')).toBeDisabled()
  })
})

describe('privacy', () => {
  const consentOptions = { serviceOptions: { adSlot: { mode: 'requiresConsent' } } }

  test('hiding from recents persists and reaches the system', async () => {
    const app = await renderSettings()

    await pressControl('switch', 'Hide from recent apps')

    expect(app.services.recentsPreview.isHidden()).toBe(true)
    expect((await app.relaunch()).services.recentsPreview.isHidden()).toBe(true)
  })

  test('the consent choice is absent where it is not required', async () => {
    const app = await renderSettings()

    expect(app.queryButton(/^Ad consent/)).toBeNull()
  })

  test.each([
    ['Allow', 'granted', [{ hasConsent: true }]],
    ['Don’t allow', 'denied', []]
  ])('the consent choice "%s" persists and decides whether an ad loads', async (label, adConsent, expectedRequests) => {
    const app = await renderSettings(consentOptions)

    await pickOption('Ad consent, Not set', label)

    expect(app.readStoredSettings().adConsent).toBe(adConsent)
    expect(app.services.adSlot.getLoadRequests()).toEqual(expectedRequests)
  })

  test('consent can be withdrawn after an ad has loaded', async () => {
    const app = await renderSettings({ ...consentOptions, settings: { adConsent: 'granted' } })

    await pickOption('Ad consent, Allow', 'Don’t allow')

    expect(app.store.getState().ads.isLoaded).toBe(false)
  })

  test('the privacy notice covers storage, backup and the limits of the lock', async () => {
    const app = await renderSettings()

    await app.pressButton('Privacy notice')

    for (const pattern of [/uploads nothing/, /Uninstalling Hushtape deletes them/, /doesn’t encrypt your recordings/]) {
      expect(screen.getByText(pattern)).toBeOnTheScreen()
    }
  })
})

describe('about', () => {
  const licenceEntries = licences.groups.flatMap(({ entries }) => entries)

  test('Settings shows the app version', async () => {
    await renderSettings({ serviceOptions: { deviceInfo: { appVersion: '3.2.1' } } })

    expect(screen.getByText('3.2.1')).toBeOnTheScreen()
  })

  test('the licence list covers every dependency and font', () => {
    const expectedNames = [...Object.keys(packageJson.dependencies), 'Commit Mono', 'Departure Mono', 'Material Design Icons']

    expect(licenceEntries.map(({ name }) => name)).toEqual(expect.arrayContaining(expectedNames))
  })

  test('every licence entry has a copyright holder and terms', () => {
    expect(licenceEntries.filter(({ copyright, textIndex }) => !copyright || !licences.texts[textIndex])).toEqual([])
  })

  test('a licence row expands to its copyright and terms', async () => {
    const app = await renderSettings()
    await app.pressButton('Open-source licences')

    await pressControl('button', 'Departure Mono')

    expect(screen.getByText(/Helena Zhang/)).toBeOnTheScreen()
    expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen()
  })

  test('the error report has nothing to share without an error', async () => {
    const app = await renderSettings()

    await app.pressButton('Error report')

    expect(screen.getByText('Nothing to report')).toBeOnTheScreen()
    expect(app.queryButton('Share')).toBeNull()
  })

  test('the error report shares exactly what it shows, with no recording name or path', async () => {
    const app = await renderSettings({ recordings: [createShortRecording({ name: 'Secret interview' })] })
    // The message of this rejection contains the path of the copy, and so the name of the recording.
    app.services.shareSheet.rejectNextShare()
    await pressControl('button', 'Export all recordings')
    await app.pressButton('OK')
    await app.pressButton('Error report')

    await app.pressButton('Share')

    const expectedReport = 'Hushtape 1.0.0\nAndroid 16\n\nopenShareSheet: unknown'
    expect(screen.getByText(expectedReport)).toBeOnTheScreen()
    expect(app.services.shareSheet.getSharedTexts()).toEqual([expectedReport])
  })
})
