import { createEventEmitter } from '#dev/fakes/event-emitter.js'

export function createFakeAppState () {
  const { subscribe, emitEvent } = createEventEmitter()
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
