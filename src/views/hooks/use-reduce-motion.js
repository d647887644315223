import { createContext, useContext, useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

export const ReduceMotionContext = createContext(false)

export function useReduceMotion () {
  return useContext(ReduceMotionContext)
}

/** The system reports the setting asynchronously, so ThemeProvider reads it once and shares it through the context. */
export function useSystemReduceMotion () {
  const [isMotionReduced, setIsMotionReduced] = useState(false)

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) setIsMotionReduced(true)
    })
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced)
    return () => subscription.remove()
  }, [])

  return isMotionReduced
}
