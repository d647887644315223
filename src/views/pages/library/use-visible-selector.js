import { useSelector } from 'react-redux'

import { selectIsInForeground } from '#core/app/slice.js'

const isUnchangedOrHidden = (previous, next) => !next.isInForeground || previous.value === next.value

/** Like useSelector for a primitive value, but keeps the last one while the app is in the background. */
export function useVisibleSelector (selectValue) {
  return useSelector(state => ({ value: selectValue(state), isInForeground: selectIsInForeground(state) }), isUnchangedOrHidden).value
}
