import { useEffect, useState } from 'react'
import { Animated, View } from 'react-native'

import { formatDuration, MS_PER_SECOND } from '#core/format-duration.js'
import { DisplayPanel } from '#views/components/display-panel.jsx'
import { DisplayStatus } from '#views/components/display-status.jsx'
import { DisplayText } from '#views/components/display-text.jsx'
import { formatCount } from '#views/formatting/quantities.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'
import { SPACING } from '#views/styles/layout.js'
import { TRANSITION_DURATION_MS } from '#views/styles/motion.js'
import { createStylesHook } from '#views/styles/theme.js'

const MARK_SIZE = 14
const SHAKE_RANGE = { inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1], outputRange: [0, -10, 10, -6, 3, 0] }
const COOLDOWN_ERROR = { status: 'Too many attempts', detail: 'Wait for the countdown to end' }

/** It draws one mark per typed digit and no empty slots, which would reveal the length of the PIN. */
export function PinDisplay ({ headline, prompt, error, digitCount, cooldownSeconds }) {
  const styles = useStyles()
  const isCoolingDown = cooldownSeconds > 0
  const shownError = isCoolingDown ? COOLDOWN_ERROR : error
  const shakeStyle = useShakeStyle(Boolean(shownError))
  useAnnouncement(shownError ? `${shownError.status}. ${shownError.detail}` : prompt)

  return (
    <DisplayPanel style={styles.panel}>
      <DisplayText role='heading' variant='displayLarge' align='center' maxFontSizeMultiplier={1} style={styles.headline}>{headline}</DisplayText>
      <Animated.View style={[styles.feedback, shakeStyle]}>
        <DisplayStatus label={shownError?.status ?? prompt} color={shownError ? 'displayHighlight' : 'displaySecondary'} style={styles.status} />
        <View style={styles.readout}>
          <Readout cooldownSeconds={cooldownSeconds} error={error} digitCount={digitCount} />
        </View>
      </Animated.View>
    </DisplayPanel>
  )
}

function Readout ({ cooldownSeconds, error, digitCount }) {
  const styles = useStyles()
  if (cooldownSeconds > 0) {
    const remainingTime = formatDuration(cooldownSeconds * MS_PER_SECOND)
    return <DisplayText role='timer' variant='displayHeadline' align='center'>Try again in {remainingTime}</DisplayText>
  }
  if (error) return <DisplayText align='center'>{error.detail}</DisplayText>
  return (
    <View accessible role='img' aria-label={`${formatCount(digitCount, 'digit')} entered`} style={styles.marks}>
      {Array.from({ length: digitCount }, (_, index) => <View key={index} style={styles.mark} />)}
      {digitCount === 0 && <View style={styles.cursor} />}
    </View>
  )
}

function useShakeStyle (hasError) {
  const isMotionReduced = useReduceMotion()
  const [progress] = useState(() => new Animated.Value(0))

  useEffect(() => {
    if (!hasError || isMotionReduced) return
    progress.setValue(0)
    Animated.timing(progress, { toValue: 1, duration: TRANSITION_DURATION_MS, useNativeDriver: true }).start()
  }, [progress, hasError, isMotionReduced])

  return { transform: [{ translateX: progress.interpolate(SHAKE_RANGE) }] }
}

const useStyles = createStylesHook(colors => ({
  panel: { flexGrow: 2, maxHeight: 220, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.sm },
  headline: { textTransform: 'uppercase' },
  feedback: { alignItems: 'center', maxWidth: '100%', gap: SPACING.sm },
  status: { flexShrink: 0, maxWidth: '100%' },
  readout: { minHeight: 30, justifyContent: 'center' },
  marks: { flexDirection: 'row', alignItems: 'flex-end', height: MARK_SIZE, gap: MARK_SIZE },
  mark: { width: MARK_SIZE, height: MARK_SIZE, backgroundColor: colors.displayForeground, boxShadow: `0 0 8px ${colors.displayGlow}` },
  cursor: { width: MARK_SIZE, height: 2, backgroundColor: colors.displayInactive }
}))
