import { registerAacEncoder } from '@mediabunny/aac-encoder'
import { AudioSample, AudioSampleSource, Mp4OutputFormat, NullTarget, Output } from 'mediabunny'

import { SAMPLES_PER_FRAME } from '#audio/frame-time.js'
import { encodePeakLevel } from '#audio/peaks.js'
import { createAdtsHeader } from '#dev/fakes/adts-header.js'

// Two frames per batch give level events at about the native recorder's rate of 20 Hz.
const FRAMES_PER_BATCH = 2

// Chromium on Linux has no AAC encoder of its own.
registerAacEncoder()

/** `encodeSamples` takes one frame of interleaved samples; `onFrames` receives ADTS frames with their peak bytes. */
export async function createAacEncoder ({ sampleRateHz, channels, bitrateKbps, onFrames }) {
  const pendingFrames = []
  const pendingPeakLevels = []
  let frameCount = 0
  let queueTail = Promise.resolve()

  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: bitrateKbps * 1000,
    onEncodedPacket ({ data }) {
      pendingFrames.push(createAdtsHeader({ sampleRateHz, channels, payloadLength: data.length }) + String.fromCharCode(...data))
      if (pendingFrames.length < FRAMES_PER_BATCH) return
      const framePeaks = String.fromCharCode(...pendingPeakLevels.splice(0, FRAMES_PER_BATCH))
      onFrames({ frames: pendingFrames.splice(0), framePeaks })
    }
  })
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new NullTarget() })
  output.addAudioTrack(source)
  await output.start()

  const waitForBacklog = () => Promise.allSettled([queueTail])

  return {
    encodeSamples (data) {
      pendingPeakLevels.push(encodePeakLevel(Math.min(1, Math.max(...data.map(Math.abs)))))
      const timestamp = frameCount++ * SAMPLES_PER_FRAME / sampleRateHz
      const sample = new AudioSample({ data, format: 'f32', numberOfChannels: channels, sampleRate: sampleRateHz, timestamp })
      queueTail = queueTail.then(() => source.add(sample)).finally(() => sample.close())
      return queueTail
    },
    waitForBacklog,
    async close () {
      await waitForBacklog()
      await output.cancel()
    }
  }
}
