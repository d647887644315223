import { formatChannels, formatSampleRate } from '#views/formatting/quantities.js'

export const UNAVAILABLE_ROW_PROPS = { isDisabled: true, description: 'Not available on this device' }

export const QUALITY_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'high', label: 'High' },
  { value: 'max', label: 'Max' }
]

export const SAMPLE_RATE_OPTIONS = [
  { value: 22050, description: 'Enough for speech' },
  { value: 44100, description: 'The rate of a music CD' },
  { value: 48000, description: 'The rate used for video' }
].map(option => ({ ...option, label: formatSampleRate(option.value) }))

export const CHANNEL_OPTIONS = [
  { value: 1, description: 'Half the size, good for voices' },
  { value: 2, description: 'Keeps left and right apart' }
].map(option => ({ ...option, label: formatChannels(option.value) }))

export const MIC_SOURCE_OPTIONS = [
  { value: 'default', label: 'Default', description: 'A good choice for most recordings' },
  { value: 'voice_recognition', label: 'Speech', description: 'Tuned for one voice close to the phone' },
  { value: 'camcorder', label: 'Camcorder', description: 'Picks up what the camera points at' },
  { value: 'unprocessed', label: 'Unprocessed', description: 'The raw sound, best for music; can be quieter' }
]

export const SORT_OPTIONS = [
  { value: 'newest', label: 'Newest' },
  { value: 'name', label: 'Name' },
  { value: 'longest', label: 'Longest' }
]

export const AD_CONSENT_OPTIONS = [
  { value: 'granted', label: 'Allow', description: 'The ad provider may use device data to show ads. It never gets your recordings.' },
  { value: 'denied', label: 'Don’t allow', description: 'No ad is loaded. Everything else works the same.' }
]

/** availableValues is undefined until the capabilities are known, which leaves every option enabled. */
export function disableUnavailableOptions (options, availableValues) {
  if (!availableValues) return options
  return options.map(option => availableValues.includes(option.value) ? option : { ...option, ...UNAVAILABLE_ROW_PROPS })
}
