// Every event of the device becomes an action here, through one channel.

import { buffers, eventChannel } from 'redux-saga'
import { getContext, put, takeEvery } from 'redux-saga/effects'

import { guardSaga } from '#core/errors/guard-saga.js'
import { pauseRequested } from '#core/player/slice.js'
import { levelsMeasured } from '#core/recorder/meter-slice.js'
import {
  inputChanged, recorderStateChanged, recordingBookmarkRequested, recordingPageRequested, recordingPauseRequested,
  recordingResumeRequested, recordingStopRequested, segmentClosed
} from '#core/recorder/slice.js'

import { appBackgrounded, appForegrounded } from './slice.js'

const RECORDER_ACTION_CREATORS = { segmentClosed, levelsMeasured, inputChanged, stateChanged: recorderStateChanged }

const NOTIFICATION_ACTIONS = {
  pause: recordingPauseRequested(),
  resume: recordingResumeRequested(),
  bookmark: recordingBookmarkRequested(),
  stop: recordingStopRequested({ shouldAskForName: false }),
  open: recordingPageRequested()
}

function createAppStateAction ({ isInForeground }) {
  return isInForeground ? appForegrounded() : appBackgrounded()
}

function createDeviceChannel ({ appState, audioSession, notificationService, recorder }) {
  return eventChannel(emit => {
    const unsubscribeFunctions = [
      appState.subscribe(event => emit(createAppStateAction(event))),
      audioSession.subscribe(() => emit(pauseRequested())),
      notificationService.subscribe(({ type }) => emit(NOTIFICATION_ACTIONS[type])),
      recorder.subscribe(({ type, ...payload }) => emit(RECORDER_ACTION_CREATORS[type](payload)))
    ]
    emit(createAppStateAction({ isInForeground: appState.isInForeground() }))
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
  }, buffers.expanding())
}

function * forwardAction (action) {
  yield put(action)
}

export function * watchDeviceEvents () {
  const deviceChannel = createDeviceChannel(yield getContext('services'))
  yield takeEvery(deviceChannel, guardSaga('handleDeviceEvent', forwardAction))
}
