import { createContext, useContext, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

const OverlayCountContext = createContext(null)

/**
 * Renders the dialogs and sheets of its descendants above children, and hides children from screen readers while one
 * is open. Overlays see only the contexts above this component, and they are hidden when it is hidden.
 */
export function OverlayHost ({ children }) {
  const [overlayCount, setOverlayCount] = useState(0)
  const isCovered = overlayCount > 0

  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  )
}

export function useOverlayRegistration () {
  const setOverlayCount = useContext(OverlayCountContext)

  useEffect(() => {
    if (!setOverlayCount) return
    setOverlayCount(count => count + 1)
    return () => setOverlayCount(count => count - 1)
  }, [setOverlayCount])
}

const styles = StyleSheet.create({
  content: { flex: 1 }
})
