import { StyleSheet, View } from 'react-native'

import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { SPACING } from '#views/styles/layout.js'

/**
 * The layout that settings, menu and option rows share. The value moves under the label when both do not fit.
 * A disabled row is not dimmed as a whole, because its description gives the reason and must stay legible.
 */
export function ControlRow ({ label, value, description, color = 'textPrimary', leading, trailing, isDisabled, onPress, style, ...touchableProps }) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <Text color={isDisabled ? 'textSecondary' : color} style={styles.text}>{label}</Text>
          {value && <Text color='textSecondary' style={styles.text}>{value}</Text>}
        </View>
        {description && <Text variant='caption' color='textSecondary'>{description}</Text>}
      </View>
      {trailing}
    </>
  )
  if (!onPress) return <View accessible style={[styles.row, style]}>{content}</View>

  return (
    <Touchable
      {...touchableProps}
      label={[label, value, description].filter(Boolean).join(', ')}
      isDisabled={isDisabled}
      isDimmed={false}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 52, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  text: { flexShrink: 1 }
})
