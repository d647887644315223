import { useDispatch, useSelector } from 'react-redux'

import { ROUTES } from '#core/navigation/routes.js'
import { pageOpened } from '#core/navigation/slice.js'
import { recordingStopRequested, selectIsRecordingActive } from '#core/recorder/slice.js'
import { errorReportShareRequested } from '#core/share/slice.js'
import { Button } from '#views/components/button.jsx'
import { MessageState } from '#views/components/message-state.jsx'
import { PageFrame } from '#views/components/page-frame.jsx'
import { PageHeader } from '#views/components/page-header.jsx'

export function UnexpectedErrorPage ({ onRetry }) {
  const dispatch = useDispatch()
  const isRecordingActive = useSelector(selectIsRecordingActive)

  function returnToLibrary () {
    dispatch(pageOpened(ROUTES.library))
    onRetry()
  }

  return (
    <PageFrame>
      <PageHeader title='Hushtape' titleVariant='displayTitle' />
      <MessageState
        icon='alert-circle-outline'
        headline='Something went wrong'
        message={isRecordingActive ? 'Your recording continues, and your other recordings are safe.' : 'Your recordings are safe.'}
      >
        <Button label='Try again' variant='ink' onPress={returnToLibrary} />
        {isRecordingActive && (
          <Button label='Stop and save' icon='stop' onPress={() => dispatch(recordingStopRequested({ shouldAskForName: false }))} />
        )}
        <Button label='Share error report' variant='quiet' onPress={() => dispatch(errorReportShareRequested())} />
      </MessageState>
    </PageFrame>
  )
}
