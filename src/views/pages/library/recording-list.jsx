import { useCallback, useEffect, useRef, useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectMatchingIds } from '#core/list/selectors.js'
import { selectSearchText, selectSortOrder } from '#core/list/slice.js'

import { ListControls } from './list-controls.jsx'
import { NoMatchMessage } from './no-match-message.jsx'
import { RecordingRow } from './recording-row.jsx'
import { RowOverlay } from './row-overlay.jsx'
import { useTodayMs } from './use-today-ms.js'

const INITIAL_ROW_COUNT = 12
// In viewport heights. Each mounted row subscribes to the store, which changes up to 20 times a second.
const WINDOW_SIZE = 7

const getRowKey = recordingId => recordingId

/** The items are ids and each row selects its own fields, so a change to one recording renders one row. */
export function RecordingList ({ areControlsPinned }) {
  const listRef = useRef(null)
  const recordingIds = useSelector(selectMatchingIds)
  const searchText = useSelector(selectSearchText)
  const sortOrder = useSelector(selectSortOrder)
  const todayMs = useTodayMs()
  const [overlay, setOverlay] = useState(null)

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [searchText, sortOrder])

  const renderRow = useCallback(
    ({ item: recordingId }) => <RecordingRow recordingId={recordingId} todayMs={todayMs} onOverlayChange={setOverlay} />,
    [todayMs]
  )

  return (
    <>
      {areControlsPinned && <ListControls />}
      <FlatList
        ref={listRef}
        data={recordingIds}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={areControlsPinned ? null : ListControls}
        ListEmptyComponent={NoMatchMessage}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        // On Android, clipping takes the focus from a search field in the list header.
        removeClippedSubviews={false}
        keyboardDismissMode='on-drag'
        keyboardShouldPersistTaps='handled'
        style={styles.list}
      />
      {overlay && <RowOverlay {...overlay} onOverlayChange={setOverlay} />}
    </>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 }
})
