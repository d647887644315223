import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { deleteRequested } from '#core/deletion/slice.js'
import { formatDuration } from '#core/format-duration.js'
import { selectRowFields } from '#core/list/row-fields.js'
import { selectionChanged } from '#core/list/slice.js'
import { shareRequested } from '#core/share/slice.js'
import { ActionSheet } from '#views/components/action-sheet.jsx'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { RenameDialog } from '#views/dialogs/rename-dialog.jsx'
import { formatDate } from '#views/formatting/dates.js'
import { useIsCurrentPage } from '#views/shell/current-page-context.js'

import { useAnimatedDispatch } from './use-animated-dispatch.js'

/** The menu or dialog that is open for one row. kind is 'menu', 'rename' or 'damaged'. */
export function RowOverlay ({ kind, recordingId, onOverlayChange }) {
  const dispatch = useDispatch()
  const dispatchAnimated = useAnimatedDispatch()
  const row = useSelector(state => selectRowFields(state, recordingId), shallowEqual)
  const isCurrentPage = useIsCurrentPage()
  const closeOverlay = () => onOverlayChange(null)

  function deleteRecording () {
    closeOverlay()
    dispatchAnimated(deleteRequested([recordingId]))
  }

  // A tap on the recording notification can open another page while the overlay is open.
  if (!row || !isCurrentPage) return null
  if (kind === 'rename') return <RenameDialog recordingId={recordingId} onClose={closeOverlay} />
  if (kind === 'damaged') {
    return (
      <ConfirmDialog
        title='Damaged recording'
        message={`“${row.name}” has no audio that can be read, so it can’t be played or shared.`}
        confirmLabel='Delete'
        onConfirm={deleteRecording}
        onCancel={closeOverlay}
      />
    )
  }

  const actions = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => onOverlayChange({ kind: 'rename', recordingId }) },
    { label: 'Share', icon: 'share-variant-outline', isDisabled: row.isDamaged, onPress: () => dispatch(shareRequested([recordingId])) },
    { label: 'Select', icon: 'checkbox-marked-outline', onPress: () => dispatch(selectionChanged([recordingId])) },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: deleteRecording }
  ]
  const subtitle = `${formatDate(row.createdAt)} · ${row.isDamaged ? 'Damaged' : formatDuration(row.durationMs)}`
  return <ActionSheet title={row.name} subtitle={subtitle} actions={actions} onDismiss={closeOverlay} />
}
