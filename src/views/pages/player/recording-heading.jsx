import { StyleSheet, View } from 'react-native'

import { formatDuration } from '#core/format-duration.js'
import { Text } from '#views/components/text.jsx'
import { formatDate } from '#views/formatting/dates.js'
import { formatSpokenDuration } from '#views/formatting/durations.js'
import { formatSize } from '#views/formatting/quantities.js'
import { SPACING } from '#views/styles/layout.js'

const MAX_LARGE_NAME_LENGTH = 48

export function RecordingHeading ({ recording: { name, createdAt, durationMs, sizeBytes }, style }) {
  // The size is unknown until the recording is joined.
  const listDetails = duration => [formatDate(createdAt), duration, sizeBytes > 0 && formatSize(sizeBytes)].filter(Boolean)

  return (
    <View style={[styles.heading, style]}>
      <Text role='heading' variant={name.length > MAX_LARGE_NAME_LENGTH ? 'bodyStrong' : 'titleLarge'} numberOfLines={4}>{name}</Text>
      <Text variant='caption' color='textSecondary' aria-label={listDetails(formatSpokenDuration(durationMs)).join(', ')}>
        {listDetails(formatDuration(durationMs)).join(' · ')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: SPACING.xs / 2 }
})
