import { registerAacEncoder } from '@mediabunny/aac-encoder'
import { AudioSample, AudioSampleSource, Mp4OutputFormat, NullTarget, Output } from 'mediabunny'

import { SAMPLES_PER_FRAME } from '#audio/frame-time.js'
import { encodePeakLevel } from '#audio/peaks.js'
import { createAdtsHeader } from '#dev/fakes/adts-header.js'

// Chromium on Linux has no AAC encoder of its own.
registerAacEncoder()

/** `encodeSamples` takes one frame of interleaved samples; `onFrames` receives ADTS frames with their peak bytes. */
export async function createAacEncoder ({ sampleRateHz, channels, bitrateKbps, onFrames }) {
  const pendingPeakLevels = []
  let frameCount = 0
  let queueTail = Promise.resolve()

  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: bitrateKbps * 1000,
    onEncodedPacket ({ data }) {
      const frame = createAdtsHeader({ sampleRateHz, channels, payloadLength: data.length }) + String.fromCharCode(...data)
      onFrames({ frames: [frame], framePeaks: String.fromCharCode(pendingPeakLevels.shift() ?? 0) })
    }
  })
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new NullTarget() })
  output.addAudioTrack(source)
  await output.start()

  return {
    encodeSamples (data) {
      pendingPeakLevels.push(encodePeakLevel(Math.min(1, Math.max(...data.map(Math.abs)))))
      const timestamp = frameCount++ * SAMPLES_PER_FRAME / sampleRateHz
      const sample = new AudioSample({ data, format: 'f32', numberOfChannels: channels, sampleRate: sampleRateHz, timestamp })
      queueTail = queueTail.then(() => source.add(sample)).finally(() => sample.close())
      return queueTail
    },
    async close () {
      await Promise.allSettled([queueTail])
      await output.cancel()
    }
  }
}
