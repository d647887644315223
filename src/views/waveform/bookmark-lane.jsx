import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Svg } from 'react-native-svg'

import { SPACING } from '#views/styles/layout.js'

import { BOOKMARK_MARKER_HEIGHT, BookmarkMarkers } from './bookmark-marker.jsx'

export const MARKER_LANE_HEIGHT = BOOKMARK_MARKER_HEIGHT + SPACING.xs

// A marker at either end extends beyond the axis.
const OVERHANG = SPACING.sm
const MIN_MARKER_DISTANCE = 11

/** Keeps the first marker of each cluster, since hundreds of overlapping markers would form a solid bar. */
function removeOverlaps (sortedXs) {
  const keptXs = []
  for (const x of sortedXs) {
    if (keptXs.length === 0 || x - keptXs.at(-1) >= MIN_MARKER_DISTANCE) keptXs.push(x)
  }
  return keptXs
}

/** Draws the bookmarks from startMs to startMs + durationMs along the top of a parent that is width wide. */
export const BookmarkLane = memo(function BookmarkLane ({ bookmarks, startMs = 0, durationMs, width }) {
  const centerXs = bookmarks
    .filter(({ positionMs }) => positionMs >= startMs && positionMs <= startMs + durationMs)
    .map(({ positionMs }) => OVERHANG + Math.round((positionMs - startMs) / Math.max(1, durationMs) * width))
  if (centerXs.length === 0) return null

  return (
    <View testID='bookmark-lane' style={styles.lane}>
      <Svg width={width + 2 * OVERHANG} height={BOOKMARK_MARKER_HEIGHT}>
        <BookmarkMarkers centerXs={removeOverlaps(centerXs)} />
      </Svg>
    </View>
  )
})

const styles = StyleSheet.create({
  lane: { position: 'absolute', top: 0, left: -OVERHANG }
})
