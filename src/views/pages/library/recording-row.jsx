import { memo, useState } from 'react'
import { Keyboard } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { deleteRequested } from '#core/deletion/slice.js'
import { selectRowFields } from '#core/list/row-fields.js'
import { selectionToggled } from '#core/list/slice.js'
import { playerOpened } from '#core/player/slice.js'
import { CheckboxIndicator } from '#views/components/checkbox-indicator.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { BORDER_WIDTH, MIN_LIST_ROW_HEIGHT, PAGE_MARGIN, SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'

import { RowContent } from './row-content.jsx'
import { formatRowLabel } from './row-text.js'
import { SwipeToDelete } from './swipe-to-delete.jsx'
import { useAnimatedDispatch } from './use-animated-dispatch.js'

// What the long press and the swipe do, for users of a screen reader or a switch.
const ACCESSIBILITY_ACTIONS = [{ name: 'showMenu', label: 'More actions' }, { name: 'delete', label: 'Delete' }]

export const RecordingRow = memo(function RecordingRow ({ recordingId, todayMs, onOverlayChange }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const dispatchAnimated = useAnimatedDispatch()
  const row = useSelector(state => selectRowFields(state, recordingId), shallowEqual)
  const [isSwiping, setIsSwiping] = useState(false)
  if (!row) return null

  const deleteRecording = () => dispatchAnimated(deleteRequested([recordingId]))

  function showMenu () {
    Keyboard.dismiss()
    onOverlayChange({ kind: 'menu', recordingId })
  }

  function openRecording () {
    Keyboard.dismiss()
    if (row.isDamaged) onOverlayChange({ kind: 'damaged', recordingId })
    else dispatch(playerOpened(recordingId))
  }

  const modeProps = row.isSelecting
    ? { role: 'checkbox', 'aria-checked': row.isSelected, onPress: () => dispatch(selectionToggled(recordingId)) }
    : {
        onPress: openRecording,
        onLongPress: showMenu,
        accessibilityActions: ACCESSIBILITY_ACTIONS,
        onAccessibilityAction: ({ nativeEvent }) => ({ showMenu, delete: deleteRecording })[nativeEvent.actionName]?.()
      }

  return (
    <SwipeToDelete isEnabled={!row.isSelecting} isSwiping={isSwiping} onSwipingChange={setIsSwiping} onDelete={deleteRecording}>
      <Touchable
        {...modeProps}
        label={formatRowLabel(row, todayMs)}
        isDisabled={isSwiping}
        isDimmed={false}
        style={[styles.row, row.isSelected && styles.selectedRow]}
      >
        {row.isSelecting && <CheckboxIndicator isChecked={row.isSelected} />}
        <RowContent row={row} todayMs={todayMs} />
      </Touchable>
    </SwipeToDelete>
  )
})

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_LIST_ROW_HEIGHT,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.md,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.divider
  },
  selectedRow: { backgroundColor: colors.surfaceSecondary }
}))
