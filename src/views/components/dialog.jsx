import { ScrollView, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

import { Button } from '#views/components/button.jsx'
import { ModalPanel } from '#views/components/modal-panel.jsx'
import { Text } from '#views/components/text.jsx'
import { SPACING } from '#views/styles/layout.js'

/**
 * Open while it is mounted. actions is a list of Button props; the default variant is a quiet, secondary one.
 * Without onDismiss, only its actions close it.
 */
export function Dialog (props) {
  return <Portal><DialogPanel {...props} /></Portal>
}

/** A Dialog without the Portal, for a component that keeps its state inside one. */
export function DialogPanel ({ title, message, actions = [], onDismiss, isBackdropEnabled, children }) {
  return (
    <ModalPanel label={title} onDismiss={onDismiss} isBackdropEnabled={isBackdropEnabled}>
      <ScrollView keyboardShouldPersistTaps='handled' alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role='heading' variant='displayTitle'>{title}</Text>
        {message && <Text>{message}</Text>}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button
                key={action.label}
                variant='quiet'
                color={action.variant ? undefined : 'textSecondary'}
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        )}
      </ScrollView>
    </ModalPanel>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm, marginTop: SPACING.sm },
  action: { minWidth: 80, paddingHorizontal: SPACING.lg }
})
