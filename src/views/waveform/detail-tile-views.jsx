import { memo, useMemo } from 'react'
import { Animated, StyleSheet, View } from 'react-native'

import { formatTimer } from '#core/format-duration.js'
import { DisplayText } from '#views/components/display-text.jsx'
import { SPACING } from '#views/styles/layout.js'
import { TEXT_VARIANTS } from '#views/styles/typography.js'

import { BookmarkLane, MARKER_LANE_HEIGHT } from './bookmark-lane.jsx'
import { listMarkTimesMs, TICK_HEIGHT, TILE_DURATION_MS } from './detail-tile.js'
import { FilledPath } from './filled-path.jsx'

export const RULER_HEIGHT = SPACING.xs + TICK_HEIGHT + SPACING.xs + TEXT_VARIANTS.displayLabel.lineHeight

const LABEL_WIDTH = 96
const LABEL_CHARACTER_WIDTH = 8

/** Places children at startMs on an axis whose centre is the Animated positionValue. */
function TileFrame ({ startMs, layout: { positionValue, width, tileWidth }, children }) {
  // Each tile has its own small offset, because a native transform has too few digits for 12 hours.
  const translateX = useMemo(() => positionValue.interpolate({
    inputRange: [startMs, startMs + TILE_DURATION_MS],
    outputRange: [width / 2, width / 2 - tileWidth]
  }), [positionValue, startMs, width, tileWidth])

  return <Animated.View style={[styles.tile, { width: tileWidth, transform: [{ translateX }] }]}>{children}</Animated.View>
}

function RulerLabels ({ startMs, durationMs, tileWidth }) {
  const labelWidth = formatTimer(durationMs).length * LABEL_CHARACTER_WIDTH + SPACING.lg
  const intervalMs = 2 * labelWidth <= tileWidth ? TILE_DURATION_MS / 2 : TILE_DURATION_MS

  return listMarkTimesMs({ startMs, intervalMs, durationMs }).map(timeMs => (
    <DisplayText
      key={timeMs}
      color='displaySecondary'
      align='center'
      allowFontScaling={false}
      style={[styles.label, { left: (timeMs - startMs) / TILE_DURATION_MS * tileWidth - LABEL_WIDTH / 2 }]}
    >
      {formatTimer(timeMs)}
    </DisplayText>
  ))
}

/** The dim bars of a tile, with its bookmarks above and its ruler below. */
export const BaseTile = memo(function BaseTile ({ startMs, barPath, tickPath, bookmarks, durationMs, layout }) {
  const { tileWidth, barAreaHeight } = layout
  return (
    <TileFrame startMs={startMs} layout={layout}>
      <BookmarkLane bookmarks={bookmarks} startMs={startMs} durationMs={TILE_DURATION_MS} width={tileWidth} />
      <FilledPath path={barPath} color='displayInactive' width={tileWidth} height={barAreaHeight} />
      <View style={styles.ticks}>
        <FilledPath path={tickPath} color='displaySecondary' width={tileWidth} height={TICK_HEIGHT} />
      </View>
      <RulerLabels startMs={startMs} durationMs={durationMs} tileWidth={tileWidth} />
    </TileFrame>
  )
})

export const HighlightTile = memo(function HighlightTile ({ startMs, barPath, layout }) {
  return (
    <TileFrame startMs={startMs} layout={layout}>
      <FilledPath path={barPath} color='displayForeground' width={layout.tileWidth} height={layout.barAreaHeight} />
    </TileFrame>
  )
})

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, bottom: 0, left: 0, paddingTop: MARKER_LANE_HEIGHT },
  ticks: { marginTop: SPACING.xs },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH }
})
