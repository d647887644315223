import { useDispatch, useSelector } from 'react-redux'

import { selectionChanged, selectSelectedIds } from '#core/list/slice.js'
import { ROUTES } from '#core/navigation/routes.js'
import { pageOpened } from '#core/navigation/slice.js'
import { noticeDismissed } from '#core/notices/slice.js'
import { Dialog } from '#views/components/dialog.jsx'

import { getNoticeText } from './notice-texts.js'

export function NoticeDialog ({ notice }) {
  const dispatch = useDispatch()
  const selectedIds = useSelector(selectSelectedIds)
  const dismissNotice = () => dispatch(noticeDismissed(notice.kind))

  function openSelection () {
    dismissNotice()
    dispatch(selectionChanged(selectedIds ?? []))
    dispatch(pageOpened(ROUTES.library))
  }

  const canSelectFewer = notice.kind === 'shareNeedsSpace' && notice.recordingCount > 1
  const actions = canSelectFewer
    ? [{ label: 'Cancel', onPress: dismissNotice }, { label: 'Select fewer', variant: 'ink', onPress: openSelection }]
    : [{ label: 'OK', variant: 'ink', onPress: dismissNotice }]
  return <Dialog {...getNoticeText(notice)} actions={actions} onDismiss={dismissNotice} />
}
