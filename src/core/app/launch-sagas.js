import { call, getContext, put, take } from 'redux-saga/effects'

import { guardSaga } from '#core/errors/guard-saga.js'
import { errorOccurred } from '#core/errors/slice.js'
import { libraryLoaded, recordingsRemoved } from '#core/library/slice.js'
import { lockEngaged } from '#core/lock/slice.js'
import { noticeRaised } from '#core/notices/slice.js'
import { settingsChanged } from '#core/settings/slice.js'
import { markDocumentsSaved } from '#core/persistence/sagas.js'
import { loadStoredData, removeTemporaryFiles } from '#storage/stored-data.js'

import { launchFailed, launchRetried } from './slice.js'

function * loadUntilReadable (fileSystem) {
  while (true) {
    try {
      return yield call(loadStoredData, fileSystem)
    } catch (error) {
      yield put(errorOccurred('loadStoredData', error))
      yield put(launchFailed(error.code === 'newerSchemaVersion' ? 'newerVersion' : 'unreadable'))
      yield take(launchRetried.type)
    }
  }
}

/** Fills the store from the disk and returns what was found there. Blocks while the storage is unreadable. */
export function * loadApp () {
  const { fileSystem } = yield getContext('services')
  const storedData = yield call(loadUntilReadable, fileSystem)
  yield call(guardSaga('removeTemporaryFiles', removeTemporaryFiles, null), fileSystem)

  yield put(settingsChanged(storedData.settings))
  yield put(libraryLoaded(storedData.library))
  yield call(markDocumentsSaved, storedData)
  if (storedData.trashedIds.length > 0) yield put(recordingsRemoved(storedData.trashedIds))
  if (storedData.settings.lockEnabled) yield put(lockEngaged())
  if (storedData.isSettingsLost) yield put(noticeRaised({ kind: 'settingsReset' }))
  return storedData
}
