import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { formatDuration } from '#core/format-duration.js'
import { bookmarkDeleted, bookmarkRenamed } from '#core/library/slice.js'
import { ActionSheet } from '#views/components/action-sheet.jsx'
import { TextInputDialog } from '#views/components/text-input-dialog.jsx'
import { getLabelErrorMessage } from '#views/dialogs/name-errors.js'

/** The menu of bookmark, open while that is not null, and the rename dialog that outlives the menu. */
export function BookmarkMenu ({ recordingId, bookmark, onDismiss }) {
  const dispatch = useDispatch()
  const [renamedBookmark, setRenamedBookmark] = useState(null)

  function renameBookmark (label) {
    dispatch(bookmarkRenamed({ recordingId, bookmarkId: renamedBookmark.id, label }))
    setRenamedBookmark(null)
  }

  if (renamedBookmark) {
    return (
      <TextInputDialog
        title='Rename bookmark'
        label='Bookmark name'
        initialValue={renamedBookmark.label}
        validate={getLabelErrorMessage}
        onSubmit={renameBookmark}
        onCancel={() => setRenamedBookmark(null)}
      />
    )
  }
  if (!bookmark) return null

  const actions = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setRenamedBookmark(bookmark) },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: () => dispatch(bookmarkDeleted({ recordingId, bookmarkId: bookmark.id })) }
  ]
  return <ActionSheet title={bookmark.label} subtitle={`Bookmark at ${formatDuration(bookmark.positionMs)}`} actions={actions} onDismiss={onDismiss} />
}
