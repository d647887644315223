// Parses Swift with tree-sitter. This finds syntax errors only; types are checked by a build in Xcode.

import { readFileSync } from 'node:fs'
import path from 'node:path'
import swiftLanguage from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { APP_DIRECTORY, listFiles } from '#test/native/support/ios-files.js'

registerDynamicLanguage({ swift: swiftLanguage })

export function readSwiftSources () {
  return listFiles(APP_DIRECTORY, ['.swift']).map(filePath => ({
    relativePath: path.relative(APP_DIRECTORY, filePath),
    source: readFileSync(filePath, 'utf8')
  }))
}

function listNodes (node) {
  return [node, ...node.children().flatMap(listNodes)]
}

function listChildren (node, kind) {
  return node.children().filter(child => child.kind() === kind)
}

/** The parser recovers from an error with an ERROR node, or by inserting the missing token with no text. */
export function findSyntaxErrors (source) {
  return listNodes(parse('swift', source).root())
    .filter(node => node.kind() === 'ERROR' || node.text() === '')
    .map(node => `line ${node.range().start.line + 1}: ${node.text() || `missing ${node.kind()}`}`)
}

function getObjcName (declaration) {
  return listChildren(declaration, 'modifiers')[0]?.text().match(/@objc\(([\w:]+)\)/)?.[1]
}

function describeMethod (declaration) {
  const parameters = listChildren(declaration, 'parameter').map(parameter => {
    const [, label, type] = parameter.text().match(/^(\w+)[^:]*:\s*(?:@escaping\s+)?(.+)$/)
    return { label, type }
  })
  const labels = parameters.map(({ label }) => label === '_' ? ':' : `${label}:`)
  return {
    selector: getObjcName(declaration),
    inferredSelector: declaration.field('name').text() + labels.join(''),
    parameterTypes: parameters.map(({ type }) => type)
  }
}

/** Returns the classes of source that have an @objc(name), each with its methods that have an @objc(selector). */
export function listObjcClasses (source) {
  return listChildren(parse('swift', source).root(), 'class_declaration').filter(getObjcName).map(declaration => ({
    className: getObjcName(declaration),
    superclassName: listChildren(declaration, 'inheritance_specifier')[0].text(),
    methods: listChildren(declaration.field('body'), 'function_declaration').filter(getObjcName).map(describeMethod)
  }))
}
