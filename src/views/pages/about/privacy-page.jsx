import { StyleSheet } from 'react-native'

import { ROUTES } from '#core/navigation/routes.js'
import { Fieldset } from '#views/components/fieldset.jsx'
import { Text } from '#views/components/text.jsx'
import { SettingsFrame } from '#views/pages/settings/settings-frame.jsx'
import { SPACING } from '#views/styles/layout.js'

const NOTICE_SECTIONS = [
  {
    legend: 'No cloud',
    text: 'Your recordings, their names and your settings are stored only here. Hushtape uploads nothing and has no account or analytics. A recording leaves this phone only when you share or export it.'
  },
  {
    legend: 'No backup',
    text: 'Recordings are left out of phone backups and transfers. Uninstalling Hushtape deletes them, so export the ones you want to keep.'
  },
  {
    legend: 'App lock',
    text: 'The lock guards the app’s screens. It doesn’t encrypt your recordings: the files rely on your phone’s own protection, so set a screen lock too. A forgotten PIN can’t be reset.'
  },
  {
    legend: 'Ads and errors',
    text: 'An ad may appear in the library. It never gets your recordings or their names. The error report stays on this phone unless you share it.'
  }
]

export function PrivacyPage () {
  return (
    <SettingsFrame title='Privacy notice' path={ROUTES.privacy}>
      <Text variant='displayHeadline' style={styles.headline}>What you record stays on this phone.</Text>
      {NOTICE_SECTIONS.map(({ legend, text }) => (
        <Fieldset key={legend} legend={legend}>
          <Text variant='small' style={styles.paragraph}>{text}</Text>
        </Fieldset>
      ))}
    </SettingsFrame>
  )
}

const styles = StyleSheet.create({
  headline: { paddingVertical: SPACING.sm },
  paragraph: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg }
})
