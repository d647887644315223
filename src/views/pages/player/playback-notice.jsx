import { useDispatch } from 'react-redux'

import { isUnfinished } from '#core/library/selectors.js'
import { selectIsPlaybackBlocked } from '#core/player/selectors.js'
import { playRequested, selectPlayerStatus } from '#core/player/slice.js'
import { recordingPageRequested } from '#core/recorder/slice.js'
import { Button } from '#views/components/button.jsx'
import { InlineNotice } from '#views/components/inline-notice.jsx'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'

/** Explains why playback is unavailable, has failed or uses the segments. It renders nothing otherwise. */
export function PlaybackNotice ({ recording }) {
  const dispatch = useDispatch()
  const isBlocked = useVisibleSelector(selectIsPlaybackBlocked)
  const status = useVisibleSelector(selectPlayerStatus)

  if (isBlocked) {
    return (
      <InlineNotice icon='microphone' message='You can listen once you stop recording.'>
        <Button variant='quiet' color='accentText' label='Open' accessibilityLabel='Open the current recording' onPress={() => dispatch(recordingPageRequested())} />
      </InlineNotice>
    )
  }
  if (status === 'failed') {
    return (
      <InlineNotice isError icon='alert-circle-outline' message='This recording couldn’t be played.'>
        <Button variant='quiet' label='Retry' onPress={() => dispatch(playRequested())} />
      </InlineNotice>
    )
  }
  if (recording.filePath === null && !isUnfinished(recording)) {
    return <InlineNotice icon='information-outline' message='Saved in parts, and plays in full. Sharing or trimming needs free space.' />
  }
  return null
}
