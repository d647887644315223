// One run of the app, from launch to kill, over files that outlive it.

import { createFakeServices } from '#dev/fakes/services.js'

const runningProcesses = new Set()

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
})

afterEach(() => {
  for (const appProcess of runningProcesses) appProcess.killProcess()
})

/**
 * Returns fake services over fileSystem. After killProcess, no file operation of theirs takes effect or settles,
 * as after a real kill. interceptOperation(name, parameters) runs before each operation and may throw or kill.
 */
export function createAppProcess ({ fileSystem, serviceOptions, interceptOperation }) {
  const killListeners = []
  let isKilled = false

  const processFileSystem = { ...fileSystem }
  for (const [name, operation] of Object.entries(fileSystem)) {
    if (typeof operation !== 'function' || name === 'setAvailableBytes') continue
    processFileSystem[name] = async (...parameters) => {
      if (!isKilled) interceptOperation?.(name, parameters)
      return isKilled ? new Promise(() => {}) : operation(...parameters)
    }
  }
  const services = createFakeServices({ ...serviceOptions, fileSystem: processFileSystem })

  const appProcess = {
    services,
    isKilled: () => isKilled,
    onKill: listener => killListeners.push(listener),
    killProcess () {
      isKilled = true
      runningProcesses.delete(appProcess)
      services.recorder.kill()
      for (const listener of killListeners.splice(0)) listener()
    }
  }
  runningProcesses.add(appProcess)
  return appProcess
}
