import { call, delay, fork, getContext, put, race, select, take } from 'redux-saga/effects'
import { v4 as createUuid } from 'uuid'

import { appBackgrounded, appForegrounded, selectIsInForeground } from '#core/app/slice.js'
import { guardSaga } from '#core/errors/guard-saga.js'
import { errorOccurred } from '#core/errors/slice.js'
import { recordingsAdded } from '#core/library/slice.js'
import { ROUTES } from '#core/navigation/routes.js'
import { pagesReplaced } from '#core/navigation/slice.js'
import { playbackStopped, selectIsAudioPlayerMounted } from '#core/player/slice.js'
import { waitUntil } from '#core/saga-effects.js'
import { selectQualityName, selectRecordingOptions } from '#core/settings/recording-options.js'
import { requireSpace } from '#storage/disk-space.js'
import { createRecordingRow } from '#storage/library-schema.js'
import { createRecordingDirectory, removeDirectoryWithoutAudio } from '#storage/recording-files.js'

import { microphoneGranted, recordingStarted, recordingStartFailed, recordingStarting, selectRecorderPhase } from './slice.js'

export const START_TIMEOUT_MS = 8000

/** Returns why the recorder refused to start or resume, as far as the user can act on it. */
export function getRecorderFailure ({ code }) {
  return code === 'noSpace' || code === 'callActive' ? code : 'failed'
}

/** Returns whether the microphone is allowed. Recording works without the notification permission. */
function * requestPermissions () {
  const { permissions } = yield getContext('services')
  if (!(yield call(permissions.requestMicrophone))) return false
  yield call(guardSaga('requestNotifications', permissions.requestNotifications, null))
  return true
}

function * startRecorder (recordingId) {
  const { fileSystem, recorder } = yield getContext('services')
  yield call(requireSpace, fileSystem, 0)
  const outputDirectory = yield call(createRecordingDirectory, fileSystem, recordingId)
  // On iOS a mounted player takes the audio session away from the recorder.
  yield call(waitUntil, state => !selectIsAudioPlayerMounted(state))
  return yield call(recorder.startRecording, { outputDirectory, ...(yield select(selectRecordingOptions)) })
}

function * failAfterTimeout () {
  yield delay(START_TIMEOUT_MS)
  throw Object.assign(new Error(`startRecording exceeded START_TIMEOUT_MS (${START_TIMEOUT_MS})`), { code: 'timeout' })
}

/** A permission request never settles when Android destroys the activity behind its dialog. */
function * failAfterUnansweredReturn () {
  while (true) {
    yield take(appForegrounded.type)
    yield race([call(failAfterTimeout), take(appBackgrounded.type)])
  }
}

function * releaseRecorder (recordingId) {
  const { fileSystem, recorder } = yield getContext('services')
  yield call(recorder.stopRecording)
  yield call(removeDirectoryWithoutAudio, fileSystem, recordingId)
}

function * showStartFailure (startFailure) {
  yield put(recordingStartFailed(startFailure))
  yield put(pagesReplaced(ROUTES.recording))
}

export function * startRecording () {
  yield put(pagesReplaced(ROUTES.recording))
  if ((yield select(selectRecorderPhase)) !== 'idle') return
  yield put(recordingStarting())
  // This precedes the permission requests, whose round trips give the native player view time to go.
  yield put(playbackStopped())

  const recordingId = createUuid()
  try {
    const [isMicrophoneGranted] = yield race([call(requestPermissions), call(failAfterUnansweredReturn)])
    if (!isMicrophoneGranted) return yield call(showStartFailure, 'microphoneDenied')
    // Neither system lets an app open the microphone from the background.
    yield call(waitUntil, selectIsInForeground)
    yield put(microphoneGranted())
    const [format] = yield race([call(startRecorder, recordingId), call(failAfterTimeout)])
    const { sampleRateHz, channels, bitrateKbps, micSource } = format
    const qualityName = yield select(selectQualityName)
    const createdAt = new Date().toISOString()
    const row = createRecordingRow({ id: recordingId, createdAt, status: 'recording', sampleRateHz, channels, bitrateKbps, micSource })
    // The recorder is active before the row exists, so that the Library never lists the row.
    yield put(recordingStarted({ recordingId, format: { qualityName, sampleRateHz, channels, bitrateKbps } }))
    yield put(recordingsAdded([row]))
  } catch (error) {
    yield put(errorOccurred('startRecording', error))
    // A recorder that hangs must not delay the message, so the release is not awaited.
    yield fork(guardSaga('releaseRecorder', releaseRecorder, null), recordingId)
    yield call(showStartFailure, getRecorderFailure(error))
  }
}
