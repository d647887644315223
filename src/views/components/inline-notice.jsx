import { View } from 'react-native'

import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'

/** A message inside a page, announced when it appears. children are an optional action at its end. */
export function InlineNotice ({ icon, message, isError = false, style, children }) {
  const styles = useStyles()
  const color = isError ? 'error' : 'textPrimary'
  useAnnouncement(message)

  return (
    <View style={[styles.notice, style]}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant='small' color={color} style={styles.message}>{message}</Text>
      {children}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.md, backgroundColor: colors.surfaceSecondary },
  message: { flex: 1, paddingVertical: SPACING.md }
}))
