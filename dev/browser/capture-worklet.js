// Runs on the audio thread and posts interleaved samples, one AAC frame's worth per message.
class CaptureProcessor extends AudioWorkletProcessor {
  constructor ({ processorOptions: { channels, samplesPerFrame } }) {
    super()
    this.samples = new Float32Array(channels * samplesPerFrame)
    this.sampleCount = 0
  }

  process ([channelBuffers]) {
    for (let index = 0; index < (channelBuffers[0]?.length ?? 0); index++) {
      for (const buffer of channelBuffers) this.samples[this.sampleCount++] = buffer[index]
      if (this.sampleCount === this.samples.length) {
        this.port.postMessage(this.samples)
        this.sampleCount = 0
      }
    }
    return true
  }
}

registerProcessor('capture', CaptureProcessor)
