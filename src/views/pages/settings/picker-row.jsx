import { useState } from 'react'

import { OptionPickerDialog } from '#views/components/option-picker-dialog.jsx'
import { ValueRow } from '#views/components/value-row.jsx'

/** A row that shows the label of the option matching value, or else placeholder, and opens a picker of all options. */
export function PickerRow ({ label, title = label, placeholder, options, value, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find(option => option.value === value)

  function selectOption (selectedValue) {
    setIsOpen(false)
    onChange(selectedValue)
  }

  return (
    <>
      <ValueRow {...rowProps} label={label} value={selectedOption?.label ?? placeholder} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionPickerDialog title={title} options={options} value={value} onSelect={selectOption} onCancel={() => setIsOpen(false)} />
      )}
    </>
  )
}
