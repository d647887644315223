import { StyleSheet, View } from 'react-native'

import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

/** Shows children beside sidePanel, or alone without one. They keep their state when the phone rotates. */
export function PanelColumns ({ sidePanel, children }) {
  return (
    <View style={styles.columns}>
      {sidePanel && <View style={styles.panelColumn}>{sidePanel}</View>}
      <View style={styles.controlColumn}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  panelColumn: { flex: 1, maxHeight: 520, marginStart: PAGE_MARGIN, marginBottom: SPACING.md },
  controlColumn: { flex: 1, minWidth: 320 }
})
