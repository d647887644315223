import { createPinHasher } from '#platform/pin-hasher.js'
import { createRecentsPreview } from '#platform/recents-preview.js'

test('derivePinHash passes the PIN, then the salt', async () => {
  const privacyModule = { derivePinHash: async (pin, salt) => `pin=${pin} salt=${salt}` }

  expect(await createPinHasher({ privacyModule }).derivePinHash('1357', 'ab')).toBe('pin=1357 salt=ab')
})

test.each([true, false])('setHideFromRecents passes %s', async isHidden => {
  const privacyModule = { setHideFromRecents: jest.fn() }

  await createRecentsPreview({ privacyModule }).setHideFromRecents(isHidden)

  expect(privacyModule.setHideFromRecents.mock.calls).toEqual([[isHidden]])
})
