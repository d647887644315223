import { errorOccurred } from '#core/errors/slice.js'
import { ROUTES } from '#core/navigation/routes.js'
import { pageOpened } from '#core/navigation/slice.js'
import { enterDigits, submitPin } from '#dev/scenarios/pin-steps.js'
import { SAMPLE_RECORDINGS } from '#dev/scenarios/sample-recordings.js'
import { TEST_LOCK_SETTINGS, TEST_PIN } from '#dev/test-pin.js'

const LIMITED_CAPABILITIES = {
  effects: { noiseSuppression: true, echoCancellation: true, autoGain: false },
  micSources: ['default', 'voice_recognition', 'camcorder']
}

/** Unlocks if necessary, opens Settings, presses each of controlNames in turn and then runs afterOpen. */
function createSettingsScenario ({ controlNames = [], afterOpen, ...scenario } = {}) {
  return {
    ...scenario,
    async afterLaunch (context) {
      if (scenario.settings?.lockEnabled) await submitPin(TEST_PIN)
      for (const name of ['Settings', ...controlNames]) await context.pressButton(name)
      await afterOpen?.(context)
    }
  }
}

export const scenarios = {
  'settings-default': createSettingsScenario(),
  'settings-custom-quality': createSettingsScenario({ settings: { sampleRateHz: 22050, channels: 1 } }),
  'settings-effect-unavailable': createSettingsScenario({
    settings: { ...TEST_LOCK_SETTINGS, noiseSuppression: true, hideFromRecents: true },
    serviceOptions: { recorder: { capabilities: LIMITED_CAPABILITIES } }
  }),
  'settings-combined-effects': createSettingsScenario({
    settings: { noiseSuppression: true },
    serviceOptions: { recorder: { capabilities: { hasCombinedVoiceProcessing: true } } }
  }),
  'settings-while-recording': {
    async afterLaunch ({ store, pressButton, findControl }) {
      await pressButton('Record')
      await findControl('Pause')
      store.dispatch(pageOpened(ROUTES.settings))
    }
  },
  'settings-storage': createSettingsScenario({
    recordings: SAMPLE_RECORDINGS.slice(2, 5),
    settings: { ...TEST_LOCK_SETTINGS, biometricEnabled: true, hideFromRecents: true },
    serviceOptions: { adSlot: { mode: 'requiresConsent' }, biometrics: { promptResult: false } },
    afterOpen: ({ scrollToControl }) => scrollToControl('Open-source licences')
  }),
  'settings-option-picker': createSettingsScenario({
    serviceOptions: { recorder: { capabilities: LIMITED_CAPABILITIES } },
    controlNames: ['Source']
  }),
  'settings-ad-consent': createSettingsScenario({
    serviceOptions: { adSlot: { mode: 'requiresConsent' } },
    controlNames: ['Ad consent']
  }),
  'settings-set-pin': createSettingsScenario({ controlNames: ['App lock'], afterOpen: () => enterDigits(TEST_PIN) }),
  'settings-pin-mismatch': createSettingsScenario({
    controlNames: ['App lock'],
    async afterOpen () {
      await submitPin(TEST_PIN)
      await submitPin('1111')
    }
  }),
  'settings-change-pin': createSettingsScenario({ settings: TEST_LOCK_SETTINGS, controlNames: ['Change PIN'] }),
  'settings-privacy-notice': createSettingsScenario({ controlNames: ['Privacy notice'] }),
  'settings-licences': createSettingsScenario({ controlNames: ['Open-source licences'] }),
  'settings-licence-text': createSettingsScenario({ controlNames: ['Open-source licences', 'Departure Mono'] }),
  'settings-error-report-empty': createSettingsScenario({ controlNames: ['Error report'] }),
  'settings-error-report': createSettingsScenario({
    controlNames: ['Error report'],
    afterOpen ({ store }) {
      store.dispatch(errorOccurred('save.library', { code: 'ENOSPC' }))
      store.dispatch(errorOccurred('playAudio', { code: 'failed' }))
    }
  })
}
