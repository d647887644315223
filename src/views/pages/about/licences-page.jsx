import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ROUTES } from '#core/navigation/routes.js'
import { ControlRow } from '#views/components/control-row.jsx'
import { Fieldset } from '#views/components/fieldset.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { SettingsFrame } from '#views/pages/settings/settings-frame.jsx'
import { SPACING } from '#views/styles/layout.js'

// dev/licences/generate.js writes this file.
import licences from './licences.json'

export function LicencesPage () {
  return (
    <SettingsFrame title='Open-source licences' path={ROUTES.licences}>
      <Text variant='small' color='textSecondary'>Hushtape is built with these fonts and libraries. Tap one to read its licence.</Text>
      {licences.groups.map(({ title, entries }) => (
        <Fieldset key={title} legend={title}>
          {entries.map(entry => <LicenceRow key={entry.name} {...entry} />)}
        </Fieldset>
      ))}
    </SettingsFrame>
  )
}

function LicenceRow ({ name, licenceId, copyright, textIndex }) {
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <View>
      <ControlRow
        label={name}
        description={licenceId}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color='textSecondary' />}
      />
      {isExpanded && (
        <View style={styles.licence}>
          {copyright !== '' && <Text selectable variant='caption'>{copyright}</Text>}
          <Text selectable variant='caption' color='textSecondary'>{licences.texts[textIndex]}</Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  licence: { gap: SPACING.md, paddingBottom: SPACING.lg }
})
