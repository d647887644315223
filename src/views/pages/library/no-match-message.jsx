import { StyleSheet, View } from 'react-native'

import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

const HEADLINE = 'No recordings match'

/** Directly under the search controls, where the keyboard does not cover it. */
export function NoMatchMessage () {
  useAnnouncement(HEADLINE)
  return (
    <View style={styles.message}>
      <Text role='heading' variant='displayHeadline' align='center'>{HEADLINE}</Text>
      <Text variant='small' color='textSecondary' align='center'>Try another part of the name.</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  message: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.xxxl }
})
