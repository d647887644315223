import { createListenerSet } from '#platform/listener-set.js'

export function createFakeAudioSession () {
  const { subscribe, emitEvent } = createListenerSet()
  return {
    subscribe,
    /** `reason` is `call`, `otherMedia` or `outputLost`. */
    interruptPlayback: reason => emitEvent({ reason })
  }
}
