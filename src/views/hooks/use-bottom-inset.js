import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Returns the height that the keyboard or, without it, the system bar covers at the bottom of the window. */
export function useBottomInset () {
  const { bottom } = useSafeAreaInsets()
  const [keyboardHeight, setKeyboardHeight] = useState(() => Keyboard.isVisible() ? Keyboard.metrics().height : 0)
  const isAndroid = Platform.OS === 'android'

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(isAndroid ? 'keyboardDidShow' : 'keyboardWillShow', event => setKeyboardHeight(event.endCoordinates.height)),
      Keyboard.addListener(isAndroid ? 'keyboardDidHide' : 'keyboardWillHide', () => setKeyboardHeight(0))
    ]
    return () => subscriptions.forEach(subscription => subscription.remove())
  }, [isAndroid])

  // Android reports the keyboard height without the navigation bar; iOS includes the home indicator.
  return isAndroid ? keyboardHeight + bottom : Math.max(keyboardHeight, bottom)
}
