import { useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'

import { formatDuration } from '#core/format-duration.js'
import { Divider } from '#views/components/divider.jsx'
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

function EmptyMessage () {
  return <Text variant='small' color='textSecondary' style={styles.empty}>No bookmarks yet. Tap the bookmark button to mark a moment.</Text>
}

/** A virtualized list. header is optional content that scrolls with it. */
export function BookmarkList ({ recording: { id, bookmarks }, header }) {
  const [menuBookmark, setMenuBookmark] = useState(null)
  const timeLength = formatDuration(bookmarks.at(-1)?.positionMs ?? 0).length

  return (
    <>
      <FlatList
        data={bookmarks}
        renderItem={({ item }) => <BookmarkRow bookmark={item} timeLength={timeLength} onMenuPress={setMenuBookmark} />}
        windowSize={WINDOW_SIZE}
        alwaysBounceVertical={false}
        ListHeaderComponent={header}
        ListEmptyComponent={EmptyMessage}
        ItemSeparatorComponent={RowSeparator}
      />
      <BookmarkMenu recordingId={id} bookmark={menuBookmark} onDismiss={() => setMenuBookmark(null)} />
    </>
  )
}

const styles = StyleSheet.create({
  separator: { marginHorizontal: SPACING.lg },
  empty: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }
})
