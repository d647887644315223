import { createListenerSet } from '#platform/listener-set.js'

export function createFakeAppState () {
  const { subscribe, emitEvent } = createListenerSet()
  let isInForeground = true

  function setInForeground (nextIsInForeground) {
    if (nextIsInForeground === isInForeground) return
    isInForeground = nextIsInForeground
    emitEvent({ isInForeground })
  }

  return {
    subscribe,
    isInForeground: () => isInForeground,
    enterBackground: () => setInForeground(false),
    enterForeground: () => setInForeground(true)
  }
}
