import { useDispatch } from 'react-redux'

import { deleteRequested } from '#core/deletion/slice.js'
import { formatTimer } from '#core/format-duration.js'
import { recoveredRecordingKept, recoveryPostponed } from '#core/recovery/slice.js'
import { Dialog } from '#views/components/dialog.jsx'
import { Text } from '#views/components/text.jsx'

export function RecoveryDialog ({ recording: { id, name, durationMs } }) {
  const dispatch = useDispatch()
  return (
    <Dialog
      title='Recovered'
      message={`An interrupted recording was recovered (${formatTimer(durationMs)})`}
      actions={[
        { label: 'Discard', color: 'error', onPress: () => dispatch(deleteRequested([id])) },
        { label: 'Keep', variant: 'accent', onPress: () => dispatch(recoveredRecordingKept(id)) }
      ]}
      onDismiss={() => dispatch(recoveryPostponed(id))}
    >
      <Text variant='small' color='textSecondary'>{name}</Text>
    </Dialog>
  )
}
