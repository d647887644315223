import { useWindowDimensions, View } from 'react-native'
import { useDispatch, useStore } from 'react-redux'

import { FINE_STEP_MS } from '#core/player/position-math.js'
import { selectCanMoveEdgeToPlayhead } from '#core/trim/selectors.js'
import { selectTrim, trimEdgeAtPlayheadRequested, trimEdgeStepRequested } from '#core/trim/slice.js'
import { Button } from '#views/components/button.jsx'
import { Fieldset } from '#views/components/fieldset.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { Text } from '#views/components/text.jsx'
import { formatTimerWithTenths } from '#views/formatting/durations.js'
import { announceText } from '#views/hooks/use-announcement.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'
import { DEFAULT_MAX_FONT_SCALE } from '#views/styles/typography.js'
import { TIME_AXIS_STYLE } from '#views/waveform/time-axis.js'

import { useRepeatingPress } from './use-repeating-press.js'

const TIME_CHARACTER_WIDTH = 7.8
// The time may extend into the empty margin of each step button.
const TIME_OVERLAP = SPACING.sm
const MIN_ACTION_WIDTH = 112

const selectEdgeText = (state, edge) => formatTimerWithTenths(selectTrim(state).range[edge])

function StepButton ({ edge, stepMs, ...buttonProps }) {
  const store = useStore()
  const pressProps = useRepeatingPress(multiplier => {
    store.dispatch(trimEdgeStepRequested({ edge, offsetMs: stepMs * multiplier }))
    announceText(selectEdgeText(store.getState(), edge))
  })
  return <IconButton {...buttonProps} {...pressProps} iconSize={20} />
}

/** Adjusts one edge of the range without a gesture: in steps of 0.1 s, or to the playhead. */
function EdgeControl ({ edge, name, stepperWidth, actionWidth }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const timeText = useVisibleSelector(state => selectEdgeText(state, edge))
  const canMoveToPlayhead = useVisibleSelector(state => selectCanMoveEdgeToPlayhead(state, edge))

  return (
    <Fieldset legend={name} hasDividers={false} style={[styles.control, { flexBasis: stepperWidth + 2 * BORDER_WIDTH }]} contentStyle={styles.content}>
      <View style={[styles.cell, styles.stepper, { flexBasis: stepperWidth }]}>
        <StepButton edge={edge} stepMs={-FINE_STEP_MS} icon='minus' label={`${name} 0.1 seconds earlier`} />
        <View style={styles.time}><Text variant='smallStrong'>{timeText}</Text></View>
        <StepButton edge={edge} stepMs={FINE_STEP_MS} icon='plus' label={`${name} 0.1 seconds later`} />
      </View>
      <View style={[styles.cell, { flexBasis: actionWidth }]}>
        <Button variant='quiet' label={`${name} here`} isDisabled={!canMoveToPlayhead} onPress={() => dispatch(trimEdgeAtPlayheadRequested(edge))} />
      </View>
    </Fieldset>
  )
}

/** The two controls share a row when the longest time of the recording fits in both, and are stacked otherwise. */
export function EdgeControls ({ durationMs }) {
  const styles = useStyles()
  const fontScale = Math.min(useWindowDimensions().fontScale, DEFAULT_MAX_FONT_SCALE)
  const timeWidth = formatTimerWithTenths(durationMs).length * TIME_CHARACTER_WIDTH * fontScale
  const widthProps = { stepperWidth: timeWidth + 2 * (MIN_TARGET_SIZE - TIME_OVERLAP), actionWidth: MIN_ACTION_WIDTH * fontScale }

  return (
    <View style={[styles.controls, TIME_AXIS_STYLE]}>
      <EdgeControl edge='startMs' name='Start' {...widthProps} />
      <EdgeControl edge='endMs' name='End' {...widthProps} />
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  control: { flexGrow: 1 },
  // The gap shows as a divider, whether the two cells share a row or wrap.
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: BORDER_WIDTH,
    margin: BORDER_WIDTH,
    marginTop: -SPACING.xs,
    paddingHorizontal: 0,
    paddingBottom: 0,
    backgroundColor: colors.divider
  },
  cell: { flexGrow: 1, backgroundColor: colors.background },
  time: { marginHorizontal: -TIME_OVERLAP, pointerEvents: 'none' },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
}))
