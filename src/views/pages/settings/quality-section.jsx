import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { MS_PER_HOUR } from '#core/format-duration.js'
import { selectCapabilities } from '#core/settings/device-slice.js'
import { estimateSizeBytes, selectIsVoiceProcessingOn, selectQualityName, selectRecordingOptions } from '#core/settings/recording-options.js'
import { qualityPresetChosen, settingsChanged } from '#core/settings/slice.js'
import { Fieldset } from '#views/components/fieldset.jsx'
import { SegmentedControl } from '#views/components/segmented-control.jsx'
import { Text } from '#views/components/text.jsx'
import { formatSize } from '#views/formatting/quantities.js'
import { SPACING } from '#views/styles/layout.js'

import { PickerRow } from './picker-row.jsx'
import { CHANNEL_OPTIONS, disableUnavailableOptions, QUALITY_OPTIONS, SAMPLE_RATE_OPTIONS } from './setting-options.js'

export function QualitySection () {
  const dispatch = useDispatch()
  const qualityName = useSelector(selectQualityName)
  const capabilities = useSelector(selectCapabilities)
  const isVoiceProcessingOn = useSelector(selectIsVoiceProcessingOn)
  const { sampleRateHz, channels, bitrateKbps } = useSelector(selectRecordingOptions)

  return (
    <Fieldset legend='Quality'>
      <View style={styles.presets}>
        <SegmentedControl label='Quality' options={QUALITY_OPTIONS} value={qualityName} onChange={name => dispatch(qualityPresetChosen(name))} />
        <Text variant='caption' color='textSecondary'>
          {qualityName === 'custom' && <Text variant='labelStrong'>Custom · </Text>}
          {bitrateKbps} kbps · about {formatSize(estimateSizeBytes(bitrateKbps, MS_PER_HOUR))} an hour
        </Text>
      </View>
      <PickerRow
        label='Sample rate'
        options={SAMPLE_RATE_OPTIONS}
        value={sampleRateHz}
        onChange={value => dispatch(settingsChanged({ sampleRateHz: value }))}
      />
      <PickerRow
        label='Channels'
        description={isVoiceProcessingOn ? 'Noise suppression records in mono' : undefined}
        isDisabled={isVoiceProcessingOn}
        options={disableUnavailableOptions(CHANNEL_OPTIONS, capabilities?.channelCounts)}
        value={channels}
        onChange={value => dispatch(settingsChanged({ channels: value }))}
      />
    </Fieldset>
  )
}

const styles = StyleSheet.create({
  presets: { gap: SPACING.sm, paddingVertical: SPACING.md }
})
