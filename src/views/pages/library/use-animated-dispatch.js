import { LayoutAnimation } from 'react-native'
import { useDispatch } from 'react-redux'

import { useReduceMotion } from '#views/hooks/use-reduce-motion.js'
import { TRANSITION_DURATION_MS } from '#views/styles/motion.js'

const ROW_ANIMATION = { duration: TRANSITION_DURATION_MS, update: { type: 'easeInEaseOut' } }

/** Returns a dispatch for actions that add or remove rows. On iOS, the other rows slide to their new positions. */
export function useAnimatedDispatch () {
  const dispatch = useDispatch()
  const isMotionReduced = useReduceMotion()

  return action => {
    if (!isMotionReduced) LayoutAnimation.configureNext(ROW_ANIMATION)
    dispatch(action)
  }
}
