/** Returns enqueueTask(task), which runs async tasks one at a time, in order, and settles as its task does. */
export function createSerialQueue () {
  let lastResult = Promise.resolve()

  return function enqueueTask (task) {
    const runTask = () => task()
    lastResult = lastResult.then(runTask, runTask)
    return lastResult
  }
}
