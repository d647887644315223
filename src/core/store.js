import { configureStore, Tuple } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'

import { createSegmentCache } from '#storage/segment-cache.js'

import { adsReducer } from './ads/slice.js'
import { appReducer } from './app/slice.js'
import { deletionReducer } from './deletion/slice.js'
import { errorsReducer } from './errors/slice.js'
import { createJobRunner } from './jobs/job-runner.js'
import { jobProgressChanged, jobsReducer } from './jobs/slice.js'
import { libraryReducer } from './library/slice.js'
import { listReducer } from './list/slice.js'
import { pinSetupReducer } from './lock/pin-setup-slice.js'
import { lockReducer } from './lock/slice.js'
import { navigationReducer } from './navigation/slice.js'
import { noticesReducer } from './notices/slice.js'
import { createDocumentSavers } from './persistence/sagas.js'
import { persistenceReducer } from './persistence/slice.js'
import { positionReducer } from './player/position-slice.js'
import { playerReducer } from './player/slice.js'
import { meterReducer } from './recorder/meter-slice.js'
import { recorderReducer } from './recorder/slice.js'
import { recoveryReducer } from './recovery/slice.js'
import { runRootSaga } from './root-saga.js'
import { deviceReducer } from './settings/device-slice.js'
import { settingsReducer } from './settings/slice.js'
import { shareReducer } from './share/slice.js'
import { trimReducer } from './trim/slice.js'

const REDUCERS = {
  ads: adsReducer,
  app: appReducer,
  deletion: deletionReducer,
  device: deviceReducer,
  errors: errorsReducer,
  jobs: jobsReducer,
  library: libraryReducer,
  list: listReducer,
  lock: lockReducer,
  meter: meterReducer,
  navigation: navigationReducer,
  notices: noticesReducer,
  persistence: persistenceReducer,
  pinSetup: pinSetupReducer,
  player: playerReducer,
  position: positionReducer,
  recorder: recorderReducer,
  recovery: recoveryReducer,
  settings: settingsReducer,
  share: shareReducer,
  trim: trimReducer
}

/** Creates the store and starts the sagas. Call it once per JavaScript runtime, outside React. */
export function createStore (services) {
  const { fileSystem } = services
  const sagaMiddleware = createSagaMiddleware({
    context: {
      services,
      documentSavers: createDocumentSavers(fileSystem),
      segmentCache: createSegmentCache({ fileSystem }),
      jobRunner: createJobRunner({ onProgressChange: progress => store.dispatch(jobProgressChanged(progress)) })
    }
  })
  // The developer tools stay off, because actions carry PINs and names.
  const store = configureStore({ reducer: REDUCERS, middleware: () => new Tuple(sagaMiddleware), devTools: false })
  const rootTask = sagaMiddleware.run(runRootSaga)
  return { store, stopSagas: () => rootTask.cancel() }
}
