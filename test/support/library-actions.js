import { fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils'

import { FADE_DURATION_MS } from '#views/styles/motion.js'

import { advanceTime, createRecording, runAndSettle } from './render-app.jsx'

const SHORT_DURATION_MS = 1000
const CREATION_INTERVAL_MS = 60_000

/** Returns short recordings, newest first. Each entry is a name or the overrides for createRecording. */
export function createRecordings (...entries) {
  return entries.map((entry, index) => createRecording({
    durationMs: SHORT_DURATION_MS,
    createdAt: new Date(Date.now() - index * CREATION_INTERVAL_MS).toISOString(),
    ...(typeof entry === 'string' ? { name: entry } : entry)
  }))
}

/** Returns the names of the rendered rows, in order. The names must have no comma. */
export function listRowNames () {
  return screen.queryAllByRole('button', { name: /, (Today|Yesterday)/ })
    .map(row => (row.props['aria-label'] ?? row.props.accessibilityLabel).split(',')[0])
}

function findAncestor (element, isMatch) {
  return isMatch(element) ? element : findAncestor(element.parent, isMatch)
}

/** Drags a row horizontally and waits for it to come to rest. The default is a full swipe to the left. */
export async function swipeRow (app, name, { translationX = -200, velocityX = 0, finalState = State.END } = {}) {
  const { gesture } = findAncestor(app.getRow(name), element => element.props.gesture).props
  await runAndSettle(() => fireGestureHandler(gesture, [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, translationX },
    { state: finalState, translationX, velocityX }
  ]))
  await advanceTime(FADE_DURATION_MS)
}

export async function chooseMenuAction (app, name, actionLabel) {
  await runAndSettle(() => fireEvent(app.getRow(name), 'longPress'))
  await app.pressButton(actionLabel)
}

export async function renameRecording (app, currentName, newName) {
  await chooseMenuAction(app, currentName, 'Rename')
  await runAndSettle(() => fireEvent.changeText(screen.getByDisplayValue(currentName), newName))
  await app.pressButton('Save')
}

export function pressControl (role, name) {
  return runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })))
}

export function typeSearchText (text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), text))
}

/** Starts the playback of a recording and returns to the Library. */
export async function playFromLibrary (app, name) {
  await app.openRecording(name)
  await app.pressButton('Play')
  await app.pressButton('Back')
}
