import { ScrollView, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

import { Button } from '#views/components/button.jsx'
import { ControlRow } from '#views/components/control-row.jsx'
import { Divider } from '#views/components/divider.jsx'
import { Icon } from '#views/components/icon.jsx'
import { ModalPanel } from '#views/components/modal-panel.jsx'
import { Text } from '#views/components/text.jsx'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

/**
 * A bottom menu, open while it is mounted. actions is a list of { label, icon, onPress, description, isDestructive,
 * isDisabled }. Choosing one calls onDismiss and then its onPress, so onPress may open another overlay.
 */
export function ActionSheet ({ title, subtitle, actions, onDismiss }) {
  const dismissSheet = () => onDismiss()

  function renderAction ({ icon, isDestructive, onPress, ...rowProps }) {
    const color = isDestructive ? 'error' : 'textPrimary'
    return (
      <ControlRow
        key={rowProps.label}
        {...rowProps}
        color={color}
        leading={icon && <Icon name={icon} size={22} color={rowProps.isDisabled ? 'textSecondary' : color} />}
        onPress={() => {
          dismissSheet()
          onPress()
        }}
        style={styles.action}
      />
    )
  }

  return (
    <Portal>
      <ModalPanel isSheet label={title} onDismiss={dismissSheet}>
        <ScrollView alwaysBounceVertical={false}>
          <View style={styles.header}>
            <Text role='heading' variant='bodyStrong' numberOfLines={2}>{title}</Text>
            {subtitle && <Text variant='caption' color='textSecondary'>{subtitle}</Text>}
          </View>
          <Divider />
          {actions.map(renderAction)}
          <Button label='Cancel' onPress={dismissSheet} style={styles.cancel} />
        </ScrollView>
      </ModalPanel>
    </Portal>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, padding: PAGE_MARGIN },
  action: { minHeight: 56, paddingHorizontal: PAGE_MARGIN },
  cancel: { margin: PAGE_MARGIN, marginTop: SPACING.sm }
})
