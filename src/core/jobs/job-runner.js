// Joins, trims and share copies run one at a time. Cancelling a saga does not stop a promise, so a job is
// cancelled through its onProgress, which throws at the next step.

import { createSerialQueue } from '#storage/serial-queue.js'

export const PROGRESS_DELAY_MS = 500

export class JobCancelledError extends Error {
  constructor (kind) {
    super(`Job of kind ${kind} was cancelled`)
    this.name = 'JobCancelledError'
  }
}

export function createJobRunner ({ onProgressChange }) {
  const enqueueTask = createSerialQueue()
  const unsettledJobs = new Set()
  let runningJob = null

  function throwIfCancelled (job) {
    if (job.isCancelled) throw new JobCancelledError(job.kind)
  }

  async function executeJob (job) {
    const startedAtMs = Date.now()
    let reportedPercent = null

    function reportProgress (fraction) {
      throwIfCancelled(job)
      const percent = Math.floor(fraction * 100)
      if (percent === reportedPercent || Date.now() - startedAtMs < PROGRESS_DELAY_MS) return
      reportedPercent = percent
      onProgressChange({ kind: job.kind, recordingId: job.recordingIds[0], fraction: percent / 100 })
    }

    runningJob = job
    try {
      throwIfCancelled(job)
      return await job.runTask(reportProgress)
    } finally {
      runningJob = null
      unsettledJobs.delete(job)
      if (reportedPercent !== null) onProgressChange(null)
    }
  }

  return {
    /** Queues runTask(onProgress) and settles as it does. recordingIds are the recordings whose files it uses. */
    runJob ({ kind, recordingIds, runTask }) {
      const job = { kind, recordingIds, runTask, isCancelled: false }
      unsettledJobs.add(job)
      job.result = enqueueTask(() => executeJob(job))
      return job.result
    },

    /** Resolves once no job that matches isMatch(job) uses any file. */
    async cancelJobs (isMatch) {
      for (const job of unsettledJobs) job.isCancelled ||= isMatch(job)
      if (runningJob?.isCancelled) await Promise.allSettled([runningJob.result])
    }
  }
}
