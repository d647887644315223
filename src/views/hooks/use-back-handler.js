import { useEffect, useRef } from 'react'
import { BackHandler, Platform } from 'react-native'

/**
 * Calls handler for Android's Back and consumes the event, unless handler returns false.
 * The handler that was enabled last runs first, and a re-render does not change that order.
 */
export function useBackHandler (handler, isEnabled = true) {
  const handlerRef = useRef(handler)

  useEffect(() => {
    handlerRef.current = handler
  })

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlerRef.current() !== false)
    return () => subscription.remove()
  }, [isEnabled])
}
