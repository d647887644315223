import { StyleSheet, View } from 'react-native'

import { useButtonVariant } from '#views/components/button-variants.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { SPACING } from '#views/styles/layout.js'

const SQUARE_SIZE = 60
const MAX_CAPTION_SCALE = 1.4

/** An icon above its caption. Both shapes take the height of diameter, so the captions of a row align. */
export function CaptionedButton ({ label, accessibilityLabel = label, icon, shape = 'square', variant = 'outline', diameter = 88, style, ...touchableProps }) {
  const isRound = shape === 'round'
  const { contentColor, surfaceStyle } = useButtonVariant(isRound ? 'accent' : variant)
  const size = isRound ? diameter : Math.min(SQUARE_SIZE, diameter)
  const shapeStyle = { width: size, height: size, marginVertical: (diameter - size) / 2, borderRadius: isRound ? size / 2 : 0 }

  return (
    <Touchable {...touchableProps} label={accessibilityLabel} feedback='fade' style={[styles.button, style]}>
      <View style={[styles.shape, surfaceStyle, shapeStyle]}>
        <Icon name={icon} size={isRound ? 36 : 24} color={contentColor} />
      </View>
      <Text variant='label' color='textSecondary' align='center' maxFontSizeMultiplier={MAX_CAPTION_SCALE}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: SPACING.sm },
  shape: { alignItems: 'center', justifyContent: 'center' }
})
