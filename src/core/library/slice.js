// The rows that library.json stores. Reducers search the original state, since searching a draft creates a
// proxy per row, and leave the state identical when nothing changes, since each change is saved.

import { createSlice, original } from '@reduxjs/toolkit'

import { findNameError } from '#storage/recording-name.js'

function findRecordingDraft (state, recordingId) {
  return state.recordings[original(state).recordings.findIndex(({ id }) => id === recordingId)]
}

function findBookmarkDraft (state, { recordingId, bookmarkId }) {
  return findRecordingDraft(state, recordingId)?.bookmarks.find(({ id }) => id === bookmarkId)
}

function replaceSegments (state, recordingId, segments) {
  const otherSegments = original(state).segments.filter(segment => segment.recordingId !== recordingId)
  state.segments = [...otherSegments, ...segments]
}

const slice = createSlice({
  name: 'library',
  initialState: { recordings: [], segments: [] },
  reducers: {
    libraryLoaded (state, { payload: library }) {
      // Immer skips a frozen row. Its own deep freeze of every field takes longer than parsing the file.
      library.recordings.forEach(Object.freeze)
      return library
    },
    recordingsAdded (state, { payload: recordings }) {
      state.recordings = [...original(state).recordings, ...recordings]
    },
    /** Applies changes to the row, if it still exists. segments, when given, replace its segment rows. */
    recordingUpdated (state, { payload: { recordingId, changes, segments } }) {
      const recording = findRecordingDraft(state, recordingId)
      if (!recording) return
      Object.assign(recording, changes)
      if (segments) replaceSegments(state, recordingId, segments)
    },
    recordingRenamed (state, { payload: { recordingId, name } }) {
      const recording = findRecordingDraft(state, recordingId)
      if (recording && !findNameError(name)) recording.name = name.trim()
    },
    deletionTimeChanged (state, { payload: { recordingIds, deletedAt } }) {
      const changedIds = new Set(recordingIds)
      state.recordings = original(state).recordings.map(row => changedIds.has(row.id) ? { ...row, deletedAt } : row)
    },
    recordingsRemoved (state, { payload: recordingIds }) {
      const removedIds = new Set(recordingIds)
      const { recordings, segments } = original(state)
      state.recordings = recordings.filter(({ id }) => !removedIds.has(id))
      state.segments = segments.filter(({ recordingId }) => !removedIds.has(recordingId))
    },
    segmentAdded (state, { payload: segment }) {
      const { recordings, segments } = original(state)
      const isNew = !segments.some(({ id }) => id === segment.id)
      if (isNew && recordings.some(({ id }) => id === segment.recordingId)) state.segments = [...segments, segment]
    },
    bookmarkAdded (state, { payload: { recordingId, bookmark } }) {
      const bookmarks = findRecordingDraft(state, recordingId)?.bookmarks
      bookmarks?.push(bookmark)
      bookmarks?.sort((first, second) => first.positionMs - second.positionMs)
    },
    bookmarkRenamed (state, { payload }) {
      const bookmark = findBookmarkDraft(state, payload)
      if (bookmark) bookmark.label = payload.label.trim()
    },
    bookmarkDeleted (state, { payload: { recordingId, bookmarkId } }) {
      const recording = findRecordingDraft(state, recordingId)
      if (recording) recording.bookmarks = recording.bookmarks.filter(({ id }) => id !== bookmarkId)
    }
  }
})

export const libraryReducer = slice.reducer
export const {
  libraryLoaded, recordingsAdded, recordingUpdated, recordingRenamed, deletionTimeChanged, recordingsRemoved,
  segmentAdded, bookmarkAdded, bookmarkRenamed, bookmarkDeleted
} = slice.actions
