import { extractBlock, formatSignature, listNames, readSources } from '#test/native/support/contract-source.js'

const MODULE_NAME_PATTERN = /const val NAME = "(\w+)"/g
const MAP_KEY_PATTERN = /"(\w+)" to /g
const STRING_PATTERN = /"(\w+)"/g

// The listener methods that NativeEventEmitter calls take no promise and are left out.
function listMethodSignatures (moduleSource) {
  const [moduleName] = listNames(moduleSource, MODULE_NAME_PATTERN)
  return Array.from(
    moduleSource.matchAll(/@ReactMethod\s+fun (\w+)\(([^)]*): Promise,?\s*\)/g),
    ([, methodName, parameters]) => formatSignature(moduleName, methodName, parameters.split(',').length - 1)
  )
}

export function readKotlinContract () {
  const sources = readSources('android/app/src/main', /\.kt$/)
  const source = sources.join('\n')
  const listMapKeys = openingPattern => listNames(extractBlock(source, openingPattern), MAP_KEY_PATTERN)
  const listEnumValues = enumName => listNames(extractBlock(source, new RegExp(`enum class ${enumName}\\(.*\\{`)), STRING_PATTERN)

  const statusFields = listMapKeys(/fun serializeStatus\(.*= mapOf\(/)
  const fieldsByEvent = {}
  for (const eventName of listNames(source, /emitEvent\(\s*"(\w+)"/g)) {
    const parameters = extractBlock(source, new RegExp(`emitEvent\\((?=\\s*"${eventName}")`))
    fieldsByEvent[eventName] = parameters.includes('serializeStatus(') ? statusFields : listNames(parameters, MAP_KEY_PATTERN)
  }
  const interruptionSource = extractBlock(source, /fun emitInterruption\(.*\{/)
  for (const eventName of listNames(interruptionSource, /emitDeviceEvent\("(\w+)"/g)) {
    fieldsByEvent[eventName] = listNames(interruptionSource, /\.put\w+\("(\w+)"/g)
  }

  return {
    moduleNames: listNames(source, MODULE_NAME_PATTERN),
    methodSignatures: sources.flatMap(listMethodSignatures).sort(),
    startOptions: listNames(source, /options\.get\w+\("(\w+)"\)/g),
    capabilityFields: listMapKeys(/fun getCapabilities\(promise: Promise\) \{/),
    formatFields: listMapKeys(/fun startRecording\(.*promise: Promise\) \{/),
    statusFields,
    fieldsByEvent,
    recorderStates: listEnumValues('RecorderState'),
    transitionReasons: listEnumValues('TransitionReason'),
    rejectionCodes: listEnumValues('ErrorCode'),
    interruptionReasons: listNames(source, /emitInterruption\("(\w+)"\)/g),
    micSources: listMapKeys(/val AUDIO_SOURCES = mapOf\(/)
  }
}
