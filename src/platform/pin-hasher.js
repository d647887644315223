export function createPinHasher ({ privacyModule }) {
  return { derivePinHash: (pin, salt) => privacyModule.derivePinHash(pin, salt) }
}
