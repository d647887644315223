import { ScrollView, StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectRecording } from '#core/library/selectors.js'
import { getTrimPath } from '#core/navigation/routes.js'
import { pageClosed } from '#core/navigation/slice.js'
import { PageFrame } from '#views/components/page-frame.jsx'
import { PageHeader } from '#views/components/page-header.jsx'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { PanelColumns } from '#views/pages/player/panel-columns.jsx'
import { PlaybackNotice } from '#views/pages/player/playback-notice.jsx'
import { RecordingHeading } from '#views/pages/player/recording-heading.jsx'
import { TransportControls } from '#views/pages/player/transport-controls.jsx'
import { MAX_PANEL_HEIGHT, usePlaybackLayout } from '#views/pages/player/use-playback-layout.js'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

import { EdgeControls } from './edge-controls.jsx'
import { TrimPanel } from './trim-panel.jsx'
import { TrimSaveAction } from './trim-save-action.jsx'

// The panel starts this much lower than the Player's, and grows into the space that the controls leave.
const PANEL_HEIGHT_REDUCTION = SPACING.xl

/** On a short screen the heading, which the Player has just shown, gives its space to the controls. */
function TrimContent ({ recording }) {
  const { hasTwoColumns, isTall, panelHeight } = usePlaybackLayout()
  const stackedPanelStyle = [styles.stackedPanel, { minHeight: isTall ? panelHeight - PANEL_HEIGHT_REDUCTION : panelHeight }]
  const panel = <TrimPanel recording={recording} style={hasTwoColumns ? styles.sidePanel : stackedPanelStyle} />

  return (
    <PanelColumns sidePanel={hasTwoColumns && panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {isTall && <RecordingHeading recording={recording} />}
        {!hasTwoColumns && panel}
        <PlaybackNotice recording={recording} />
        <EdgeControls durationMs={recording.durationMs} />
        <TransportControls />
        <TrimSaveAction />
      </ScrollView>
    </PanelColumns>
  )
}

export function TrimPage () {
  const dispatch = useDispatch()
  const { recordingId } = useParams()
  const { maxWidth } = usePlaybackLayout()
  const recording = useVisibleSelector(state => selectRecording(state, recordingId))

  return (
    <PageFrame maxWidth={maxWidth}>
      <PageHeader title='Trim' onBack={() => dispatch(pageClosed(getTrimPath(recordingId)))} />
      {recording && <TrimContent recording={recording} />}
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
  sidePanel: { flex: 1 },
  stackedPanel: { flexGrow: 1, maxHeight: MAX_PANEL_HEIGHT }
})
