import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { formatDuration } from '#core/format-duration.js'
import { seekRequested } from '#core/player/slice.js'
import { IconButton } from '#views/components/icon-button.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { SPACING } from '#views/styles/layout.js'

const NO_BREAK_SPACE = '\u00A0'

/** timeCharacterCount is that of the longest time in the list; padding to it aligns the labels. */
export const BookmarkRow = memo(function BookmarkRow ({ bookmark, timeCharacterCount, onMenuPress }) {
  const dispatch = useDispatch()
  const { label, positionMs } = bookmark
  const timeText = formatDuration(positionMs)

  return (
    <View style={styles.row}>
      <Touchable label={`${timeText}, ${label}`} onPress={() => dispatch(seekRequested(positionMs))} style={styles.target}>
        <Text color='textSecondary'>{timeText.padStart(timeCharacterCount, NO_BREAK_SPACE)}</Text>
        <Text numberOfLines={2} style={styles.label}>{label}</Text>
      </Touchable>
      <IconButton icon='dots-horizontal' iconSize={20} color='textSecondary' label={`Options for ${label}`} onPress={() => onMenuPress(bookmark)} />
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingStart: SPACING.lg, paddingVertical: SPACING.xs },
  label: { flexShrink: 1 }
})
