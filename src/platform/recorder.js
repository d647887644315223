// The field lists are the JavaScript side of the native interface: only these names cross it,
// and the contract test compares them with the Kotlin and Swift sources.
const FORMAT_FIELDS = ['sampleRateHz', 'channels', 'bitrateKbps', 'micSource']
const EFFECT_FIELDS = ['noiseSuppression', 'echoCancellation', 'autoGain']
const START_OPTION_FIELDS = ['outputDirectory', ...FORMAT_FIELDS, ...EFFECT_FIELDS]
const CAPABILITY_FIELDS = ['effects', 'micSources', 'channelCounts', 'hasCombinedVoiceProcessing']
const STATUS_FIELDS = ['recorderState', 'transitionReason', 'durationMs', 'outputDirectory']
const FIELDS_BY_EVENT_NAME = {
  segmentClosed: ['path', 'durationMs'],
  levelsMeasured: ['durationMs', 'peakLevels'],
  inputChanged: ['inputName', 'isSilent'],
  stateChanged: STATUS_FIELDS
}

// An absent field becomes null, because iOS leaves a nil value out of a dictionary.
function pickFields (source, fieldNames) {
  return Object.fromEntries(fieldNames.map(fieldName => [fieldName, source[fieldName] ?? null]))
}

export function createRecorder ({ recorderModule, NativeEventEmitter }) {
  // iOS drops events until a NativeEventEmitter bound to the module has a listener.
  const eventEmitter = new NativeEventEmitter(recorderModule)

  return {
    async getCapabilities () {
      const capabilities = pickFields(await recorderModule.getCapabilities(), CAPABILITY_FIELDS)
      return { ...capabilities, effects: pickFields(capabilities.effects, EFFECT_FIELDS) }
    },
    async startRecording (options) {
      return pickFields(await recorderModule.startRecording(pickFields(options, START_OPTION_FIELDS)), FORMAT_FIELDS)
    },
    pauseRecording: async () => pickFields(await recorderModule.pauseRecording(), STATUS_FIELDS),
    resumeRecording: async () => pickFields(await recorderModule.resumeRecording(), STATUS_FIELDS),
    stopRecording: async () => pickFields(await recorderModule.stopRecording(), STATUS_FIELDS),
    getRecorderStatus: async () => pickFields(await recorderModule.getRecorderStatus(), STATUS_FIELDS),
    subscribe (listener) {
      const subscriptions = Object.entries(FIELDS_BY_EVENT_NAME).map(([type, fieldNames]) =>
        eventEmitter.addListener(type, payload => listener({ type, ...pickFields(payload, fieldNames) }))
      )
      return () => subscriptions.forEach(subscription => subscription.remove())
    }
  }
}
