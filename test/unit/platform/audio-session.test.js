import { createAudioSession } from '#platform/audio-session.js'
import { createFakeNativeEvents } from '#test/unit/platform/support/fake-native-event-emitter.js'

test('an interruption reaches the listener until it unsubscribes', () => {
  const { NativeEventEmitter, emitNativeEvent } = createFakeNativeEvents()
  const audioSessionModule = {}
  const listener = jest.fn()
  const unsubscribe = createAudioSession({ audioSessionModule, NativeEventEmitter }).subscribe(listener)

  emitNativeEvent(audioSessionModule, 'playbackInterrupted', { reason: 'call' })
  unsubscribe()
  emitNativeEvent(audioSessionModule, 'playbackInterrupted', { reason: 'otherMedia' })

  expect(listener.mock.calls).toEqual([[{ reason: 'call' }]])
})
