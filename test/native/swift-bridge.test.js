// The compiler does not compare RCT_EXTERN_METHOD with Swift. A mismatch appears only at run time, as a missing method.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readIosFile } from '#test/native/support/ios-files.js'
import { listObjcClasses, readSwiftSources } from '#test/native/support/swift-source.js'

const MODULE_NAMES = ['HushtapeAudioSession', 'HushtapePrivacy', 'HushtapeRecorder', 'HushtapeStorage']
const SWIFT_TYPES_BY_OBJC_TYPE = { 'NSString *': 'String', 'NSDictionary *': 'NSDictionary', BOOL: 'Bool' }

function parseBridgeMethod (declaration) {
  const parameters = [...declaration.matchAll(/(\w+:)\(([^)]+)\)/g)]
  return {
    selector: parameters.map(([, label]) => label).join(''),
    parameterTypes: parameters.map(([, , type]) => SWIFT_TYPES_BY_OBJC_TYPE[type] ?? type)
  }
}

function parseBridgeModules (source) {
  const moduleMatches = [...source.matchAll(/@interface RCT_EXTERN_MODULE\((\w+), (\w+)\)(.*?)@end/gs)]
  return moduleMatches.map(([, className, superclassName, body]) => ({
    className,
    superclassName,
    methods: [...body.matchAll(/^RCT_EXTERN_METHOD\((.+)\)$/gm)].map(([, declaration]) => parseBridgeMethod(declaration))
  }))
}

function listClassNames (classes) {
  return classes.map(({ className }) => className).sort()
}

const bridgeModules = parseBridgeModules(readIosFile('Hushtape/Modules/HushtapeModules.m'))
const swiftClasses = readSwiftSources().flatMap(({ source }) => listObjcClasses(source))
const swiftMethods = swiftClasses.flatMap(({ methods }) => methods)

test('the bridge file exports the four modules', () => {
  assert.deepEqual(listClassNames(bridgeModules), MODULE_NAMES)
})

test('Swift defines the four modules', () => {
  assert.deepEqual(listClassNames(swiftClasses), MODULE_NAMES)
})

for (const { className, superclassName, methods } of swiftClasses) {
  test(`${className} has the superclass, selectors and parameter types of its bridge declaration`, () => {
    const bridgeModule = bridgeModules.find(candidate => candidate.className === className)

    assert.deepEqual(bridgeModule, {
      className,
      superclassName,
      methods: methods.map(({ selector, parameterTypes }) => ({ selector, parameterTypes }))
    })
  })
}

for (const { selector, inferredSelector, parameterTypes } of swiftMethods) {
  test(`${selector} has the name and labels of its Swift function`, () => {
    assert.equal(selector, inferredSelector)
  })

  test(`${selector} returns a promise`, () => {
    assert.deepEqual(parameterTypes.slice(-2), ['RCTPromiseResolveBlock', 'RCTPromiseRejectBlock'])
  })
}
