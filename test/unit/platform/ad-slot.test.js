import { createAdSlot } from '#platform/ad-slot.js'

test('without an ad network no consent is required', async () => {
  expect(await createAdSlot().isConsentRequired()).toBe(false)
})

test('without an ad network a load fails', async () => {
  expect(await createAdSlot().load({ hasConsent: true })).toBe('failed')
})
