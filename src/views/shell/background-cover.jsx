import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectLock } from '#core/lock/slice.js'
import { selectSettings } from '#core/settings/slice.js'
import { createStylesHook } from '#views/styles/theme.js'

// Without hideFromRecents the user has chosen to see the page in the app switcher, which the cover would blank.
function selectIsCovered (state) {
  return selectLock(state).backgroundedAtMs !== null && selectSettings(state).hideFromRecents
}

/** Hides the pages from the moment the app returns until JavaScript has decided whether it is locked. */
export function BackgroundCover () {
  const styles = useStyles()
  return useSelector(selectIsCovered) && <View testID='background-cover' style={styles.cover} />
}

const useStyles = createStylesHook(colors => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background }
}))
