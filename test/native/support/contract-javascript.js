// Finds the JavaScript side of the native interface by running the adapters against proxies that log every access.
import { createAudioSession } from '#platform/audio-session.js'
import { createFileSystem } from '#platform/file-system.js'
import { createPinHasher } from '#platform/pin-hasher.js'
import { createRecentsPreview } from '#platform/recents-preview.js'
import { createRecorder } from '#platform/recorder.js'
import { createShareSheet } from '#platform/share-sheet.js'
import { extractBlock, formatSignature, listNames, readSource } from '#test/native/support/contract-source.js'

/** Adds to `fieldNames` every field that is read, at any depth. */
function createFieldProxy (fieldNames) {
  return new Proxy({}, {
    get (_, fieldName) {
      if (fieldName === 'then') return undefined
      fieldNames.add(fieldName)
      return createFieldProxy(fieldNames)
    }
  })
}

function createNativeSpy () {
  const entrySource = readSource('index.js')
  const spy = { calls: new Map(), fieldsByEvent: {} }

  // The name is the one that index.js passes as parameterName, so a wrong wiring fails the contract too.
  spy.createModule = parameterName => {
    const moduleName = listNames(entrySource, new RegExp(`${parameterName}: (\\w+)`, 'g')).join()
    return new Proxy({}, {
      get: (_, methodName) => async (...parameters) => {
        const resultFields = new Set()
        spy.calls.set(methodName, { signature: formatSignature(moduleName, methodName, parameters.length), parameters, resultFields })
        return createFieldProxy(resultFields)
      }
    })
  }

  spy.NativeEventEmitter = class {
    addListener (eventName, listener) {
      const fieldNames = new Set()
      listener(createFieldProxy(fieldNames))
      spy.fieldsByEvent[eventName] = [...fieldNames].sort()
    }
  }
  return spy
}

// Each transition reason has a notification text, either for a pause or for a stop.
function listTransitionReasons () {
  const source = readSource('src/core/recorder/notification-content.js')
  const tables = [/PAUSE_TEXTS = \{/, /STOP_NOTIFICATIONS = \{/].map(openingPattern => extractBlock(source, openingPattern))
  return listNames(tables.join('\n'), /(\w+): \{/g)
}

export async function readJavaScriptContract () {
  const { calls, fieldsByEvent, createModule, NativeEventEmitter } = createNativeSpy()
  const privacyModule = createModule('privacyModule')
  const reactNativeFs = new Proxy({}, { get: () => () => false })
  const services = [
    createRecorder({ recorderModule: createModule('recorderModule'), NativeEventEmitter }),
    createAudioSession({ audioSessionModule: createModule('audioSessionModule'), NativeEventEmitter }),
    createFileSystem({ reactNativeFs, storageModule: createModule('storageModule'), platformName: 'android' }),
    createPinHasher({ privacyModule }),
    createRecentsPreview({ privacyModule }),
    { dismissSheet: createShareSheet({ privacyModule }).dismissSheet }
  ]

  for (const [methodName, method] of services.flatMap(Object.entries)) {
    if (typeof method === 'function') await method(methodName === 'subscribe' ? () => {} : '')
  }

  const listResultFields = methodName => [...calls.get(methodName).resultFields].sort()
  return {
    moduleNames: listNames(readSource('index.js'), /Module: (\w+)/g),
    methodSignatures: Array.from(calls.values(), call => call.signature).sort(),
    startOptions: Object.keys(calls.get('startRecording').parameters[0]).sort(),
    capabilityFields: listResultFields('getCapabilities'),
    formatFields: listResultFields('startRecording'),
    statusFields: listResultFields('getRecorderStatus'),
    fieldsByEvent,
    transitionReasons: listTransitionReasons()
  }
}
