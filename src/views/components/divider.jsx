import { View } from 'react-native'

import { BORDER_WIDTH } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'

export function Divider ({ style }) {
  const styles = useStyles()
  return <View style={[styles.divider, style]} />
}

const useStyles = createStylesHook(colors => ({
  divider: { height: BORDER_WIDTH, backgroundColor: colors.divider }
}))
