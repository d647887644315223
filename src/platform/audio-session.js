export function createAudioSession ({ audioSessionModule, NativeEventEmitter }) {
  const eventEmitter = new NativeEventEmitter(audioSessionModule)

  return {
    subscribe (listener) {
      const subscription = eventEmitter.addListener('playbackInterrupted', ({ reason }) => listener({ reason }))
      return () => subscription.remove()
    }
  }
}
