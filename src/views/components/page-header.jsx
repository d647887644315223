import { StyleSheet, View } from 'react-native'

import { IconButton } from '#views/components/icon-button.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useIsCurrentPage } from '#views/shell/current-page-context.js'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

/** children are the actions at the end of the header. */
export function PageHeader ({ title, titleVariant = 'title', onBack, backIcon = 'arrow-left', backLabel = 'Back', children }) {
  // The control that had the focus is hidden with its page, so nothing else tells a screen reader of the change.
  useAnnouncement(useIsCurrentPage() ? title : null)

  return (
    <View style={[styles.header, !onBack && styles.withoutBack]}>
      {onBack && <IconButton icon={backIcon} label={backLabel} onPress={onBack} />}
      <View style={styles.title}>
        {title && <Text role='heading' variant={titleVariant} numberOfLines={2}>{title}</Text>}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  // The padding puts the icons, not their targets, on the page margin.
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingStart: SPACING.xs, paddingEnd: SPACING.xs },
  withoutBack: { paddingStart: PAGE_MARGIN },
  title: { flex: 1, alignItems: 'flex-start' }
})
