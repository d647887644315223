import { act, render } from '@testing-library/react-native'

import { createFakeAudioPlayer } from '#dev/fakes/audio-player.js'
import { createMemoryFileSystem } from '#dev/fakes/memory-file-system.js'
import { createRecording, seedLibrary } from '#dev/fakes/seed-library.js'

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs))

async function renderPlayer (recordingOverrides) {
  const fileSystem = createMemoryFileSystem()
  const recording = createRecording({ durationMs: 10_000, ...recordingOverrides })
  await seedLibrary({ fileSystem, recordings: [recording] })
  const AudioPlayer = createFakeAudioPlayer({ fileSystem })
  const callbacks = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() }
  const sourcePath = `${fileSystem.dataDirectory}/${recording.filePath}`
  render(<AudioPlayer sourcePath={sourcePath} cue={{ positionMs: 4000 }} rate={2} isPlaying {...callbacks} />)
  await advanceTime(0)
  return callbacks
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('the position advances from the cue at the playback rate', async () => {
  const { onProgress } = await renderPlayer()

  await advanceTime(1000)

  expect(onProgress).toHaveBeenLastCalledWith(6000)
})

test('playback ends once at the duration of the file', async () => {
  const { onEnd } = await renderPlayer()

  await advanceTime(5000)

  expect(onEnd).toHaveBeenCalledTimes(1)
})

test('a missing file reports an error', async () => {
  const { onError } = await renderPlayer({ omitAudio: true })

  expect(onError).toHaveBeenCalledTimes(1)
})
