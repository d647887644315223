import { createEventEmitter } from '#dev/fakes/event-emitter.js'

export function createFakeAudioSession () {
  const { subscribe, emitEvent } = createEventEmitter()
  return {
    subscribe,
    /** `reason` is `call`, `otherMedia` or `outputLost`. */
    interruptPlayback: reason => emitEvent({ reason })
  }
}
