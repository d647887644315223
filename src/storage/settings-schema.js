import { allowNull, allowValues, isBoolean, isDateTime, isNonEmptyString, isNonNegativeInteger, isObject } from './validators.js'

export const SETTINGS_FILE_NAME = 'settings.json'

export const QUALITY_PRESETS = {
  standard: { sampleRateHz: 44100, channels: 1, bitrateKbps: 64 },
  high: { sampleRateHz: 44100, channels: 2, bitrateKbps: 128 },
  max: { sampleRateHz: 48000, channels: 2, bitrateKbps: 192 }
}
export const SAMPLE_RATES_HZ = [22050, 44100, 48000]
export const CHANNEL_COUNTS = [1, 2]
export const MIC_SOURCES = ['default', 'voice_recognition', 'camcorder', 'unprocessed']
const SORT_ORDERS = ['newest', 'name', 'longest']
export const PLAYBACK_SPEEDS = [1, 1.5, 2]

const SETTING_FIELDS = {
  qualityPreset: { defaultValue: 'high', isValid: allowValues(Object.keys(QUALITY_PRESETS)) },
  sampleRateHz: { defaultValue: QUALITY_PRESETS.high.sampleRateHz, isValid: allowValues(SAMPLE_RATES_HZ) },
  channels: { defaultValue: QUALITY_PRESETS.high.channels, isValid: allowValues(CHANNEL_COUNTS) },
  micSource: { defaultValue: 'default', isValid: allowValues(MIC_SOURCES) },
  noiseSuppression: { defaultValue: false, isValid: isBoolean },
  echoCancellation: { defaultValue: false, isValid: isBoolean },
  autoGain: { defaultValue: false, isValid: isBoolean },
  defaultSort: { defaultValue: 'newest', isValid: allowValues(SORT_ORDERS) },
  lockEnabled: { defaultValue: false, isValid: isBoolean },
  pinHash: { defaultValue: null, isValid: allowNull(isNonEmptyString) },
  pinSalt: { defaultValue: null, isValid: allowNull(isNonEmptyString) },
  biometricEnabled: { defaultValue: false, isValid: isBoolean },
  hideFromRecents: { defaultValue: false, isValid: isBoolean },
  failedPinCount: { defaultValue: 0, isValid: isNonNegativeInteger },
  lockoutUntil: { defaultValue: null, isValid: allowNull(isDateTime) },
  playbackSpeed: { defaultValue: 1, isValid: allowValues(PLAYBACK_SPEEDS) },
  skipSilence: { defaultValue: false, isValid: isBoolean },
  adConsent: { defaultValue: 'unset', isValid: allowValues(['unset', 'granted', 'denied']) }
}

export const DEFAULT_SETTINGS = parseSettings([])

export function isSettingsDocument (content) {
  return isObject(content.settings)
}

/** Takes each setting from the first of the documents in which it is valid, or else its default. */
export function parseSettings (documents) {
  const settings = {}
  for (const [name, { defaultValue, isValid }] of Object.entries(SETTING_FIELDS)) {
    const source = documents.find(content => isValid(content.settings[name]))
    settings[name] = source ? source.settings[name] : defaultValue
  }
  // Turning the lock off erases the PIN, so the PIN decides: a bad flag can neither open the lock nor lock the user out.
  settings.lockEnabled = settings.pinHash !== null && settings.pinSalt !== null
  return settings
}

export function serializeSettings (settings) {
  return { settings }
}
