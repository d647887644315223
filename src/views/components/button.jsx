import { StyleSheet } from 'react-native'

import { useButtonVariant } from '#views/components/button-variants.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { LARGE_BUTTON_HEIGHT, SPACING } from '#views/styles/layout.js'

/** label is written in sentence case. It wraps at large text sizes, which the label of Paper's Button cannot. */
export function Button ({ label, accessibilityLabel = label, variant = 'outline', size = 'regular', icon, color, style, ...touchableProps }) {
  const { contentColor, feedback, surfaceStyle } = useButtonVariant(variant)
  const isLarge = size === 'large'

  return (
    <Touchable
      {...touchableProps}
      label={accessibilityLabel}
      feedback={feedback}
      style={[styles.button, surfaceStyle, isLarge && styles.large, style]}
    >
      {icon && <Icon name={icon} size={isLarge ? 24 : 18} color={color ?? contentColor} />}
      <Text variant={isLarge ? 'buttonLarge' : 'button'} color={color ?? contentColor} align='center' style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm
  },
  large: { minHeight: LARGE_BUTTON_HEIGHT },
  label: { flexShrink: 1 }
})
