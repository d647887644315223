import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'
import { useParams } from 'react-router-native'

import { deleteRequested } from '#core/deletion/slice.js'
import { selectRecording } from '#core/library/selectors.js'
import { getPlayerPath } from '#core/navigation/routes.js'
import { pageClosed } from '#core/navigation/slice.js'
import { selectPlayerStatus } from '#core/player/slice.js'
import { shareRequested } from '#core/share/slice.js'
import { Button } from '#views/components/button.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { MessageState } from '#views/components/message-state.jsx'
import { PageFrame } from '#views/components/page-frame.jsx'
import { PageHeader } from '#views/components/page-header.jsx'
import { RenameDialog } from '#views/dialogs/rename-dialog.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { PAGE_MARGIN } from '#views/styles/layout.js'

import { PlayerContent } from './player-content.jsx'
import { RecordingHeading } from './recording-heading.jsx'
import { usePlaybackLayout } from './use-playback-layout.js'

function getUnplayableHeadline (recording, playerStatus) {
  if (recording?.status === 'damaged') return 'This recording has no readable audio'
  return playerStatus === 'missing' ? 'This recording\'s audio file is missing' : null
}

function UnplayableContent ({ recording, headline, onDelete }) {
  useAnnouncement(headline)
  return (
    <>
      <RecordingHeading recording={recording} style={styles.heading} />
      <MessageState icon='file-alert-outline' headline={headline} message='It can’t be played or shared. You can delete it from your library.'>
        <Button icon='trash-can-outline' color='error' label='Delete' onPress={onDelete} />
      </MessageState>
    </>
  )
}

export function PlayerPage () {
  const dispatch = useDispatch()
  const { recordingId } = useParams()
  const { maxWidth } = usePlaybackLayout()
  const recording = useVisibleSelector(state => selectRecording(state, recordingId))
  const unplayableHeadline = getUnplayableHeadline(recording, useVisibleSelector(selectPlayerStatus))
  const isPlayable = recording && !unplayableHeadline
  const [isRenaming, setIsRenaming] = useState(false)
  const deleteRecording = () => dispatch(deleteRequested([recordingId]))

  return (
    <PageFrame maxWidth={maxWidth}>
      <PageHeader onBack={() => dispatch(pageClosed(getPlayerPath(recordingId)))}>
        {isPlayable && (
          <>
            <IconButton icon='pencil-outline' label='Rename' onPress={() => setIsRenaming(true)} />
            <IconButton icon='share-variant-outline' label='Share' onPress={() => dispatch(shareRequested([recordingId]))} />
            <IconButton icon='trash-can-outline' label='Delete' onPress={deleteRecording} />
          </>
        )}
      </PageHeader>
      {isPlayable && <PlayerContent recording={recording} />}
      {recording && unplayableHeadline && <UnplayableContent recording={recording} headline={unplayableHeadline} onDelete={deleteRecording} />}
      {isRenaming && <RenameDialog recordingId={recordingId} onClose={() => setIsRenaming(false)} />}
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: PAGE_MARGIN }
})
