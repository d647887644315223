import { useEffect, useState } from 'react'

/** Returns false until delayMs after the mount. */
export function useHasDelayElapsed (delayMs) {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false)

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), delayMs)
    return () => clearTimeout(timeoutId)
  }, [delayMs])

  return hasDelayElapsed
}
