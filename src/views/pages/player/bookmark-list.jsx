import { useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

import { formatDuration } from '#core/format-duration.js'
import { Divider } from '#views/components/divider.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { SPACING } from '#views/styles/layout.js'

import { BookmarkMenu } from './bookmark-menu.jsx'
import { BookmarkRow } from './bookmark-row.jsx'

// In screen heights. The default of 21 would mount hundreds of rows.
const WINDOW_SIZE = 5

export function formatBookmarkLegend (bookmarks) {
  return bookmarks.length > 0 ? `Bookmarks · ${bookmarks.length}` : 'Bookmarks'
}

function RowSeparator () {
  return <Divider style={styles.separator} />
}

function NoBookmarksMessage () {
  return (
    <View style={styles.empty}>
      <Icon name='bookmark-plus-outline' size={20} color='textSecondary' />
      <Text variant='small' color='textSecondary' style={styles.emptyText}>No bookmarks yet. Add one to find a moment again.</Text>
    </View>
  )
}

/** A virtualized list. header is optional content that scrolls with it. */
export function BookmarkList ({ recording: { id, bookmarks }, header }) {
  const [menuBookmark, setMenuBookmark] = useState(null)
  const timeCharacterCount = formatDuration(bookmarks.at(-1)?.positionMs ?? 0).length

  return (
    <>
      <FlatList
        data={bookmarks}
        renderItem={({ item }) => <BookmarkRow bookmark={item} timeCharacterCount={timeCharacterCount} onMenuPress={setMenuBookmark} />}
        windowSize={WINDOW_SIZE}
        alwaysBounceVertical={false}
        contentContainerStyle={!header && styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={NoBookmarksMessage}
        ItemSeparatorComponent={RowSeparator}
      />
      <BookmarkMenu recordingId={id} bookmark={menuBookmark} onDismiss={() => setMenuBookmark(null)} />
    </>
  )
}

const styles = StyleSheet.create({
  separator: { marginHorizontal: SPACING.lg },
  content: { flexGrow: 1 },
  empty: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  emptyText: { flexShrink: 1 }
})
