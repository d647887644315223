import { Icon } from '#views/components/icon.jsx'

/** Draws a checkbox. The row around it is the control, with role 'checkbox' and aria-checked. */
export function CheckboxIndicator ({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={22}
      color={isChecked ? 'accentText' : 'textSecondary'}
    />
  )
}
