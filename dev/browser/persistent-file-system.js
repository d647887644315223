// The memory file system, mirrored to IndexedDB. One transaction is in flight at a time and holds every change since
// the previous one, so a reload finds the files as they were at one instant, as after a process kill.
import { createStore, entries, promisifyRequest } from 'idb-keyval'

import { createMemoryFileSystem } from '#dev/fakes/memory-file-system.js'

export async function createPersistentFileSystem () {
  const withObjectStore = createStore('hushtape-preview', 'files')
  const contentByPath = new Map(await entries(withObjectStore))
  const changedPaths = new Set()
  let latestTransaction = Promise.resolve()

  function persistChanges () {
    return withObjectStore('readwrite', objectStore => {
      for (const path of changedPaths) {
        if (contentByPath.has(path)) objectStore.put(contentByPath.get(path), path)
        else objectStore.delete(path)
      }
      changedPaths.clear()
      return promisifyRequest(objectStore.transaction)
    })
  }

  function onChange (path) {
    if (changedPaths.size === 0) latestTransaction = latestTransaction.then(persistChanges, persistChanges)
    changedPaths.add(path)
  }

  const fileSystem = createMemoryFileSystem({ contentByPath, onChange })
  return {
    ...fileSystem,
    async commitFile (temporaryPath, destinationPath) {
      await fileSystem.commitFile(temporaryPath, destinationPath)
      await latestTransaction
    }
  }
}
