// One run of the app, from launch to kill, over files that outlive it.

import { createFakeServices } from '#dev/fakes/services.js'

const killFunctions = new Set()

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
})

afterEach(() => {
  for (const killProcess of killFunctions) killProcess()
})

/**
 * Returns fake services over fileSystem. After killProcess, no file operation of theirs takes effect or settles,
 * as after a real kill. interceptOperation({ name, path, killProcess }) runs before each operation and may throw.
 */
export function createAppProcess ({ fileSystem, serviceOptions, interceptOperation }) {
  const killListeners = []
  let isKilled = false

  const processFileSystem = { ...fileSystem }
  for (const [name, operation] of Object.entries(fileSystem)) {
    if (typeof operation !== 'function' || name === 'setAvailableBytes') continue
    processFileSystem[name] = async (...parameters) => {
      if (!isKilled) interceptOperation?.({ name, path: parameters[0], killProcess })
      return isKilled ? new Promise(() => {}) : operation(...parameters)
    }
  }
  const services = createFakeServices({ ...serviceOptions, fileSystem: processFileSystem })

  function killProcess () {
    isKilled = true
    killFunctions.delete(killProcess)
    services.recorder.kill()
    for (const listener of killListeners.splice(0)) listener()
  }

  killFunctions.add(killProcess)
  return { services, killProcess, isKilled: () => isKilled, onKill: listener => killListeners.push(listener) }
}
