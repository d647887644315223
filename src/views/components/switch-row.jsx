import { ControlRow } from '#views/components/control-row.jsx'
import { SwitchIndicator } from '#views/components/switch-indicator.jsx'

export function SwitchRow ({ isOn, onChange, isDisabled, ...rowProps }) {
  return (
    <ControlRow
      {...rowProps}
      role='switch'
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} isDisabled={isDisabled} />}
    />
  )
}
