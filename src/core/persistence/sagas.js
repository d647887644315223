// Every change of the library or the settings is saved at once. Only the retry of a failed save uses a timer.

import { call, delay, fork, getContext, put, select } from 'redux-saga/effects'

import { errorOccurred } from '#core/errors/slice.js'
import { selectLibrary } from '#core/library/selectors.js'
import { noticeDismissed, noticeRaised } from '#core/notices/slice.js'
import { takeEveryChange, waitUntil } from '#core/saga-effects.js'
import { selectSettings } from '#core/settings/slice.js'
import { createDocumentSaver } from '#storage/json-document.js'
import { LIBRARY_FILE_NAME, serializeLibrary } from '#storage/library-schema.js'
import { serializeSettings, SETTINGS_FILE_NAME } from '#storage/settings-schema.js'

import { saveSettled, selectHasFailedSave } from './slice.js'

export const SAVE_RETRY_INTERVAL_MS = 5000

export function createDocumentSavers (fileSystem) {
  return {
    settings: createDocumentSaver({ fileSystem, fileName: SETTINGS_FILE_NAME, serializeContent: serializeSettings }),
    library: createDocumentSaver({ fileSystem, fileName: LIBRARY_FILE_NAME, serializeContent: serializeLibrary })
  }
}

/** A document whose two copies were intact need not be written again until it changes. */
export function * markDocumentsSaved ({ isSettingsIntact, isLibraryIntact }) {
  const documentSavers = yield getContext('documentSavers')
  if (isSettingsIntact) documentSavers.settings.markSaved(yield select(selectSettings))
  if (isLibraryIntact) documentSavers.library.markSaved(yield select(selectLibrary))
}

function * saveDocument (documentName, selectContent) {
  const documentSavers = yield getContext('documentSavers')
  try {
    yield call(documentSavers[documentName].saveContent, yield select(selectContent))
    yield put(saveSettled({ documentName, hasFailed: false }))
    return true
  } catch (error) {
    if (!(yield select(selectHasFailedSave))) yield put(errorOccurred(`save.${documentName}`, error))
    yield put(saveSettled({ documentName, hasFailed: true }))
    return false
  }
}

/** Returns whether the current settings are on disk. */
export function * saveSettings () {
  return yield call(saveDocument, 'settings', selectSettings)
}

/** Returns whether the current library is on disk. */
export function * saveLibrary () {
  return yield call(saveDocument, 'library', selectLibrary)
}

/** The settings go first: the launch reads a library without settings as lost settings. */
export function * saveDocuments () {
  yield call(saveSettings)
  yield call(saveLibrary)
}

function * retryFailedSaves () {
  while (true) {
    yield call(waitUntil, selectHasFailedSave)
    yield delay(SAVE_RETRY_INTERVAL_MS)
    yield call(saveDocuments)
  }
}

function * updateSaveNotice (hasFailedSave) {
  yield put(hasFailedSave ? noticeRaised({ kind: 'saveFailed' }) : noticeDismissed('saveFailed'))
}

export function * watchPersistence () {
  yield takeEveryChange(selectSettings, saveSettings)
  yield takeEveryChange(selectLibrary, saveLibrary)
  yield takeEveryChange(selectHasFailedSave, updateSaveNotice)
  yield fork(retryFailedSaves)
}
