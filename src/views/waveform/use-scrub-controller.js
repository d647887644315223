import { useEffect, useMemo } from 'react'
import { useStore } from 'react-redux'

import { useIsCurrentPage } from '#views/shell/current-page-context.js'

import { createScrubController } from './scrub-controller.js'

/** One controller serves both waveforms, so that a touch on either stops the momentum. */
export function useScrubController (durationMs) {
  const store = useStore()
  const isCurrentPage = useIsCurrentPage()
  const scrubController = useMemo(() => createScrubController({ store, durationMs }), [store, durationMs])
  useEffect(() => isCurrentPage ? scrubController.cancelScrub : undefined, [scrubController, isCurrentPage])
  return scrubController
}
