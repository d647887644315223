import { StyleSheet, View } from 'react-native'

import { Fieldset } from '#views/components/fieldset.jsx'
import { Text } from '#views/components/text.jsx'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

import { BookmarkList, formatBookmarkLegend } from './bookmark-list.jsx'
import { PanelColumns } from './panel-columns.jsx'
import { PlaybackNotice } from './playback-notice.jsx'
import { PlaybackPanel } from './playback-panel.jsx'
import { PlaybackStatus } from './playback-status.jsx'
import { BookmarkButton } from './bookmark-button.jsx'
import { PlayerTools } from './player-tools.jsx'
import { SpeedChip } from './speed-chip.jsx'
import { RecordingHeading } from './recording-heading.jsx'
import { TransportControls } from './transport-controls.jsx'
import { usePlaybackLayout } from './use-playback-layout.js'

/** On a tall screen only the bookmarks scroll. Elsewhere the controls are the header of the bookmark list. */
export function PlayerContent ({ recording }) {
  const { hasTwoColumns, isTall, panelHeight } = usePlaybackLayout()
  const legend = formatBookmarkLegend(recording.bookmarks)
  const tools = <PlayerTools durationMs={recording.durationMs} />
  const panel = (
    <PlaybackPanel
      recording={recording}
      status={<PlaybackStatus recording={recording} />}
      style={hasTwoColumns ? styles.sidePanel : [styles.stackedPanel, { height: panelHeight }]}
    />
  )
  const controls = (
    <>
      <RecordingHeading recording={recording} />
      {!hasTwoColumns && panel}
      <PlaybackNotice recording={recording} />
      <TransportControls leading={<SpeedChip />} trailing={<BookmarkButton />} />
    </>
  )

  if (isTall) {
    return (
      <View style={[styles.stack, styles.tallPage]}>
        {controls}
        <Fieldset legend={legend} hasDividers={false} style={styles.bookmarks} contentStyle={styles.bookmarkContent}>
          <BookmarkList recording={recording} />
        </Fieldset>
        {tools}
      </View>
    )
  }

  const header = (
    <View style={styles.stack}>
      {controls}
      {tools}
      <Text role='heading' variant='label' color='textSecondary' style={styles.legend}>{legend}</Text>
    </View>
  )
  return <PanelColumns sidePanel={hasTwoColumns && panel}><BookmarkList recording={recording} header={header} /></PanelColumns>
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN },
  tallPage: { flex: 1, paddingBottom: SPACING.md },
  sidePanel: { flex: 1 },
  stackedPanel: { flexShrink: 1 },
  bookmarks: { flex: 1, minHeight: 96 },
  bookmarkContent: { flex: 1, paddingHorizontal: 0 },
  legend: { marginTop: SPACING.sm }
})
