import { computeFakePinHash } from '#dev/fakes/pin-hasher.js'

const TEST_PIN_SALT = '5f0c7a1e9b3d4c68a1f0e7b95d3c8a41'

export const TEST_PIN = '2468'

/** Settings that enable the lock with TEST_PIN under the fake pinHasher. */
export const TEST_LOCK_SETTINGS = {
  lockEnabled: true,
  pinSalt: TEST_PIN_SALT,
  pinHash: computeFakePinHash(TEST_PIN, TEST_PIN_SALT)
}
