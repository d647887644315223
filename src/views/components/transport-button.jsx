import { StyleSheet } from 'react-native'

import { IconButton } from '#views/components/icon-button.jsx'

const DIAMETER = 72
const ICON_SIZE = 36

/** The round Play or Pause button. */
export function TransportButton (buttonProps) {
  return <IconButton {...buttonProps} variant='accent' iconSize={ICON_SIZE} style={styles.circle} />
}

const styles = StyleSheet.create({
  circle: { width: DIAMETER, height: DIAMETER, borderRadius: DIAMETER / 2 }
})
