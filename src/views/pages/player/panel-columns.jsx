import { StyleSheet, View } from 'react-native'

import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

import { MAX_PANEL_HEIGHT } from './use-playback-layout.js'

const MIN_CONTROL_COLUMN_WIDTH = 320

/** Shows children beside sidePanel, or alone without one. */
export function PanelColumns ({ sidePanel, children }) {
  return (
    <View style={styles.columns}>
      {sidePanel && <View style={styles.panelColumn}>{sidePanel}</View>}
      <View style={sidePanel ? styles.controlColumn : styles.singleColumn}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  panelColumn: { flex: 1, maxHeight: MAX_PANEL_HEIGHT, marginStart: PAGE_MARGIN, marginBottom: SPACING.md },
  // With flex in place of a width, Yoga would add minWidth to this column's share.
  controlColumn: { width: '50%', minWidth: MIN_CONTROL_COLUMN_WIDTH },
  singleColumn: { flex: 1 }
})
