import { StyleSheet } from 'react-native'

import { useButtonVariant } from '#views/components/button-variants.js'
import { Icon } from '#views/components/icon.jsx'
import { Touchable } from '#views/components/touchable.jsx'

export function IconButton ({ icon, iconSize, variant = 'quiet', color, style, ...touchableProps }) {
  const { contentColor, feedback, surfaceStyle } = useButtonVariant(variant)
  return (
    <Touchable {...touchableProps} feedback={feedback} style={[styles.button, surfaceStyle, style]}>
      <Icon name={icon} size={iconSize} color={color ?? contentColor} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' }
})
