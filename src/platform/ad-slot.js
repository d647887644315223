/** The app ships without an ad network, so every load fails and the slot stays collapsed. */
export function createAdSlot () {
  return {
    isConsentRequired: async () => false,
    load: async () => 'failed',
    show: () => null
  }
}
