import { extractBlock, formatSignature, listNames, readSources } from '#test/native/support/contract-source.js'

const IOS_SOURCE_DIRECTORY = 'ios/Hushtape'
const MODULE_NAME_PATTERN = /@objc\((\w+)\)\s+(?:final )?class/g
const DICTIONARY_KEY_PATTERN = /"(\w+)":/g
const STRING_PATTERN = /"(\w+)"/g
const PROMISE_PARAMETER_COUNT = 2

function listSwiftSelectors (moduleSource) {
  const [moduleName] = listNames(moduleSource, MODULE_NAME_PATTERN)
  return listNames(moduleSource, /@objc\(([\w:]+:reject:)\)/g).map(selector => `${moduleName}.${selector}`)
}

function listExportedSelectors (source) {
  return [...source.matchAll(/RCT_EXTERN_MODULE\((\w+),([\s\S]*?)@end/g)].flatMap(([, moduleName, declarations]) =>
    listNames(declarations, /RCT_EXTERN_METHOD\((.*)\)/g).map(method => `${moduleName}.${method.match(/\w+:/g).join('')}`)
  )
}

function convertSelectorToSignature (qualifiedSelector) {
  const [moduleName, selector] = qualifiedSelector.split('.')
  const labels = selector.split(':').slice(0, -1)
  return formatSignature(moduleName, labels[0], labels.length - PROMISE_PARAMETER_COUNT)
}

export function readSwiftContract () {
  const sources = readSources(IOS_SOURCE_DIRECTORY, /\.swift$/)
  const source = sources.join('\n')
  const exportSource = readSources(IOS_SOURCE_DIRECTORY, /\.mm?$/).join('\n')
  const listDictionaryKeys = openingPattern => listNames(extractBlock(source, openingPattern), DICTIONARY_KEY_PATTERN)
  const listStrings = openingPattern => listNames(extractBlock(source, openingPattern), STRING_PATTERN)

  const statusFields = listDictionaryKeys(/func getStatus\(\).*\{/)
  const fieldsByEvent = {}
  for (const eventName of listNames(source, /(?:emitEvent\(|sendEvent\(withName: )"(\w+)"/g)) {
    const parameters = extractBlock(source, new RegExp(`Event\\((?=(withName: )?"${eventName}")`))
    fieldsByEvent[eventName] = parameters.includes('getStatus()') ? statusFields : listNames(parameters, DICTIONARY_KEY_PATTERN)
  }
  const selectors = sources.flatMap(listSwiftSelectors).sort()

  return {
    moduleNames: listNames(source, MODULE_NAME_PATTERN),
    methodSignatures: selectors.map(convertSelectorToSignature).sort(),
    startOptions: listNames(source, /readOption\(options, "(\w+)"\)/g),
    capabilityFields: listDictionaryKeys(/@objc\(getCapabilities:[^{]*\{/),
    formatFields: listDictionaryKeys(/@objc\(startRecording:[^{]*\{/),
    statusFields,
    fieldsByEvent,
    recorderStates: listStrings(/enum RecorderState: .*\{/),
    transitionReasons: listStrings(/enum TransitionReason: .*\{/),
    rejectionCodes: listStrings(/enum Code: .*\{/),
    interruptionReasons: listStrings(/func getInterruptionReason\(.*\{/),
    micSources: listStrings(/enum MicSource: .*\{/),
    selectors,
    exportedSelectors: listExportedSelectors(exportSource).sort(),
    exportedModuleNames: listNames(exportSource, /RCT_EXTERN_MODULE\((\w+),/g),
    supportedEvents: listNames(listNames(source, /func supportedEvents\(\).*\{([^}]*)\}/g).join(), STRING_PATTERN)
  }
}
