import { useDispatch, useSelector } from 'react-redux'

import { selectRecording } from '#core/library/selectors.js'
import { recordingRenamed } from '#core/library/slice.js'
import { TextInputDialog } from '#views/components/text-input-dialog.jsx'

import { getNameErrorMessage } from './name-errors.js'

export function RenameDialog ({ recordingId, onClose }) {
  const dispatch = useDispatch()
  const currentName = useSelector(state => selectRecording(state, recordingId)?.name)

  function renameRecording (name) {
    dispatch(recordingRenamed({ recordingId, name }))
    onClose()
  }

  return (
    <TextInputDialog
      title='Rename'
      label='Name'
      initialValue={currentName}
      validate={getNameErrorMessage}
      onSubmit={renameRecording}
      onCancel={() => onClose()}
    />
  )
}
