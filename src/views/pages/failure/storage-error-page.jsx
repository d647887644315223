import { useDispatch } from 'react-redux'

import { launchRetried } from '#core/app/slice.js'
import { Button } from '#views/components/button.jsx'
import { MessageState } from '#views/components/message-state.jsx'
import { PageFrame } from '#views/components/page-frame.jsx'
import { PageHeader } from '#views/components/page-header.jsx'

const MESSAGES = {
  unreadable: {
    icon: 'database-alert-outline',
    headline: 'Can’t open your recordings',
    message: 'Nothing was changed or deleted. If your phone is full, free some space. If it keeps happening, restart your phone.'
  },
  newerVersion: {
    icon: 'update',
    headline: 'Update Hushtape',
    message: 'Your recordings were saved by a newer version. Nothing was changed or deleted. Update the app to open them.'
  }
}

export function StorageErrorPage ({ launchStatus }) {
  const dispatch = useDispatch()
  return (
    <PageFrame>
      <PageHeader title='Hushtape' titleVariant='displayTitle' />
      <MessageState {...MESSAGES[launchStatus]}>
        <Button label='Retry' variant='ink' onPress={() => dispatch(launchRetried())} />
      </MessageState>
    </PageFrame>
  )
}
