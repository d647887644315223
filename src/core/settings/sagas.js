import { all, call, fork, getContext, put, select, takeLatest } from 'redux-saga/effects'

import { guardSaga } from '#core/errors/guard-saga.js'
import { takeEveryChange } from '#core/saga-effects.js'
import { measureUsedBytes } from '#storage/disk-space.js'

import { deviceMeasured, deviceRefreshRequested } from './device-slice.js'
import { selectSettings } from './slice.js'

const selectHideFromRecents = state => selectSettings(state).hideFromRecents

const refreshCapabilities = guardSaga('getCapabilities', function * readCapabilities () {
  const { recorder } = yield getContext('services')
  yield put(deviceMeasured({ capabilities: yield call(recorder.getCapabilities) }))
}, null)

export const refreshBiometryType = guardSaga('getBiometryType', function * readBiometryType () {
  const { biometrics } = yield getContext('services')
  yield put(deviceMeasured({ biometryType: yield call(biometrics.getBiometryType) }))
}, null)

const refreshStorageUsage = guardSaga('measureStorage', function * readStorageUsage () {
  const { fileSystem } = yield getContext('services')
  const usedBytes = yield call(measureUsedBytes, fileSystem)
  yield put(deviceMeasured({ usedBytes, availableBytes: yield call(fileSystem.getAvailableBytes) }))
}, null)

function * refreshDevice () {
  yield all([call(refreshCapabilities), call(refreshBiometryType), call(refreshStorageUsage)])
}

const applyHideFromRecents = guardSaga('setHideFromRecents', function * setHideFromRecents (isHidden) {
  const { recentsPreview } = yield getContext('services')
  yield call(recentsPreview.setHideFromRecents, isHidden)
})

export function * watchSettings () {
  yield takeLatest(deviceRefreshRequested.type, refreshDevice)
  yield takeEveryChange(selectHideFromRecents, applyHideFromRecents)
  yield fork(applyHideFromRecents, yield select(selectHideFromRecents))
  yield fork(refreshCapabilities)
}
