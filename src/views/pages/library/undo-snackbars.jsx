import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPendingDeletions, UNDO_TIMEOUT_MS, undoRequested } from '#core/deletion/slice.js'
import { selectRecording } from '#core/library/selectors.js'
import { Snackbar } from '#views/components/snackbar.jsx'
import { formatCount } from '#views/formatting/quantities.js'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

import { useAnimatedDispatch } from './use-animated-dispatch.js'

// At the default text size.
const MAX_DISPLAYED_NAME_LENGTH = 22

function truncateName (name, maxLength) {
  const codePoints = Array.from(name)
  if (codePoints.length <= maxLength) return name
  // The directional isolate puts the ellipsis at the end of a right-to-left name too.
  return `\u2068${codePoints.slice(0, maxLength - 1).join('').trimEnd()}…\u2069`
}

/**
 * One snackbar per pending deletion. The newest is on top, so that an earlier Undo stays under the finger.
 * They cover less than half of the list, and scroll when there are more.
 */
export function UndoSnackbars () {
  const pendingDeletions = useSelector(selectPendingDeletions)
  if (pendingDeletions.length === 0) return null

  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps='always' style={styles.stack} contentContainerStyle={styles.content}>
      {pendingDeletions.map(deletion => <UndoSnackbar key={deletion.deletionId} {...deletion} />).reverse()}
    </ScrollView>
  )
}

function UndoSnackbar ({ deletionId, recordingIds, expiresAtMs }) {
  const dispatchAnimated = useAnimatedDispatch()
  const name = useSelector(state => selectRecording(state, recordingIds[0])?.name ?? '')
  const maxNameLength = Math.floor(MAX_DISPLAYED_NAME_LENGTH / useWindowDimensions().fontScale)
  const subject = recordingIds.length === 1 ? `“${truncateName(name, maxNameLength)}”` : formatCount(recordingIds.length, 'recording')

  return (
    <Snackbar
      message={`Deleted ${subject}`}
      actionLabel='Undo'
      onAction={() => dispatchAnimated(undoRequested(deletionId))}
      countdownMs={UNDO_TIMEOUT_MS}
      expiresAtMs={expiresAtMs}
    />
  )
}

const styles = StyleSheet.create({
  stack: { flexGrow: 0, maxHeight: '45%' },
  content: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm }
})
