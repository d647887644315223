import { StyleSheet } from 'react-native'

import { ControlRow } from '#views/components/control-row.jsx'
import { Icon } from '#views/components/icon.jsx'
import { SPACING } from '#views/styles/layout.js'

/** A settings row that opens a picker or a page. Without onPress it only shows its value. */
export function ValueRow ({ onPress, isDisabled, ...rowProps }) {
  const chevron = <Icon name='chevron-right' size={20} color='textSecondary' style={styles.chevron} />
  return <ControlRow {...rowProps} onPress={onPress} isDisabled={isDisabled} trailing={onPress && !isDisabled && chevron} />
}

const styles = StyleSheet.create({
  chevron: { marginStart: -SPACING.sm, marginEnd: -SPACING.xs }
})
