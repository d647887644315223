import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { formatErrorReport } from '#core/errors/error-report.js'
import { selectErrorEntries } from '#core/errors/slice.js'
import { ROUTES } from '#core/navigation/routes.js'
import { errorReportShareRequested } from '#core/share/slice.js'
import { Button } from '#views/components/button.jsx'
import { Fieldset } from '#views/components/fieldset.jsx'
import { MessageState } from '#views/components/message-state.jsx'
import { Text } from '#views/components/text.jsx'
import { SettingsFrame } from '#views/pages/settings/settings-frame.jsx'
import { useServices } from '#views/shell/services-context.js'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

const FRAME_PROPS = { title: 'Error report', path: ROUTES.errorReport }

export function ErrorReportPage () {
  const dispatch = useDispatch()
  const { deviceInfo } = useServices()
  const entries = useSelector(selectErrorEntries)

  if (entries.length === 0) {
    return (
      <SettingsFrame {...FRAME_PROPS}>
        <MessageState
          icon='check'
          headline='Nothing to report'
          message='No errors since Hushtape started. If something goes wrong, you can read the report here and choose to share it.'
        />
      </SettingsFrame>
    )
  }

  const shareButton = (
    <Button label='Share' icon='share-variant-outline' variant='ink' size='large' onPress={() => dispatch(errorReportShareRequested())} style={styles.shareButton} />
  )
  return (
    <SettingsFrame {...FRAME_PROPS} footer={shareButton}>
      <Text variant='small' color='textSecondary'>
        This is the whole report. It has no audio, recording names or file paths, and it stays on this phone unless you share it.
      </Text>
      <Fieldset legend='Report'>
        <Text selectable variant='small' style={styles.report}>{formatErrorReport({ entries, deviceInfo })}</Text>
      </Fieldset>
    </SettingsFrame>
  )
}

const styles = StyleSheet.create({
  report: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  shareButton: { marginHorizontal: PAGE_MARGIN, marginVertical: SPACING.md }
})
