// Files cross the native boundary as base64, and btoa accepts only Latin-1. Escaping every non-ASCII
// character keeps the JSON valid and avoids a UTF-8 encoder in JavaScript, which is 100 times slower on Hermes.

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g

function escapeCharacter (character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
}

export function encodeJson (value) {
  return btoa(JSON.stringify(value).replace(NON_ASCII_PATTERN, escapeCharacter))
}

export function decodeJson (base64) {
  return JSON.parse(atob(base64))
}
