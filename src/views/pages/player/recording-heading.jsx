import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatDuration } from '#core/format-duration.js'
import { Text } from '#views/components/text.jsx'
import { formatDate } from '#views/formatting/dates.js'
import { formatSpokenDuration } from '#views/formatting/durations.js'
import { formatSize } from '#views/formatting/quantities.js'
import { SPACING } from '#views/styles/layout.js'

const MAX_LARGE_NAME_LENGTH = 48
const MIN_LARGE_NAME_WINDOW_WIDTH = 360

function getNameVariant (name, windowWidth) {
  if (name.length > MAX_LARGE_NAME_LENGTH) return 'bodyStrong'
  return windowWidth < MIN_LARGE_NAME_WINDOW_WIDTH ? 'title' : 'titleLarge'
}

export function RecordingHeading ({ recording: { name, createdAt, durationMs, sizeBytes }, style }) {
  const { width } = useWindowDimensions()
  const listDetails = duration => [formatDate(createdAt), duration, formatSize(sizeBytes)]

  return (
    <View style={[styles.heading, style]}>
      <Text role='heading' variant={getNameVariant(name, width)} numberOfLines={4}>{name}</Text>
      <Text variant='caption' color='textSecondary' aria-label={listDetails(formatSpokenDuration(durationMs)).join(', ')}>
        {listDetails(formatDuration(durationMs)).join(' · ')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: SPACING.xs / 2 }
})
