import { useDispatch, useSelector } from 'react-redux'

import { selectIsAdConsentRequired } from '#core/ads/slice.js'
import { pinSetupOpened } from '#core/lock/pin-setup-slice.js'
import { ROUTES } from '#core/navigation/routes.js'
import { pageOpened } from '#core/navigation/slice.js'
import { selectBiometryType } from '#core/settings/device-slice.js'
import { selectSettings, settingsChanged } from '#core/settings/slice.js'
import { Fieldset } from '#views/components/fieldset.jsx'
import { SwitchRow } from '#views/components/switch-row.jsx'
import { ValueRow } from '#views/components/value-row.jsx'
import { BIOMETRY_BY_TYPE } from '#views/pages/lock/biometry.js'

import { PickerRow } from './picker-row.jsx'
import { AD_CONSENT_OPTIONS, UNAVAILABLE_ROW_PROPS } from './setting-options.js'

export function PrivacySection () {
  const dispatch = useDispatch()
  const { lockEnabled, hideFromRecents, adConsent } = useSelector(selectSettings)
  const isAdConsentRequired = useSelector(selectIsAdConsentRequired)

  return (
    <Fieldset legend='Privacy'>
      <SwitchRow label='App lock' isOn={lockEnabled} onChange={isOn => dispatch(pinSetupOpened(isOn ? 'enable' : 'disable'))} />
      {lockEnabled && <ValueRow label='Change PIN' onPress={() => dispatch(pinSetupOpened('change'))} />}
      {lockEnabled && <BiometricsRow />}
      <SwitchRow label='Hide from recent apps' isOn={hideFromRecents} onChange={isOn => dispatch(settingsChanged({ hideFromRecents: isOn }))} />
      {isAdConsentRequired && (
        <PickerRow
          label='Ad consent'
          placeholder='Not set'
          options={AD_CONSENT_OPTIONS}
          value={adConsent}
          onChange={value => dispatch(settingsChanged({ adConsent: value }))}
        />
      )}
      <ValueRow label='Privacy notice' onPress={() => dispatch(pageOpened(ROUTES.privacy))} />
    </Fieldset>
  )
}

function BiometricsRow () {
  const dispatch = useDispatch()
  const { biometricEnabled } = useSelector(selectSettings)
  const biometry = BIOMETRY_BY_TYPE[useSelector(selectBiometryType)]

  return (
    <SwitchRow
      {...(biometry ? null : UNAVAILABLE_ROW_PROPS)}
      label={`Unlock with ${biometry?.name ?? 'biometrics'}`}
      isOn={biometricEnabled && Boolean(biometry)}
      onChange={isOn => dispatch(settingsChanged({ biometricEnabled: isOn }))}
    />
  )
}
