import { useSelector } from 'react-redux'

import { selectJobProgress } from '#core/jobs/slice.js'
import { Dialog } from '#views/components/dialog.jsx'
import { ProgressBar } from '#views/components/progress-bar.jsx'

/** Shows the progress of the running job. A tap outside does not cancel it. */
export function ProgressDialog ({ title, message, onCancel }) {
  return (
    <Dialog
      title={title}
      message={message}
      actions={[{ label: 'Cancel', onPress: () => onCancel() }]}
      onDismiss={() => onCancel()}
      isBackdropEnabled={false}
    >
      <JobProgressBar label={title} />
    </Dialog>
  )
}

function JobProgressBar ({ label }) {
  return <ProgressBar label={label} progress={useSelector(selectJobProgress) ?? 0} />
}
