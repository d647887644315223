import { useEffect, useState } from 'react'
import { Animated, Easing, View } from 'react-native'
import { Snackbar as PaperSnackbar } from 'react-native-paper'

import { Button } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'
import { SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'

/**
 * Shown while it is mounted: the caller owns the timeout. It takes part in normal layout, so several can stack.
 * A line shrinks over countdownMs and ends at expiresAtMs.
 */
export function Snackbar ({ message, actionLabel, onAction, countdownMs, expiresAtMs }) {
  const styles = useStyles()
  const isMotionReduced = useReduceMotion()
  useAnnouncement(message)

  return (
    <PaperSnackbar
      visible
      duration={Infinity}
      elevation={0}
      accessibilityLiveRegion='none'
      wrapperStyle={styles.wrapper}
      style={styles.surface}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <Text variant='small' color='onInk' numberOfLines={4} style={styles.message}>{message}</Text>
        <Button variant='quiet' color='accentOnInk' label={actionLabel} onPress={() => onAction()} />
      </View>
      {!isMotionReduced && <CountdownLine countdownMs={countdownMs} expiresAtMs={expiresAtMs} />}
    </PaperSnackbar>
  )
}

function CountdownLine ({ countdownMs, expiresAtMs }) {
  const styles = useStyles()
  const [scaleX] = useState(() => new Animated.Value(1))

  useEffect(() => {
    const remainingMs = Math.max(0, expiresAtMs - Date.now())
    scaleX.setValue(Math.min(1, remainingMs / countdownMs))
    const animation = Animated.timing(scaleX, { toValue: 0, duration: remainingMs, easing: Easing.linear, useNativeDriver: true })
    animation.start()
    return () => animation.stop()
  }, [scaleX, countdownMs, expiresAtMs])

  return <Animated.View style={[styles.countdown, { transform: [{ scaleX }] }]} />
}

const useStyles = createStylesHook(colors => ({
  wrapper: { position: 'relative', width: 'auto', paddingBottom: 0, paddingHorizontal: 0 },
  surface: { margin: 0 },
  content: { marginHorizontal: 0, marginVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 52 },
  message: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  countdown: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2, transformOrigin: 'left', backgroundColor: colors.accentOnInk }
}))
