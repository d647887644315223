const TONE_FREQUENCY_HZ = 220
const MODULATION_FREQUENCIES_HZ = [0.4, 2.7]
const MODULATION_DEPTH = 0.2

async function hasInputDevice () {
  const devices = await navigator.mediaDevices?.enumerateDevices() ?? []
  return devices.some(({ kind }) => kind === 'audioinput')
}

function stopStream (stream) {
  for (const track of stream.getTracks()) track.stop()
}

function startOscillator (context, frequency) {
  const oscillator = new OscillatorNode(context, { frequency })
  oscillator.start()
  return oscillator
}

function createGeneratedSignal (context) {
  const amplifier = new GainNode(context, { gain: 0 })
  startOscillator(context, TONE_FREQUENCY_HZ).connect(amplifier)
  for (const frequency of MODULATION_FREQUENCIES_HZ) {
    startOscillator(context, frequency).connect(new GainNode(context, { gain: MODULATION_DEPTH })).connect(amplifier.gain)
  }
  return amplifier
}

export async function requestBrowserMicrophone () {
  if (!await hasInputDevice()) return true
  try {
    stopStream(await navigator.mediaDevices.getUserMedia({ audio: true }))
    return true
  } catch (error) {
    // Any other error is reported when the recorder starts.
    return error.name !== 'NotAllowedError'
  }
}

/** Opens the microphone, or a generated signal if there is no input device, as a node of `context`. */
export async function openAudioInput (context, { channels, noiseSuppression, echoCancellation, autoGain }) {
  if (!await hasInputDevice()) {
    const node = createGeneratedSignal(context)
    return { node, inputName: 'Generated signal', isGenerated: true, close: () => node.disconnect() }
  }
  const constraints = { channelCount: channels, noiseSuppression, echoCancellation, autoGainControl: autoGain }
  const stream = await navigator.mediaDevices.getUserMedia({ audio: constraints })
  return {
    node: context.createMediaStreamSource(stream),
    inputName: stream.getAudioTracks()[0].label,
    isGenerated: false,
    close: () => stopStream(stream)
  }
}
