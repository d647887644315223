import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_CONTENT_WIDTH } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'

/** Fills the window and centres children inside the safe area. It adds no page margin, so lists can reach the edges. */
export function PageFrame ({ maxWidth = MAX_CONTENT_WIDTH, style, children }) {
  const styles = useStyles()
  const { top, right, bottom, left } = useSafeAreaInsets()
  // Equal side insets also hold in a right-to-left layout, where left and right padding are swapped.
  const insetStyle = { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }

  return (
    <View style={[styles.frame, insetStyle]}>
      <View style={[styles.content, { maxWidth }, style]}>{children}</View>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  frame: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  content: { flex: 1, width: '100%' }
}))
