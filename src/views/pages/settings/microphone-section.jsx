import { useDispatch, useSelector } from 'react-redux'

import { selectCapabilities } from '#core/settings/device-slice.js'
import { selectIsVoiceProcessingOn, selectRecordingOptions } from '#core/settings/recording-options.js'
import { settingsChanged } from '#core/settings/slice.js'
import { Fieldset } from '#views/components/fieldset.jsx'
import { SwitchRow } from '#views/components/switch-row.jsx'

import { PickerRow } from './picker-row.jsx'
import { disableUnavailableOptions, MIC_SOURCE_OPTIONS, UNAVAILABLE_ROW_PROPS } from './setting-options.js'

const SEPARATE_EFFECT_ROWS = [
  { label: 'Noise suppression', effectNames: ['noiseSuppression'] },
  { label: 'Echo cancellation', effectNames: ['echoCancellation'] }
]

const COMBINED_EFFECT_ROWS = [{
  label: 'Noise suppression',
  description: 'Includes echo cancellation and records in mono',
  effectNames: ['noiseSuppression', 'echoCancellation']
}]

export function MicrophoneSection () {
  const dispatch = useDispatch()
  const capabilities = useSelector(selectCapabilities)
  const { micSource } = useSelector(selectRecordingOptions)
  const isVoiceProcessingOn = useSelector(selectIsVoiceProcessingOn)
  const isCombined = capabilities?.hasCombinedVoiceProcessing ?? false
  const isAutoGainBlocked = isCombined && !isVoiceProcessingOn

  return (
    <Fieldset legend='Microphone'>
      <PickerRow
        label='Source'
        title='Microphone source'
        options={disableUnavailableOptions(MIC_SOURCE_OPTIONS, capabilities?.micSources)}
        value={micSource}
        onChange={value => dispatch(settingsChanged({ micSource: value }))}
      />
      {(isCombined ? COMBINED_EFFECT_ROWS : SEPARATE_EFFECT_ROWS).map(row => <EffectRow key={row.label} {...row} />)}
      <EffectRow
        label='Auto gain'
        description={isAutoGainBlocked ? 'Needs noise suppression' : undefined}
        isDisabled={isAutoGainBlocked}
        effectNames={['autoGain']}
      />
    </Fieldset>
  )
}

/** One switch for all of effectNames. It shows what the recorder will apply, which can differ from the stored value. */
function EffectRow ({ effectNames, ...rowProps }) {
  const dispatch = useDispatch()
  const capabilities = useSelector(selectCapabilities)
  const recordingOptions = useSelector(selectRecordingOptions)
  const isAvailable = !capabilities || effectNames.some(name => capabilities.effects[name])

  return (
    <SwitchRow
      {...rowProps}
      {...(isAvailable ? null : UNAVAILABLE_ROW_PROPS)}
      isOn={effectNames.some(name => recordingOptions[name])}
      onChange={isOn => dispatch(settingsChanged(Object.fromEntries(effectNames.map(name => [name, isOn]))))}
    />
  )
}
