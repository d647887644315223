import { useEffect, useRef } from 'react'

const REPEAT_INTERVAL_MS = 80
// The step grows tenfold after each run of this many repeats, so that holding crosses seconds and then minutes.
const REPEATS_PER_MULTIPLIER = 15
const MULTIPLIERS = [1, 10, 100]

/** Returns press props that call onStep(multiplier) once for a tap, and repeatedly while the control is held. */
export function useRepeatingPress (onStep) {
  const intervalIdRef = useRef(null)
  useEffect(() => () => clearInterval(intervalIdRef.current), [])

  function startRepeating () {
    let repeatCount = 0
    clearInterval(intervalIdRef.current)
    intervalIdRef.current = setInterval(() => {
      onStep(MULTIPLIERS[Math.floor(repeatCount / REPEATS_PER_MULTIPLIER)] ?? MULTIPLIERS.at(-1))
      repeatCount += 1
    }, REPEAT_INTERVAL_MS)
  }

  return { onPress: () => onStep(1), onLongPress: startRepeating, onPressOut: () => clearInterval(intervalIdRef.current) }
}
