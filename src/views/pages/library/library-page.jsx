import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectLaunchStatus } from '#core/app/slice.js'
import { selectListedCount } from '#core/list/selectors.js'
import { PageFrame } from '#views/components/page-frame.jsx'
import { MAX_CONTENT_WIDTH, MAX_WIDE_CONTENT_WIDTH, SPACING } from '#views/styles/layout.js'

import { EmptyLibrary } from './empty-library.jsx'
import { LibraryFooter } from './library-footer.jsx'
import { LibraryHeader } from './library-header.jsx'
import { ListSkeleton } from './list-skeleton.jsx'
import { RecordingList } from './recording-list.jsx'
import { UndoSnackbars } from './undo-snackbars.jsx'
import { useLibraryLayout } from './use-library-layout.js'

export function LibraryPage () {
  const isLoading = useSelector(state => selectLaunchStatus(state) === 'loading')
  const isEmpty = useSelector(state => selectListedCount(state) === 0)
  const { isShort, hasSideColumn, keyboardHeight } = useLibraryLayout()

  const header = <LibraryHeader isLoading={isLoading} />
  const footer = <LibraryFooter isLoading={isLoading} isHidden={keyboardHeight > 0} hasDivider={!hasSideColumn} />

  // The list keeps its position in the tree in both layouts, so that a rotation keeps its scroll offset.
  return (
    <PageFrame
      maxWidth={hasSideColumn ? MAX_WIDE_CONTENT_WIDTH : MAX_CONTENT_WIDTH}
      style={[hasSideColumn && styles.columns, { paddingBottom: keyboardHeight }]}
    >
      {hasSideColumn ? <View style={styles.sideColumn}>{header}{footer}</View> : header}
      <View style={styles.content}>
        {isLoading && <ListSkeleton />}
        {!isLoading && (isEmpty ? <EmptyLibrary /> : <RecordingList areControlsPinned={!isShort} />)}
        <UndoSnackbars />
      </View>
      {!hasSideColumn && footer}
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', paddingTop: SPACING.sm },
  sideColumn: { width: '44%', maxWidth: 352, justifyContent: 'space-between' },
  content: { flex: 1 }
})
