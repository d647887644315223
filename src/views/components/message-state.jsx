import { ScrollView, StyleSheet, View } from 'react-native'

import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

/** An empty or error state that fills its parent and scrolls when it is taller. children are its actions. */
export function MessageState ({ illustration, icon, headline, message, children }) {
  const graphic = illustration ?? (icon && <Icon name={icon} size={48} color='waveformFill' />)
  return (
    <ScrollView keyboardShouldPersistTaps='handled' alwaysBounceVertical={false} contentContainerStyle={styles.container}>
      <View style={styles.content}>
        {graphic && <View aria-hidden style={styles.graphic}>{graphic}</View>}
        <Text role='heading' variant='displayHeadline' align='center'>{headline}</Text>
        {message && <Text variant='small' color='textSecondary' align='center'>{message}</Text>}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: PAGE_MARGIN },
  content: { width: '100%', maxWidth: 304, gap: SPACING.md },
  graphic: { alignItems: 'center', marginBottom: SPACING.md },
  actions: { gap: SPACING.sm, marginTop: SPACING.md }
})
