import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useDispatch, useStore } from 'react-redux'

import { getCoarseStepMs } from '#core/player/position-math.js'
import { selectTrim, trimEdgeAdjustRequested, trimEdgeStepRequested } from '#core/trim/slice.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { PANEL_PADDING } from '#views/pages/player/playback-panel.jsx'
import { BORDER_WIDTH, MIN_TARGET_SIZE } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'
import { MARKER_LANE_HEIGHT } from '#views/waveform/bookmark-lane.jsx'
import { restrictToTimeAxis } from '#views/waveform/time-axis.js'
import { TimeSlider } from '#views/waveform/time-slider.jsx'

const GRIP_WIDTH = 10

function HandleTarget ({ edge, label, valueMs, durationMs, axisWidth, left }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const store = useStore()

  const gesture = useMemo(() => {
    let startPositionMs = 0
    return restrictToTimeAxis(Gesture.Pan())
      .withTestId(`trim-${edge}-pan`)
      .onStart(() => { startPositionMs = selectTrim(store.getState()).range[edge] })
      .onUpdate(({ translationX }) => {
        store.dispatch(trimEdgeAdjustRequested({ edge, positionMs: startPositionMs + translationX / axisWidth * durationMs }))
      })
  }, [store, edge, axisWidth, durationMs])

  return (
    <GestureDetector gesture={gesture}>
      <TimeSlider
        label={label}
        valueMs={valueMs}
        durationMs={durationMs}
        stepMs={getCoarseStepMs(durationMs)}
        onAdjust={offsetMs => dispatch(trimEdgeStepRequested({ edge, offsetMs }))}
        style={[styles.target, { left }]}
      />
    </GestureDetector>
  )
}

/** The frame around the kept part of the full waveform, with a draggable grip outside each end. */
export function TrimHandles ({ durationMs }) {
  const styles = useStyles()
  const { startMs, endMs } = useVisibleSelector(state => selectTrim(state).range)
  const { width, onLayout } = useLayoutSize()
  const axisWidth = width - 2 * PANEL_PADDING
  const [startX, endX] = [startMs, endMs].map(timeMs => PANEL_PADDING + timeMs / durationMs * axisWidth)
  // The targets are centred on the edges, and move apart so that they never overlap on a short range.
  const targetInset = Math.min(MIN_TARGET_SIZE, endX - startX) / 2
  const targetProps = { durationMs, axisWidth }

  return (
    <View testID='trim-handles' onLayout={onLayout} style={styles.handles}>
      {width > 0 && (
        <>
          <View style={[styles.frame, { left: startX - GRIP_WIDTH, width: endX - startX + 2 * GRIP_WIDTH }]}>
            <View style={styles.grip}><View style={styles.gripMark} /></View>
            <View style={styles.grip}><View style={styles.gripMark} /></View>
          </View>
          <HandleTarget {...targetProps} edge='startMs' label='Start' valueMs={startMs} left={startX + targetInset - MIN_TARGET_SIZE} />
          <HandleTarget {...targetProps} edge='endMs' label='End' valueMs={endMs} left={endX - targetInset} />
        </>
      )}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  handles: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  frame: {
    position: 'absolute',
    top: MARKER_LANE_HEIGHT,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.displayHighlight,
    pointerEvents: 'none'
  },
  grip: { width: GRIP_WIDTH, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.displayHighlight },
  gripMark: { width: 2, height: 14, backgroundColor: colors.displayBorder },
  target: { position: 'absolute', top: 0, bottom: 0, width: MIN_TARGET_SIZE }
}))
