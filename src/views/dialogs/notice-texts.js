import { formatCount, formatSize } from '#views/formatting/quantities.js'

const BYTES_PER_MEGABYTE = 1_000_000

// Rounded up, so that freeing the stated amount is enough.
function formatMissingSpace (missingBytes) {
  const stepBytes = missingBytes > 1000 * BYTES_PER_MEGABYTE ? 100 * BYTES_PER_MEGABYTE : BYTES_PER_MEGABYTE
  return formatSize(Math.ceil(missingBytes / stepBytes) * stepBytes)
}

const TEXT_FACTORIES = {
  stoppedForSpace: () => ({
    title: 'Storage is almost full',
    message: 'The recording was stopped and saved. Free some space before you record again.'
  }),
  stoppedAtMaxDuration: () => ({
    title: '12 hours reached',
    message: 'The recording was stopped and saved. Tap Record to start a new one.'
  }),
  stoppedByFailure: () => ({
    title: 'Recording stopped',
    message: 'Something went wrong while recording. Everything up to that moment is saved.'
  }),
  nothingRecorded: () => ({
    title: 'Nothing recorded',
    message: 'The recording ended before any sound was captured, so there is nothing to save.'
  }),
  saveFailed: () => ({
    title: 'Changes not saved yet',
    message: 'Your audio is safe, but your latest changes couldn’t be saved. Hushtape keeps trying. If your phone is full, free some space.'
  }),
  libraryRebuilt: ({ recordingCount }) => ({
    title: 'Library rebuilt',
    message: recordingCount === 0
      ? 'Your list of recordings was damaged, and no audio was found on this phone to rebuild it from.'
      : `Hushtape restored ${formatCount(recordingCount, 'recording')} from the audio on this phone. Names and bookmarks couldn’t be restored.`
  }),
  settingsReset: () => ({
    title: 'Settings were reset',
    message: 'Your settings were damaged and are back to their defaults. If you used the app lock, turn it on again in Settings. Your recordings are not affected.'
  }),
  deleteFailed: () => ({
    title: 'Not deleted yet',
    message: 'The audio couldn’t be removed just now. Hushtape will finish deleting it the next time it opens.'
  }),
  shareNeedsSpace: ({ missingBytes, recordingCount }) => ({
    title: 'Not enough space',
    message: recordingCount > 1
      ? `Sharing makes a temporary copy of each recording. Free ${formatMissingSpace(missingBytes)}, or select fewer recordings.`
      : `Sharing makes a temporary copy. Free ${formatMissingSpace(missingBytes)} and try again.`
  }),
  shareSkippedRecordings: ({ recordingCount }) => ({
    title: 'Audio missing',
    message: `${formatCount(recordingCount, 'recording')} couldn’t be shared because the audio is missing or can’t be read.`
  }),
  shareFailed: () => ({ title: 'Couldn’t share', message: 'Nothing was sent, and nothing was changed. Try again.' }),
  trimNeedsSpace: ({ missingBytes }) => ({
    title: 'Not enough space',
    message: `A trim is saved as a new recording. Free ${formatMissingSpace(missingBytes)} and try again.`
  }),
  trimFailed: () => ({ title: 'Couldn’t trim', message: 'The original is unchanged. Try again.' }),
  unexpectedError: () => ({
    title: 'Something went wrong',
    message: 'Your recordings are safe. Try again. If it keeps happening, you can share an error report from Settings.'
  })
}

/** Returns `{ title, message }`. */
export function getNoticeText (notice) {
  return TEXT_FACTORIES[notice.kind](notice)
}
