// PBKDF2 is slow and settles outside the microtask queue, so this digest (FNV-1a, not cryptographic) replaces it.
const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193
const WORD_COUNT = 8

function computeWord (text) {
  const hash = [...text].reduce((state, character) => Math.imul(state ^ character.charCodeAt(0), FNV_PRIME), FNV_OFFSET_BASIS)
  return (hash >>> 0).toString(16).padStart(8, '0')
}

export function computeFakePinHash (pin, salt) {
  return Array.from({ length: WORD_COUNT }, (_, wordIndex) => computeWord(`${wordIndex}:${pin}:${salt}`)).join('')
}

export function createFakePinHasher () {
  return { derivePinHash: async (pin, salt) => computeFakePinHash(pin, salt) }
}
