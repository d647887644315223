import { Animated, StyleSheet, useWindowDimensions } from 'react-native'
import { Modal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useOverlayRegistration } from '#views/components/overlay-host.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useBottomInset } from '#views/hooks/use-bottom-inset.js'
import { useTransitionValue } from '#views/hooks/use-transition-value.js'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'
import { TRANSITION_DURATION_MS } from '#views/styles/motion.js'
import { createStylesHook } from '#views/styles/theme.js'

const MAX_PANEL_WIDTH = 440

/**
 * The backdrop and surface of a dialog or, with isSheet, a bottom sheet. It stays above the keyboard and must be
 * rendered inside a Portal. Without onDismiss, neither the backdrop nor Back closes it.
 */
export function ModalPanel ({ label, isSheet = false, onDismiss, isBackdropEnabled = true, children }) {
  const styles = useStyles()
  const windowSize = useWindowDimensions()
  const { top } = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  const progress = useTransitionValue(1, { initialValue: 0, durationMs: TRANSITION_DURATION_MS })
  useOverlayRegistration()
  useAnnouncement(label)

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [isSheet ? SPACING.xxxl : SPACING.md, 0] })
  const width = Math.min(MAX_PANEL_WIDTH, windowSize.width - (isSheet ? 0 : 2 * PAGE_MARGIN))
  // A sheet extends under the bottom inset; a dialog is centred above it.
  const [innerInset, outerInset] = isSheet ? [bottomInset, 0] : [0, bottomInset]
  const maxHeight = windowSize.height - top - outerInset - SPACING.lg

  return (
    <Animated.View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, { opacity: progress }]}>
      <Modal
        visible
        dismissable={Boolean(onDismiss) && isBackdropEnabled}
        dismissableBackButton={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel='Dismiss'
        style={[isSheet && styles.sheetWrapper, { marginBottom: outerInset }]}
        contentContainerStyle={[styles.container, { width, transform: [{ translateY }] }]}
      >
        <Animated.View role='dialog' aria-modal aria-label={label} style={[styles.panel, { maxHeight, paddingBottom: innerInset }]}>
          {children}
        </Animated.View>
      </Modal>
    </Animated.View>
  )
}

const useStyles = createStylesHook(colors => ({
  sheetWrapper: { justifyContent: 'flex-end' },
  container: { alignSelf: 'center' },
  panel: { backgroundColor: colors.surfaceOverlay, boxShadow: `0 8px 32px ${colors.shadow}` }
}))
