import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has the screen reader speak text after its current speech. */
export function announceText (text) {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
}

/** Announces text on mount and whenever it changes. An empty or null text is not spoken. */
export function useAnnouncement (text) {
  useEffect(() => {
    if (text) announceText(text)
  }, [text])
}
