import { View } from 'react-native'

import { ControlRow } from '#views/components/control-row.jsx'
import { Dialog } from '#views/components/dialog.jsx'
import { BORDER_WIDTH } from '#views/styles/layout.js'
import { DISABLED_OPACITY } from '#views/styles/motion.js'
import { createStylesHook } from '#views/styles/theme.js'

/** options is a list of { value, label, description, isDisabled }. The caller closes the dialog in onSelect. */
export function OptionPickerDialog ({ title, options, value, onSelect, onCancel }) {
  const cancelSelection = () => onCancel()
  return (
    <Dialog title={title} actions={[{ label: 'Cancel', onPress: cancelSelection }]} onDismiss={cancelSelection}>
      <View role='radiogroup' aria-label={title}>
        {options.map(option => (
          <ControlRow
            key={option.value}
            role='radio'
            aria-checked={option.value === value}
            label={option.label}
            description={option.description}
            isDisabled={option.isDisabled}
            onPress={() => onSelect(option.value)}
            leading={<RadioIndicator isChecked={option.value === value} isDisabled={option.isDisabled} />}
          />
        ))}
      </View>
    </Dialog>
  )
}

function RadioIndicator ({ isChecked, isDisabled }) {
  const styles = useStyles()
  return (
    <View style={[styles.box, isChecked && styles.checkedBox, isDisabled && styles.disabled]}>
      {isChecked && <View style={styles.mark} />}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  box: { width: 20, height: 20, padding: 3, borderWidth: BORDER_WIDTH, borderColor: colors.textSecondary },
  checkedBox: { borderColor: colors.accentText },
  mark: { flex: 1, backgroundColor: colors.accentText },
  disabled: { opacity: DISABLED_OPACITY }
}))
