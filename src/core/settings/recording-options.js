import { createLastResultSelector } from '#core/library/selectors.js'
import { QUALITY_PRESETS } from '#storage/settings-schema.js'

import { selectCapabilities } from './device-slice.js'
import { selectSettings } from './slice.js'

const LOW_SAMPLE_RATE_HZ = 22050
const MAX_LOW_RATE_KBPS_PER_CHANNEL = 32
const BITS_PER_BYTE = 8

/** One kbps is one bit per millisecond. */
export function estimateSizeBytes (bitrateKbps, durationMs) {
  return Math.round(bitrateKbps * durationMs / BITS_PER_BYTE)
}

export function estimateDurationMs (bitrateKbps, sizeBytes) {
  return Math.floor(sizeBytes * BITS_PER_BYTE / bitrateKbps)
}

export function estimateBitrateKbps (sizeBytes, durationMs) {
  return Math.round(sizeBytes * BITS_PER_BYTE / durationMs)
}

/** The name of the preset, or 'custom' once the sample rate or the channel count differs from it. */
export function selectQualityName (state) {
  const { qualityPreset, sampleRateHz, channels } = selectSettings(state)
  const preset = QUALITY_PRESETS[qualityPreset]
  return preset.sampleRateHz === sampleRateHz && preset.channels === channels ? qualityPreset : 'custom'
}

function getBitrateKbps (qualityPreset, sampleRateHz, channels) {
  const preset = QUALITY_PRESETS[qualityPreset]
  const maxKbpsPerChannel = sampleRateHz === LOW_SAMPLE_RATE_HZ ? MAX_LOW_RATE_KBPS_PER_CHANNEL : Infinity
  return Math.min(preset.bitrateKbps / preset.channels, maxKbpsPerChannel) * channels
}

function limitToCapabilities (settings, { effects, micSources, channelCounts, hasCombinedVoiceProcessing }) {
  const noiseSuppression = settings.noiseSuppression && effects.noiseSuppression
  const echoCancellation = settings.echoCancellation && effects.echoCancellation
  const autoGain = settings.autoGain && effects.autoGain
  const micSource = micSources.includes(settings.micSource) ? settings.micSource : 'default'
  const channels = channelCounts.includes(settings.channels) ? settings.channels : 1
  if (!hasCombinedVoiceProcessing) return { channels, micSource, noiseSuppression, echoCancellation, autoGain }

  // On iOS one switch covers both filters, records mono and is a precondition of auto gain.
  const isProcessing = noiseSuppression || echoCancellation
  return {
    channels: isProcessing ? 1 : channels,
    micSource,
    noiseSuppression: isProcessing,
    echoCancellation: isProcessing,
    autoGain: isProcessing && autoGain
  }
}

/** The settings as this device will apply them: the options of startRecording without outputDirectory. */
export const selectRecordingOptions = createLastResultSelector([selectSettings, selectCapabilities], (settings, capabilities) => {
  const { qualityPreset, sampleRateHz } = settings
  const { channels, micSource, noiseSuppression, echoCancellation, autoGain } = capabilities
    ? limitToCapabilities(settings, capabilities)
    : settings
  const bitrateKbps = getBitrateKbps(qualityPreset, sampleRateHz, channels)
  return { sampleRateHz, channels, bitrateKbps, micSource, noiseSuppression, echoCancellation, autoGain }
})

/** Whether the combined voice processing of this device is on, which forces mono and permits auto gain. */
export function selectIsVoiceProcessingOn (state) {
  return Boolean(selectCapabilities(state)?.hasCombinedVoiceProcessing) && selectRecordingOptions(state).noiseSuppression
}
