import { Animated, View } from 'react-native'

import { useTransitionValue } from '#views/hooks/use-transition-value.js'
import { BORDER_WIDTH, MIN_LIST_ROW_HEIGHT, MIN_TARGET_SIZE, PAGE_MARGIN, SPACING } from '#views/styles/layout.js'
import { TRANSITION_DURATION_MS } from '#views/styles/motion.js'
import { createStylesHook } from '#views/styles/theme.js'

const NAME_WIDTHS = ['62%', '68%', '44%', '56%', '50%']

/** Fades in, so that a fast launch shows no flash of it. */
export function ListSkeleton () {
  const styles = useStyles()
  const opacity = useTransitionValue(1, { initialValue: 0, durationMs: TRANSITION_DURATION_MS })

  return (
    <Animated.View accessible role='progressbar' aria-label='Loading recordings' style={[styles.skeleton, { opacity }]}>
      <View style={styles.controls}>
        <View style={[styles.block, styles.search]} />
        <View style={[styles.block, styles.sort]} />
      </View>
      {NAME_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={[styles.block, styles.name, { width }]} />
          <View style={[styles.block, styles.details]} />
        </View>
      ))}
    </Animated.View>
  )
}

const useStyles = createStylesHook(colors => {
  const section = { paddingHorizontal: PAGE_MARGIN, borderBottomWidth: BORDER_WIDTH, borderColor: colors.divider }
  return {
    skeleton: { flex: 1, overflow: 'hidden' },
    controls: { ...section, gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
    row: { ...section, justifyContent: 'center', gap: SPACING.md, height: MIN_LIST_ROW_HEIGHT },
    block: { backgroundColor: colors.surfaceSecondary },
    search: { height: MIN_TARGET_SIZE + SPACING.xs },
    sort: { width: '50%', height: SPACING.xl },
    name: { height: SPACING.md },
    details: { width: '36%', height: SPACING.sm }
  }
})
