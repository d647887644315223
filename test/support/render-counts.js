import { screen } from '@testing-library/react-native'

// Enough progress ticks or level events to change the displayed second.
const DEFAULT_EVENT_COUNT = 25

// A component that renders gives its first child a new props object; one that React skips does not.
function captureOutputs () {
  const components = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'function')
  return new Map(components.map(component => [component, component.children[0]?.props]))
}

/** Runs sendEvent eventCount times, and returns a Map from the name of each mounted component to its render count. */
export async function countRenders (sendEvent, eventCount = DEFAULT_EVENT_COUNT) {
  let previousOutputs = captureOutputs()
  const renderCounts = new Map([...previousOutputs.keys()].map(({ type }) => [type.name, 0]))
  for (let eventIndex = 0; eventIndex < eventCount; eventIndex++) {
    await sendEvent()
    const outputs = captureOutputs()
    for (const [component, output] of outputs) {
      const { name } = component.type
      if (output !== previousOutputs.get(component)) renderCounts.set(name, (renderCounts.get(name) ?? 0) + 1)
    }
    previousOutputs = outputs
  }
  return renderCounts
}

export function listRenderedNames (renderCounts) {
  return [...renderCounts].filter(([, renderCount]) => renderCount > 0).map(([name]) => name)
}
