import { Animated, StyleSheet, View } from 'react-native'

import { useHasDelayElapsed } from '#views/hooks/use-has-delay-elapsed.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useTransitionValue } from '#views/hooks/use-transition-value.js'
import { useIsCurrentPage } from '#views/shell/current-page-context.js'
import { useServices } from '#views/shell/services-context.js'
import { SPACING } from '#views/styles/layout.js'
import { TRANSITION_DURATION_MS } from '#views/styles/motion.js'

const BANNER_WIDTH = 320
const BANNER_HEIGHT = 50

export const AD_SLOT_HEIGHT = BANNER_HEIGHT + SPACING.lg
export const AD_TOUCH_DELAY_MS = 1000

/** Under another page the slot keeps its height without the ad, so that Record does not move on the way back. */
export function AdSlot () {
  const isCurrentPage = useIsCurrentPage()
  const { width, onLayout } = useLayoutSize()

  return (
    <View onLayout={onLayout} style={styles.slot}>
      {isCurrentPage && <AdBanner width={Math.min(BANNER_WIDTH, width || BANNER_WIDTH)} />}
    </View>
  )
}

/** The banner appears where Record was, so at first it ignores the touches that may be aimed at that button. */
function AdBanner ({ width }) {
  const { adSlot } = useServices()
  const opacity = useTransitionValue(1, { initialValue: 0, durationMs: TRANSITION_DURATION_MS })
  const isTouchable = useHasDelayElapsed(AD_TOUCH_DELAY_MS)

  return (
    <Animated.View style={[styles.banner, { width, opacity }, !isTouchable && styles.untouchable]}>
      {adSlot.show({ width, height: BANNER_HEIGHT })}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  slot: { height: AD_SLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  banner: { height: BANNER_HEIGHT, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' }
})
