import { createAppState } from '#platform/app-state.js'

function createTestAppState (currentState) {
  const AppState = { currentState, addEventListener: (_, handler) => { AppState.changeState = handler } }
  return { appState: createAppState({ AppState }), changeState: state => AppState.changeState(state) }
}

test.each([['active', true], ['inactive', true], ['background', false]])('a launch in the %s state gives isInForeground %s', (state, expected) => {
  expect(createTestAppState(state).appState.isInForeground()).toBe(expected)
})

test('the state is tracked without a subscriber', () => {
  const { appState, changeState } = createTestAppState('background')

  changeState('active')

  expect(appState.isInForeground()).toBe(true)
})

test.each([
  [['inactive', 'active'], []],
  [['inactive', 'background', 'inactive'], [false]],
  [['background', 'background', 'inactive', 'active'], [false, true]]
])('the states %j are reported as %j', (states, expectedValues) => {
  const { appState, changeState } = createTestAppState('active')
  const reportedValues = []
  appState.subscribe(({ isInForeground }) => reportedValues.push(isInForeground))

  states.forEach(changeState)

  expect(reportedValues).toEqual(expectedValues)
})
