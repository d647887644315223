/** Like iOS, delivers an event only to emitters that were constructed with the emitting module. */
export function createFakeNativeEvents () {
  const subscriptions = new Set()

  class NativeEventEmitter {
    constructor (nativeModule) {
      this.nativeModule = nativeModule
    }

    addListener (eventName, listener) {
      const subscription = { nativeModule: this.nativeModule, eventName, listener }
      subscriptions.add(subscription)
      return { remove: () => subscriptions.delete(subscription) }
    }
  }

  function emitNativeEvent (nativeModule, eventName, payload) {
    for (const subscription of subscriptions) {
      if (subscription.nativeModule === nativeModule && subscription.eventName === eventName) subscription.listener(payload)
    }
  }

  return { NativeEventEmitter, emitNativeEvent }
}
