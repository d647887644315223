import { useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { ROUTES } from '#core/navigation/routes.js'
import { pageClosed } from '#core/navigation/slice.js'
import { recordingDiscardRequested, selectIsRecordingActive, selectRecorder } from '#core/recorder/slice.js'
import { Button } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/confirm-dialog.jsx'
import { PageFrame } from '#views/components/page-frame.jsx'
import { PageHeader } from '#views/components/page-header.jsx'
import { MAX_CONTENT_WIDTH, MAX_WIDE_CONTENT_WIDTH, PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

import { RecordingControls } from './recording-controls.jsx'
import { RecordingDisplay } from './recording-display.jsx'
import { RecordingStatusLine } from './recording-status-line.jsx'
import { StartFailure } from './start-failure.jsx'

const MIN_REGULAR_HEIGHT = 700

/** onUnlockPress is given while the app is locked. The page then offers neither Back nor Discard. */
export function RecordingPage ({ onUnlockPress }) {
  const dispatch = useDispatch()
  const { width, height } = useWindowDimensions()
  const startFailure = useSelector(state => selectRecorder(state).startFailure)
  const isActive = useSelector(selectIsRecordingActive)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const isLandscape = width > height

  function discardRecording () {
    setIsConfirmingDiscard(false)
    dispatch(recordingDiscardRequested())
  }

  return (
    <PageFrame maxWidth={isLandscape ? MAX_WIDE_CONTENT_WIDTH : MAX_CONTENT_WIDTH}>
      <PageHeader title='New recording' onBack={onUnlockPress ? undefined : () => dispatch(pageClosed(ROUTES.recording))}>
        {onUnlockPress && <Button label='Unlock' icon='lock-outline' variant='quiet' onPress={onUnlockPress} />}
        {!onUnlockPress && isActive && (
          <Button label='Discard' variant='quiet' color='error' onPress={() => setIsConfirmingDiscard(true)} />
        )}
      </PageHeader>
      {startFailure
        ? <StartFailure startFailure={startFailure} />
        : <RecordingBody isLandscape={isLandscape} isCompact={height < MIN_REGULAR_HEIGHT} />}
      {isConfirmingDiscard && isActive && (
        <ConfirmDialog
          title='Discard recording?'
          message='The audio will be deleted. This can’t be undone.'
          confirmLabel='Discard'
          onConfirm={discardRecording}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </PageFrame>
  )
}

// The controls are outside the ScrollView, so that Stop stays on the screen at any text size.
function RecordingBody ({ isLandscape, isCompact }) {
  return (
    <View style={[styles.body, isLandscape && styles.landscapeBody]}>
      <ScrollView alwaysBounceVertical={false} style={styles.column} contentContainerStyle={styles.scrollContent}>
        <RecordingDisplay isCompact={isCompact} />
        {!isLandscape && <RecordingStatusLine />}
      </ScrollView>
      <View style={isLandscape && styles.sideColumn}>
        {isLandscape && <ScrollView alwaysBounceVertical={false} style={styles.sideStatus}><RecordingStatusLine /></ScrollView>}
        <RecordingControls isCompact={isCompact} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  landscapeBody: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.sm },
  sideColumn: { width: '42%', minWidth: 232, justifyContent: 'center', gap: SPACING.sm },
  sideStatus: { flexGrow: 0 }
})
