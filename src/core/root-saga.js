import { call, fork, put } from 'redux-saga/effects'

import { watchAds } from './ads/sagas.js'
import { watchDeviceEvents } from './app/device-events.js'
import { loadApp } from './app/launch-sagas.js'
import { launchCompleted } from './app/slice.js'
import { watchBookmarks } from './bookmarks/sagas.js'
import { watchDeletion } from './deletion/sagas.js'
import { guardSaga } from './errors/guard-saga.js'
import { watchJoins } from './join/sagas.js'
import { watchLock } from './lock/sagas.js'
import { saveDocuments, watchPersistence } from './persistence/sagas.js'
import { watchPlayer } from './player/sagas.js'
import { watchRecorder } from './recorder/sagas.js'
import { reconcileLibrary, watchRecovery } from './recovery/sagas.js'
import { watchSettings } from './settings/sagas.js'
import { watchShare } from './share/sagas.js'
import { watchTrim } from './trim/sagas.js'

const WATCHERS = {
  watchPersistence,
  watchSettings,
  watchLock,
  watchJoins,
  watchRecorder,
  watchPlayer,
  watchBookmarks,
  watchDeletion,
  watchRecovery,
  watchShare,
  watchTrim,
  watchAds
}

/** No watcher runs before the stored data is loaded, so nothing can save over data that could not be read. */
export function * runRootSaga () {
  yield fork(guardSaga('watchDeviceEvents', watchDeviceEvents))
  const storedData = yield call(loadApp)
  for (const [operation, watcher] of Object.entries(WATCHERS)) yield fork(guardSaga(operation, watcher))
  yield put(launchCompleted())
  yield call(saveDocuments)
  yield call(guardSaga('reconcileLibrary', reconcileLibrary), storedData)
}
