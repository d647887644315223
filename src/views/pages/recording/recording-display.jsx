import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatTimer } from '#core/format-duration.js'
import { selectRecording } from '#core/library/selectors.js'
import { selectElapsedMs } from '#core/recorder/meter-slice.js'
import { selectRecorder, selectRecorderPhase } from '#core/recorder/slice.js'
import { DisplayPanel } from '#views/components/display-panel.jsx'
import { DisplayStatus } from '#views/components/display-status.jsx'
import { DisplayText } from '#views/components/display-text.jsx'
import { formatSpokenDuration, formatTenths, MS_PER_TENTH } from '#views/formatting/durations.js'
import { formatChannels, formatSampleRate } from '#views/formatting/quantities.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { QUALITY_OPTIONS } from '#views/pages/settings/setting-options.js'
import { SPACING } from '#views/styles/layout.js'
import { TEXT_VARIANTS } from '#views/styles/typography.js'
import { TIME_AXIS_STYLE } from '#views/waveform/time-axis.js'

import { LevelMeter } from './level-meter.jsx'
import { RollingWaveform } from './rolling-waveform.jsx'

const PHASE_LABELS = { starting: 'Starting', recording: 'Recording', paused: 'Paused', finalizing: 'Stopped', idle: 'Stopped' }
const TIMER_GLYPH_WIDTH = 42
const MIN_WIDTH_FOR_CHANNELS = 320
const NO_BOOKMARKS = []

const selectBookmarks = state => selectRecording(state, selectRecorder(state).recordingId)?.bookmarks ?? NO_BOOKMARKS

function formatQuality ({ qualityName, sampleRateHz, channels }, panelWidth) {
  const qualityLabel = QUALITY_OPTIONS.find(({ value }) => value === qualityName)?.label ?? 'Custom'
  const shortLabel = `${qualityLabel} · ${formatSampleRate(sampleRateHz)}`
  return panelWidth > 0 && panelWidth < MIN_WIDTH_FOR_CHANNELS ? shortLabel : `${shortLabel} ${formatChannels(channels)}`
}

export function RecordingDisplay ({ isCompact }) {
  const phase = useSelector(selectRecorderPhase)
  const format = useSelector(state => selectRecorder(state).format)
  const bookmarks = useSelector(selectBookmarks)
  const { width, onLayout } = useLayoutSize()
  const isLive = phase === 'recording'
  const [initialBookmarkCount] = useState(bookmarks.length)
  // The screen reader would be recorded, so a resume is not announced.
  useAnnouncement(phase === 'paused' ? PHASE_LABELS.paused : null)
  useAnnouncement(bookmarks.length > initialBookmarkCount ? `${bookmarks.at(-1).label} added` : null)

  return (
    <DisplayPanel onLayout={onLayout} style={styles.panel}>
      <View style={[styles.labels, isCompact && styles.compactLabels]}>
        <DisplayStatus label={PHASE_LABELS[phase]} isLive={isLive} />
        {format && <DisplayText color='displaySecondary'>{formatQuality(format, width)}</DisplayText>}
      </View>
      <View style={[styles.timerArea, !isCompact && styles.regularTimerArea]}>
        <ElapsedTime panelWidth={width} />
      </View>
      <RollingWaveform sampleRateHz={format?.sampleRateHz} bookmarks={bookmarks} isLive={isLive} style={styles.waveform} />
      <LevelMeter isLive={isLive} style={[styles.meter, isCompact && styles.compactMeter]} />
    </DisplayPanel>
  )
}

function ElapsedTime ({ panelWidth }) {
  const elapsedMs = useSelector(state => Math.floor(selectElapsedMs(state) / MS_PER_TENTH) * MS_PER_TENTH)
  const timerText = formatTimer(elapsedMs)
  const canFitGlyphs = glyphCount => panelWidth === 0 || glyphCount * TIMER_GLYPH_WIDTH + SPACING.lg <= panelWidth

  return (
    <View accessible role='timer' aria-label={formatSpokenDuration(elapsedMs)} style={styles.timer}>
      <DisplayText variant={canFitGlyphs(timerText.length) ? 'displayTimer' : 'displayLarge'} hasGlow>{timerText}</DisplayText>
      {canFitGlyphs(timerText.length + 1) && (
        <DisplayText variant='displayLarge' color='displaySecondary' maxFontSizeMultiplier={1}>{formatTenths(elapsedMs)}</DisplayText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md, padding: SPACING.lg, paddingBottom: 0 },
  compactLabels: { paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  timerArea: { alignItems: 'center', justifyContent: 'center', minHeight: TEXT_VARIANTS.displayTimer.lineHeight },
  regularTimerArea: { flexGrow: 2 },
  timer: { flexDirection: 'row', alignItems: 'baseline', ...TIME_AXIS_STYLE },
  waveform: { flexGrow: 4, minHeight: 56 },
  meter: { margin: SPACING.lg, marginTop: SPACING.xxl },
  compactMeter: { margin: SPACING.md, marginTop: SPACING.sm }
})
