import { createContext, useContext } from 'react'

export const CurrentPageContext = createContext(true)

/** False while the page is covered by another one or is sliding away. */
export function useIsCurrentPage () {
  return useContext(CurrentPageContext)
}
