import { createListenerSet } from '#platform/listener-set.js'

// iOS reports `inactive` for system prompts such as Face ID, during which the app stays visible.
const TRACKED_STATES = ['active', 'background']

export function createAppState ({ AppState }) {
  const { subscribe, emitEvent } = createListenerSet()
  let isInForeground = AppState.currentState !== 'background'

  AppState.addEventListener('change', state => {
    const isActive = state === 'active'
    if (!TRACKED_STATES.includes(state) || isActive === isInForeground) return
    isInForeground = isActive
    emitEvent({ isInForeground })
  })

  return { isInForeground: () => isInForeground, subscribe }
}
