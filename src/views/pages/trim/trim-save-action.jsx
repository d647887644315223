import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { PROGRESS_DELAY_MS } from '#core/jobs/job-runner.js'
import { selectHasTrimmedPart } from '#core/trim/selectors.js'
import { selectTrim, trimCancelRequested, trimSaveRequested } from '#core/trim/slice.js'
import { Button } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { ProgressDialog } from '#views/dialogs/progress-dialog.jsx'
import { useHasDelayElapsed } from '#views/hooks/use-has-delay-elapsed.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { SPACING } from '#views/styles/layout.js'

/** Most trims finish before the delay, and a dialog would only flash. */
function DelayedProgressDialog (dialogProps) {
  return useHasDelayElapsed(PROGRESS_DELAY_MS) && <ProgressDialog {...dialogProps} />
}

export function TrimSaveAction () {
  const dispatch = useDispatch()
  const isSaving = useSelector(state => selectTrim(state).isSaving)
  const hasTrimmedPart = useVisibleSelector(selectHasTrimmedPart)

  return (
    <View style={styles.action}>
      <Text variant='caption' color='textSecondary' align='center'>
        {hasTrimmedPart ? 'The original stays as it is.' : 'Move the start or the end first.'}
      </Text>
      <Button variant='ink' size='large' label='Save as new recording' isDisabled={!hasTrimmedPart || isSaving} onPress={() => dispatch(trimSaveRequested())} />
      {isSaving && <DelayedProgressDialog title='Saving the trim' onCancel={() => dispatch(trimCancelRequested())} />}
    </View>
  )
}

const styles = StyleSheet.create({
  action: { marginTop: 'auto', gap: SPACING.sm }
})
