import { ScrollView, StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { pageClosed } from '#core/navigation/slice.js'
import { PageFrame } from '#views/components/page-frame.jsx'
import { PageHeader } from '#views/components/page-header.jsx'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

/** The header and scrolling content of Settings and its sub-pages. path is the route that Back closes. */
export function SettingsFrame ({ title, path, footer, children }) {
  const dispatch = useDispatch()
  return (
    <PageFrame>
      <PageHeader title={title} onBack={() => dispatch(pageClosed(path))} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer}
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.xl }
})
