import { useDispatch, useSelector } from 'react-redux'

import { ROUTES } from '#core/navigation/routes.js'
import { selectCurrentPath } from '#core/navigation/slice.js'
import { selectCurrentNotice } from '#core/notices/slice.js'
import { selectNamingRecordingId } from '#core/recorder/slice.js'
import { selectOfferedRecording } from '#core/recovery/slice.js'
import { selectSharePreparingCount, shareCancelRequested } from '#core/share/slice.js'
import { formatCount } from '#views/formatting/quantities.js'

import { NameDialog } from './name-dialog.jsx'
import { NoticeDialog } from './notice-dialog.jsx'
import { ProgressDialog } from './progress-dialog.jsx'
import { RecoveryDialog } from './recovery-dialog.jsx'

// A recovery that completes late must not interrupt a new recording or the Player.
function selectRecordingOfferedInLibrary (state) {
  return selectCurrentPath(state) === ROUTES.library ? selectOfferedRecording(state) : null
}

/** The dialogs that belong to no page. One shows at a time, in this order. */
export function AppDialogs () {
  const dispatch = useDispatch()
  const namingRecordingId = useSelector(selectNamingRecordingId)
  const preparingCount = useSelector(selectSharePreparingCount)
  const notice = useSelector(selectCurrentNotice)
  const offeredRecording = useSelector(selectRecordingOfferedInLibrary)

  if (namingRecordingId) return <NameDialog recordingId={namingRecordingId} />
  if (preparingCount > 0) {
    return (
      <ProgressDialog
        title='Preparing to share'
        message={`Copying ${formatCount(preparingCount, 'recording')}…`}
        onCancel={() => dispatch(shareCancelRequested())}
      />
    )
  }
  if (notice) return <NoticeDialog key={notice.kind} notice={notice} />
  if (offeredRecording) return <RecoveryDialog key={offeredRecording.id} recording={offeredRecording} />
  return null
}
