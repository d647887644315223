// File systems allow 255 bytes. The rest is for the extension and a counter such as " (300)".
const MAX_BASE_NAME_BYTES = 235
// A valid name has none of these, but a stored name could have been edited outside the app.
const UNSAFE_CHARACTER_PATTERN = /[/\\\p{Cc}\p{Cs}]/gu

function createBaseName (name) {
  const encoder = new TextEncoder()
  const codePoints = Array.from(name.replace(UNSAFE_CHARACTER_PATTERN, '_'))
  while (encoder.encode(codePoints.join('')).length > MAX_BASE_NAME_BYTES) codePoints.pop()
  return codePoints.join('')
}

/** Returns one file name per name, all distinct even on a file system that ignores case and normalization. */
export function createShareFileNames (names) {
  const usedKeys = new Set()
  const createKey = fileName => fileName.normalize().toLowerCase()

  return names.map(name => {
    const baseName = createBaseName(name)
    let fileName = `${baseName}.m4a`
    for (let counter = 2; usedKeys.has(createKey(fileName)); counter++) fileName = `${baseName} (${counter}).m4a`
    usedKeys.add(createKey(fileName))
    return fileName
  })
}
