import { createElement } from 'react'

import { AdBanner } from '#dev/fakes/ad-banner.js'

export const AD_MODES = ['loads', 'fails', 'hangs', 'refuses', 'requiresConsent']

/** `fails` resolves with `failed`, `refuses` rejects, and `hangs` stays pending until `finishPendingLoad`. */
export function createFakeAdSlot ({ mode = 'loads' } = {}) {
  const loadRequests = []
  let resolvePendingLoad = null

  const loadByMode = {
    loads: () => 'loaded',
    fails: () => 'failed',
    hangs: () => new Promise(resolve => { resolvePendingLoad = resolve }),
    refuses: () => Promise.reject(new Error('The ad network refused the request')),
    requiresConsent: ({ hasConsent }) => hasConsent ? 'loaded' : 'consentRequired'
  }

  return {
    isConsentRequired: async () => mode === 'requiresConsent',
    async load (request) {
      loadRequests.push(request)
      return loadByMode[mode](request)
    },
    show: container => createElement(AdBanner, container),

    setMode (nextMode) { mode = nextMode },
    getLoadCount: () => loadRequests.length,
    getLoadRequests: () => [...loadRequests],
    finishPendingLoad: (result = 'loaded') => resolvePendingLoad?.(result)
  }
}
