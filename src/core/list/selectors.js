// Three stages, each memoized: entries, sorted entries, matching ids. A keystroke runs only the last one.

import { createLastResultSelector, selectRecordings } from '#core/library/selectors.js'
import { selectActiveRecordingId } from '#core/recorder/slice.js'

import { createIncrementalSorter } from './incremental-sorter.js'
import { createSearchKey } from './search-key.js'
import { selectSearchText, selectSelectedIds, selectSortOrder } from './slice.js'

const compareNames = new Intl.Collator(undefined, { numeric: true, sensitivity: 'accent' }).compare

const compareByNewest = (first, second) => second.createdAtMs - first.createdAtMs

// Sorting is stable and starts from newest first, so that order breaks every tie.
const SORT_FUNCTIONS = {
  newest: entries => entries,
  // The collator is slow, so a rename or a deletion must not compare all names again.
  name: createIncrementalSorter((first, second) => compareNames(first.name, second.name) || compareByNewest(first, second)),
  longest: entries => [...entries].sort((first, second) => second.durationMs - first.durationMs)
}

const entriesByRecording = new WeakMap()

/** Returns the same entry for as long as the row is unchanged. */
function getEntry (recording) {
  let entry = entriesByRecording.get(recording)
  if (!entry) {
    const { id, name, durationMs, createdAt } = recording
    entry = { id, name, durationMs, createdAtMs: Date.parse(createdAt), searchKey: createSearchKey(name) }
    entriesByRecording.set(recording, entry)
  }
  return entry
}

function haveSameListFields (firstRecordings, secondRecordings) {
  return firstRecordings.length === secondRecordings.length && firstRecordings.every((first, index) => {
    const second = secondRecordings[index]
    return first === second || (first.id === second.id && first.name === second.name && first.durationMs === second.durationMs)
  })
}

const selectListedRecordings = createLastResultSelector(
  [selectRecordings, selectActiveRecordingId],
  (recordings, activeRecordingId) => recordings.filter(row => row.deletedAt === null && row.id !== activeRecordingId),
  // A saved position or a bookmark changes a row but not the list, and must not sort it again.
  { resultEqualityCheck: haveSameListFields }
)

const selectEntriesByNewest = createLastResultSelector(
  [selectListedRecordings],
  recordings => recordings.map(getEntry).sort(compareByNewest)
)

const selectSortedEntries = createLastResultSelector(
  [selectEntriesByNewest, selectSortOrder],
  (entries, sortOrder) => SORT_FUNCTIONS[sortOrder](entries)
)

const selectMatchingEntries = createLastResultSelector([selectSortedEntries, selectSearchText], (entries, searchText) => {
  const searchKey = createSearchKey(searchText.trim())
  return searchKey === '' ? entries : entries.filter(entry => entry.searchKey.includes(searchKey))
})

/** The ids of the rows that the Library shows, in order. */
export const selectMatchingIds = createLastResultSelector([selectMatchingEntries], entries => entries.map(({ id }) => id))

export const selectMatchingDurationMs = createLastResultSelector(
  [selectMatchingEntries],
  entries => entries.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0)
)

/** The ids of all recordings, whatever the search. */
export const selectListedIds = createLastResultSelector([selectEntriesByNewest], entries => entries.map(({ id }) => id))

export const selectListedCount = state => selectListedRecordings(state).length

const selectSelectedIdSet = createLastResultSelector([selectSelectedIds], selectedIds => new Set(selectedIds))

export const selectIsSelected = (state, recordingId) => selectSelectedIdSet(state).has(recordingId)

export const selectAreAllMatchesSelected = createLastResultSelector(
  [selectMatchingIds, selectSelectedIdSet],
  (matchingIds, selectedIds) => matchingIds.length > 0 && matchingIds.every(id => selectedIds.has(id))
)
