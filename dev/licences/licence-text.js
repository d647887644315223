const COPYRIGHT_PATTERN = /^\W*copyright\s+(\(c\)|©|\d|\[)/i
const TERMS_PATTERN = /^(Permission is hereby granted|Permission to use|Redistribution and use|SIL OPEN FONT LICENSE|Licensed under the Apache)/m
const RULE_PATTERN = /^\s*[-=]{3,}\s*$/gm
const ENTITY_REPLACEMENTS = { '&copy;': '©', '&ndash;': '–', '&mdash;': '—' }

/** Joins the lines of each paragraph, because the page wraps them at its own width. */
function unwrapParagraphs (text) {
  return text
    .replace(RULE_PATTERN, '')
    .replace(/\n(?=\s*\* )/g, '\n\n')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n')
}

function removeMarkup (line) {
  return line.replace(/&\w+;/g, entity => ENTITY_REPLACEMENTS[entity] ?? entity).replace(/^[\s_*#]+|[\s_*\\]+$/g, '')
}

/** Splits a licence file into its copyright lines and its terms, so that equal terms can be stored once. */
export function parseLicenceFile (content) {
  const text = content.replaceAll('\r', '')
  const termsIndex = Math.max(0, text.search(TERMS_PATTERN))
  const copyrightLines = text.slice(0, termsIndex).split('\n').map(removeMarkup).filter(line => COPYRIGHT_PATTERN.test(line))
  return { copyright: copyrightLines.join('\n'), terms: unwrapParagraphs(text.slice(termsIndex)) }
}

/** Terms that differ only in case, spacing or punctuation have the same key. */
export function createTermsKey (terms) {
  return terms.toLowerCase().replace(/[^a-z0-9]/g, '')
}
