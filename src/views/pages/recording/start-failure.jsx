import { useDispatch } from 'react-redux'

import { recordRequested } from '#core/recorder/slice.js'
import { RESERVED_BYTES } from '#storage/disk-space.js'
import { Button } from '#views/components/button.jsx'
import { MessageState } from '#views/components/message-state.jsx'
import { formatSize } from '#views/formatting/quantities.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useServices } from '#views/shell/services-context.js'

const MESSAGES = {
  microphoneDenied: {
    icon: 'microphone-off',
    headline: 'Microphone access is off',
    message: 'Hushtape needs the microphone to record. Allow it in your phone’s settings. What you record stays on this phone.'
  },
  noSpace: {
    icon: 'harddisk-remove',
    headline: 'Not enough space to record',
    message: `A recording needs at least ${formatSize(RESERVED_BYTES)} free. Delete some recordings or other files, then try again.`
  },
  callActive: {
    icon: 'phone-outline',
    headline: 'Can’t record during a call',
    message: 'The call is using the microphone. Try again when it has ended.'
  },
  failed: {
    icon: 'alert-circle-outline',
    headline: 'Recording didn’t start',
    message: 'The microphone didn’t respond. Close any other app that is using it, then try again.'
  }
}

export function StartFailure ({ startFailure }) {
  const dispatch = useDispatch()
  const { permissions } = useServices()
  const isDenied = startFailure === 'microphoneDenied'
  useAnnouncement(MESSAGES[startFailure].headline)

  return (
    <MessageState {...MESSAGES[startFailure]}>
      {isDenied && <Button label='Open settings' variant='accent' onPress={() => permissions.openSettings()} />}
      <Button label='Try again' variant={isDenied ? 'outline' : 'ink'} onPress={() => dispatch(recordRequested())} />
    </MessageState>
  )
}
