import { useDispatch, useSelector } from 'react-redux'

import { formatDuration } from '#core/format-duration.js'
import { selectRecording } from '#core/library/selectors.js'
import { recordingNameSubmitted } from '#core/recorder/slice.js'
import { TextInputDialog } from '#views/components/text-input-dialog.jsx'

import { getNameErrorMessage } from './name-errors.js'

/** Follows Stop. It has no Cancel, because the recording is already saved under its default name. */
export function NameDialog ({ recordingId }) {
  const dispatch = useDispatch()
  const recording = useSelector(state => selectRecording(state, recordingId))
  if (!recording) return null

  return (
    <TextInputDialog
      title='Name it'
      message={`${formatDuration(recording.durationMs)} recorded.`}
      label='Name'
      initialValue={recording.name}
      validate={getNameErrorMessage}
      onSubmit={name => dispatch(recordingNameSubmitted(name))}
      onDismiss={name => dispatch(recordingNameSubmitted(getNameErrorMessage(name) ? null : name))}
    />
  )
}
