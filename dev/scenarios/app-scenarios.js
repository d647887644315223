import { noticeRaised } from '#core/notices/slice.js'
import { createRecording } from '#dev/fakes/seed-library.js'
import { SAMPLE_RECORDINGS } from '#dev/scenarios/sample-recordings.js'

function overwriteLibrary (content) {
  return async ({ services: { fileSystem } }) => {
    for (const fileName of ['library.json', 'library.json.backup']) {
      await fileSystem.writeFile(`${fileSystem.dataDirectory}/${fileName}`, btoa(content), 'base64')
    }
  }
}

export const scenarios = {
  'app-recovery-dialog': {
    recordings: [
      ...SAMPLE_RECORDINGS,
      createRecording({ name: 'Recording 2027-01-10 09-41', status: 'recording', filePath: null, durationMs: 187_000 })
    ],
    afterLaunch: ({ waitForText }) => waitForText('was recovered')
  },
  'app-library-rebuilt': {
    recordings: SAMPLE_RECORDINGS,
    beforeLaunch: overwriteLibrary('{'),
    afterLaunch: ({ waitForText }) => waitForText('Library rebuilt')
  },
  'app-save-failed': {
    recordings: SAMPLE_RECORDINGS,
    afterLaunch: ({ store }) => store.dispatch(noticeRaised({ kind: 'saveFailed' }))
  },
  'app-storage-unreadable': {
    recordings: [],
    beforeLaunch ({ services }) {
      services.fileSystem.readFile = () => Promise.reject(Object.assign(new Error('EIO'), { code: 'EIO' }))
    }
  },
  'app-newer-version': { recordings: [], beforeLaunch: overwriteLibrary('{"schemaVersion":2}') },
  // A notice without a text makes its dialog throw while rendering.
  'app-unexpected-error': { afterLaunch: ({ store }) => store.dispatch(noticeRaised({ kind: 'kindWithoutText' })) }
}
