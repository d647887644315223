import { createListenerSet } from '#platform/listener-set.js'

const ACTIONS_BY_STATE = {
  starting: [],
  recording: ['pause', 'bookmark', 'stop'],
  paused: ['resume', 'bookmark', 'stop'],
  saving: []
}

export function createFakeNotificationService () {
  const { subscribe, emitEvent } = createListenerSet()
  const history = []
  const messages = []
  const getCurrentNotification = () => history.at(-1) ?? null

  return {
    subscribe,
    async showRecordingNotification (notification) {
      history.push({ ...notification, actions: ACTIONS_BY_STATE[notification.state] })
    },
    async hideRecordingNotification () {
      if (getCurrentNotification()) history.push(null)
    },
    async showMessageNotification (message) {
      messages.push(message)
    },

    getCurrentNotification,
    /** Returns each version of the recording notification in order; null marks its removal. */
    getHistory: () => [...history],
    getMessages: () => [...messages],
    /** `type` is an action, or `open` for the body. A press can arrive after its action was removed, as on a phone. */
    pressAction: type => emitEvent({ type })
  }
}
