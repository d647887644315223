const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g
const NON_ASCII_PATTERN = /[\u0080-\uffff]/
// Letters that Unicode does not decompose, the final sigma, and the apostrophe that iOS keyboards type.
const REPLACEMENTS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', ς: 'σ', '’': "'" }
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')

/** Folds case and accents. A name matches a search when its key contains the key of the search text. */
export function createSearchKey (text) {
  const lowerCaseText = text.toLowerCase()
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS[character])
    .normalize('NFC')
}
