// Notifications appear on the lock screen of the phone, so they never contain the name of a recording.

import { formatDuration } from '#core/format-duration.js'
import { createLastResultSelector, selectRecording } from '#core/library/selectors.js'

import { selectRecorder } from './slice.js'

export const STOP_NOTIFICATIONS = {
  noSpace: { title: 'Recording stopped and saved', body: 'Your phone is almost out of storage.' },
  maxDurationReached: { title: 'Recording stopped and saved', body: 'It reached the limit of 12 hours.' },
  failed: { title: 'Recording stopped', body: 'Something went wrong. What was recorded until then is saved.' }
}

const PAUSE_TEXTS = {
  userRequested: { title: 'Paused', hint: 'Tap Resume to continue' },
  interrupted: { title: 'Paused for a call or another app', hint: 'Tap Resume when you’re ready' },
  inputLost: { title: 'Paused: microphone lost', hint: 'Check the microphone, then tap Resume' }
}

const RESUME_FAILURE_HINTS = {
  callActive: 'Can’t resume during a call',
  noSpace: 'Not enough space to continue',
  failed: 'Couldn’t resume. Open Hushtape to try again'
}

function getNotificationState (state) {
  const { phase, isMicrophoneGranted, savingRecordingId } = selectRecorder(state)
  // The service starts before the recorder does, since the user may turn the screen off right after Record.
  if (phase === 'starting' && isMicrophoneGranted) return phase
  if (phase === 'recording' || phase === 'paused') return phase
  return phase === 'finalizing' || savingRecordingId ? 'saving' : null
}

/** Everything that the ongoing notification shows except the time, or null when there is none to show. */
export const selectNotificationFields = createLastResultSelector(
  [
    getNotificationState,
    state => selectRecorder(state).pauseReason,
    state => selectRecorder(state).resumeFailure,
    state => selectRecorder(state).isInputSilent,
    state => selectRecording(state, selectRecorder(state).recordingId)?.bookmarks.length ?? 0
  ],
  (state, pauseReason, resumeFailure, isInputSilent, bookmarkCount) => (
    state && { state, pauseReason, resumeFailure, isInputSilent, bookmarkCount }
  )
)

function getRecordingBody ({ isInputSilent, bookmarkCount }) {
  if (isInputSilent) return 'No sound from the microphone'
  if (bookmarkCount === 0) return 'Saving to this phone'
  return `Saving to this phone · ${bookmarkCount} ${bookmarkCount === 1 ? 'bookmark' : 'bookmarks'}`
}

export function createNotification (fields, elapsedMs) {
  const { state, pauseReason, resumeFailure } = fields
  if (state === 'starting') return { state, elapsedMs, title: 'Starting to record', body: 'Opening the microphone' }
  if (state === 'saving') return { state, elapsedMs, title: 'Saving your recording', body: 'This takes a moment' }
  if (state === 'recording') return { state, elapsedMs, title: 'Recording', body: getRecordingBody(fields) }
  const { title, hint } = PAUSE_TEXTS[pauseReason]
  return { state, elapsedMs, title, body: `${formatDuration(elapsedMs)} · ${RESUME_FAILURE_HINTS[resumeFailure] ?? hint}` }
}
