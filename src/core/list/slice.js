// What the user has typed, chosen and selected in the Library. None of it is stored.

import { createSlice } from '@reduxjs/toolkit'

import { deleteRequested } from '#core/deletion/slice.js'
import { lockEngaged } from '#core/lock/slice.js'
import { recordingStopped } from '#core/recorder/slice.js'
import { settingsChanged } from '#core/settings/slice.js'

const slice = createSlice({
  name: 'list',
  initialState: {
    searchText: '',
    sortOrder: 'newest',
    // null outside selection mode.
    selectedIds: null
  },
  reducers: {
    searchTextChanged (state, { payload: searchText }) {
      state.searchText = searchText
    },
    sortOrderChanged (state, { payload: sortOrder }) {
      state.sortOrder = sortOrder
    },
    /** Enters selection mode with exactly these recordings selected. */
    selectionChanged (state, { payload: recordingIds }) {
      state.selectedIds = recordingIds
    },
    selectionToggled (state, { payload: recordingId }) {
      const selectedIds = state.selectedIds ?? []
      state.selectedIds = selectedIds.includes(recordingId)
        ? selectedIds.filter(id => id !== recordingId)
        : [...selectedIds, recordingId]
    },
    selectionEnded (state) {
      state.selectedIds = null
    }
  },
  extraReducers: builder => builder
    .addCase(settingsChanged, (state, { payload: { defaultSort } }) => {
      state.sortOrder = defaultSort ?? state.sortOrder
    })
    // A search from before would hide the new recording.
    .addCase(recordingStopped, state => {
      state.searchText = ''
    })
    .addCase(deleteRequested, state => {
      state.selectedIds = null
    })
    .addCase(lockEngaged, state => {
      state.selectedIds = null
    }),
  selectors: {
    selectSearchText: state => state.searchText,
    selectSortOrder: state => state.sortOrder,
    selectSelectedIds: state => state.selectedIds,
    selectIsSelecting: state => state.selectedIds !== null,
    selectSelectedCount: state => state.selectedIds?.length ?? 0
  }
})

export const listReducer = slice.reducer
export const { searchTextChanged, sortOrderChanged, selectionChanged, selectionToggled, selectionEnded } = slice.actions
export const { selectSearchText, selectSortOrder, selectSelectedIds, selectIsSelecting, selectSelectedCount } = slice.selectors
