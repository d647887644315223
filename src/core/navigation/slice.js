// The page stack is in the store, because Android can remount the React tree while the store lives on.
// The Library is always its first entry.

import { createSlice } from '@reduxjs/toolkit'

import { ROUTES } from './routes.js'

const slice = createSlice({
  name: 'navigation',
  initialState: { paths: [ROUTES.library] },
  reducers: {
    /** Pushes a page, or returns to it when it is already in the stack. */
    pageOpened (state, { payload: path }) {
      const index = state.paths.indexOf(path)
      if (index === -1) state.paths.push(path)
      else state.paths.length = index + 1
    },
    /** Closes a page and those above it. Naming the page makes a repeated Back harmless. */
    pageClosed (state, { payload: path }) {
      const index = state.paths.indexOf(path)
      if (index > 0) state.paths.length = index
    },
    /** Shows a page directly above the Library. */
    pagesReplaced (state, { payload: path }) {
      state.paths = [ROUTES.library, path]
    }
  },
  selectors: {
    selectPagePaths: state => state.paths,
    selectCurrentPath: state => state.paths.at(-1)
  }
})

export const navigationReducer = slice.reducer
export const { pageOpened, pageClosed, pagesReplaced } = slice.actions
export const { selectPagePaths, selectCurrentPath } = slice.selectors
