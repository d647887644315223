import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatDuration } from '#core/format-duration.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { formatDate } from '#views/formatting/dates.js'
import { formatNumber, formatSize } from '#views/formatting/quantities.js'
import { SPACING } from '#views/styles/layout.js'

import { JoinProgressBar, JoinProgressText } from './join-progress.jsx'
import { hasDuration } from './row-text.js'
import { RowWaveform } from './row-waveform.jsx'

// The window width divided by the text scale. Below it, the name needs the space of the waveform.
const MIN_WIDTH_FOR_WAVEFORM = 260

/** row is the result of selectRowFields. */
export function RowContent ({ row, todayMs }) {
  const { width, fontScale } = useWindowDimensions()
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_WAVEFORM

  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <Text variant='bodyStrong' color={row.isCurrent ? 'accentText' : 'textPrimary'} numberOfLines={isNarrow ? 3 : 2} style={styles.name}>
          {row.name}
        </Text>
        {!isNarrow && <RowGraphic row={row} />}
      </View>
      <View style={[styles.line, styles.detailsLine]}>
        {hasDuration(row) && <Text variant='caption'>{formatDuration(row.durationMs)}</Text>}
        <RowDetails row={row} dateText={formatDate(row.createdAt, todayMs)} />
      </View>
    </View>
  )
}

function RowGraphic ({ row }) {
  if (row.isDamaged) return <Icon name='alert-outline' size={20} color='error' />
  if (row.isJoining) return <JoinProgressBar recordingId={row.id} />
  return <RowWaveform waveformPeaks={row.waveformPeaks} durationMs={row.durationMs} isCurrent={row.isCurrent} />
}

function RowDetails ({ row, dateText }) {
  const hasSize = !row.isDamaged && !row.isJoining
  return (
    <View style={styles.details}>
      <Text variant='caption' color='textSecondary'>{`${dateText} · `}</Text>
      {row.isDamaged && <Text variant='caption' color='error'>Damaged</Text>}
      {row.isJoining && <JoinProgressText recordingId={row.id} />}
      {hasSize && <Text variant='caption' color='textSecondary'>{formatSize(row.sizeBytes)}</Text>}
      {hasSize && row.bookmarkCount > 0 && (
        <View style={styles.bookmarks}>
          <Icon name='bookmark-outline' size={14} color='textSecondary' />
          <Text variant='caption' color='textSecondary'>{formatNumber(row.bookmarkCount)}</Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  // The duration is drawn last and read first, as in the accessible name of the row.
  detailsLine: { flexDirection: 'row-reverse', alignItems: 'flex-end' },
  name: { flexShrink: 1 },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  bookmarks: { flexDirection: 'row', alignItems: 'center', gap: 1, marginStart: SPACING.sm }
})
