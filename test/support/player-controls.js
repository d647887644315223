import { fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { createRecording, renderApp, runAndSettle } from './render-app.jsx'

export const WAVEFORM_WIDTH = 300

export const getSlider = name => screen.getByRole('adjustable', { name })
export const getTimer = () => screen.getByRole('timer')

export function layOutElement (element, width = WAVEFORM_WIDTH) {
  return runAndSettle(() => fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height: 100 } } }))
}

/** Opens the Player of a two-minute recording named "Interview". recording overrides its fields; the rest goes to renderApp. */
export async function renderPlayer ({ recording, ...appOptions } = {}) {
  const app = await renderApp({ recordings: [createRecording({ name: 'Interview', durationMs: 120_000, ...recording })], ...appOptions })
  await app.openRecording('Interview')
  return app
}

/** Gives both waveforms a size, without which they draw nothing and take no gesture. */
export async function layOutWaveforms () {
  for (const slider of screen.getAllByRole('adjustable')) await layOutElement(slider)
}

export function adjustSlider (name, actionName) {
  return runAndSettle(() => fireEvent(getSlider(name), 'accessibilityAction', { nativeEvent: { actionName } }))
}

export function tapWaveform (x) {
  return runAndSettle(() => fireGestureHandler(getByGestureTestId('full-waveform-tap'), [{ state: State.ACTIVE, x }]))
}

/** Moves a pan gesture to event and keeps the finger down. Resolves with a function that lifts it. */
export async function startDrag (testId, event) {
  const { handlerTag } = getByGestureTestId(testId)
  const emitState = (oldState, state) => DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state, velocityX: 0, ...event })
  await runAndSettle(() => {
    emitState(State.UNDETERMINED, State.BEGAN)
    emitState(State.BEGAN, State.ACTIVE)
    DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, state: State.ACTIVE, ...event })
  })
  return () => runAndSettle(() => emitState(State.ACTIVE, State.END))
}

export async function dragAndRelease (testId, event) {
  const releaseDrag = await startDrag(testId, event)
  await releaseDrag()
}

/** Returns the `d` of every SVG path below element. */
export function listPaths (element) {
  return element.findAll(node => node.type === 'RNSVGPath').map(node => node.props.d)
}
