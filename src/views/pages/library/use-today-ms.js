import { useEffect, useState } from 'react'

import { useServices } from '#views/shell/services-context.js'

function getTodayMs () {
  return new Date().setHours(0, 0, 0, 0)
}

/** Returns the start of the current day. It is read again on each return to the app, so that "Today" stays true. */
export function useTodayMs () {
  const { appState } = useServices()
  const [todayMs, setTodayMs] = useState(getTodayMs)

  useEffect(() => appState.subscribe(({ isInForeground }) => {
    if (isInForeground) setTodayMs(getTodayMs())
  }), [appState])

  return todayMs
}
