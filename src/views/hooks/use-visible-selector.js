import { useSelector, useStore } from 'react-redux'

import { selectIsInForeground } from '#core/app/slice.js'
import { useIsCurrentPage } from '#views/shell/current-page-context.js'

/**
 * Like useSelector, but keeps its last value while the page is covered or closing, or the app is in the background.
 * Nothing renders unseen, and a closing page keeps its content during the slide.
 */
export function useVisibleSelector (selector) {
  const store = useStore()
  const isCurrentPage = useIsCurrentPage()
  const isHidden = () => !isCurrentPage || !selectIsInForeground(store.getState())
  return useSelector(selector, (previousValue, value) => Object.is(previousValue, value) || isHidden())
}
