import { deleteRequested } from '#core/deletion/slice.js'
import { jobProgressChanged } from '#core/jobs/slice.js'
import { selectionChanged } from '#core/list/slice.js'
import { playerOpened } from '#core/player/slice.js'
import { createRecording, omitFiles } from '#dev/fakes/seed-library.js'
import { SAMPLE_RECORDINGS } from '#dev/scenarios/sample-recordings.js'

const [INTERVIEW, LECTURE, CHORUS, CALL_NOTES] = SAMPLE_RECORDINGS
const INTERVIEW_POSITION_MS = 1_104_000
const MAX_DURATION_MS = 43_200_000
const LARGE_LIBRARY_COUNT = 10_000
const LECTURE_INTERVAL_MS = 28_800_000

// The Library opens no audio file, so only a recording that plays needs one.
const LISTED_RECORDINGS = SAMPLE_RECORDINGS.map(omitFiles)
const PLAYABLE_RECORDINGS = [{ ...INTERVIEW, lastPositionMs: INTERVIEW_POSITION_MS }, ...LISTED_RECORDINGS.slice(1)]
const RECORDINGS_WITH_DAMAGE = LISTED_RECORDINGS.with(2, { ...omitFiles(CHORUS), filePath: null, status: 'damaged', durationMs: 0 })

const UNUSUAL_RECORDINGS = [
  {
    name: 'Annual general meeting of the harbour allotment society, with the debate on the new water tanks (v2)',
    durationMs: MAX_DURATION_MS,
    sizeBytes: 1_036_800_000
  },
  { name: 'مقابلة مع الجدة، الجزء 2' },
  { name: '東京での打ち合わせ 🎙️' },
  { name: 'Лекция по термодинамике' },
  { name: 'Recording 2027-01-08 18-30' }
].map((overrides, index) => ({ ...LISTED_RECORDINGS[index], ...overrides }))

function createScenario (fields) {
  return { recordings: LISTED_RECORDINGS, serviceOptions: { adSlot: { mode: 'fails' } }, ...fields }
}

async function playInterview ({ store, pressButton, findControl }) {
  store.dispatch(playerOpened(INTERVIEW.id))
  await pressButton('Play')
  await pressButton(/^Back$/)
  await findControl('Open player')
}

export const scenarios = {
  'library-loading': createScenario({
    isLaunchPending: true,
    beforeLaunch ({ services }) {
      services.fileSystem.readFile = () => new Promise(() => {})
    }
  }),
  'library-empty': createScenario({ recordings: [] }),
  'library-populated': createScenario(),
  'library-ad-loaded': createScenario({ serviceOptions: { adSlot: { mode: 'loads' } } }),
  'library-ad-collapsed': createScenario({ serviceOptions: { adSlot: { mode: 'hangs' } } }),
  'library-no-match': createScenario({ afterLaunch: ({ typeText }) => typeText('Search recordings', 'podcast') }),
  'library-swiping': createScenario({
    afterLaunch: ({ dragControl }) => dragControl(LECTURE.name, { startFraction: 0.8, endFraction: 0.5 })
  }),
  'library-undo': createScenario({
    recordings: PLAYABLE_RECORDINGS,
    async afterLaunch (context) {
      await playInterview(context)
      context.store.dispatch(deleteRequested([CHORUS.id]))
    }
  }),
  'library-undo-many': createScenario({
    recordings: [...UNUSUAL_RECORDINGS, LISTED_RECORDINGS.at(-1)],
    serviceOptions: { adSlot: { mode: 'loads' } },
    afterLaunch ({ store }) {
      for (const { id } of UNUSUAL_RECORDINGS.slice(0, 4).reverse()) store.dispatch(deleteRequested([id]))
    }
  }),
  'library-menu': createScenario({ afterLaunch: ({ longPressButton }) => longPressButton(INTERVIEW.name) }),
  'library-rename-error': createScenario({
    async afterLaunch ({ longPressButton, pressButton, typeText }) {
      await longPressButton(INTERVIEW.name)
      await pressButton('Rename')
      await typeText(/name/i, 'a/b')
      await pressButton('Save')
    }
  }),
  'library-selection': createScenario({
    afterLaunch: ({ store }) => store.dispatch(selectionChanged([INTERVIEW.id, CHORUS.id, CALL_NOTES.id]))
  }),
  'library-playing-bar': createScenario({ recordings: PLAYABLE_RECORDINGS, afterLaunch: playInterview }),
  'library-playing-bar-paused': createScenario({
    recordings: PLAYABLE_RECORDINGS,
    serviceOptions: { adSlot: { mode: 'loads' } },
    async afterLaunch (context) {
      await playInterview(context)
      await context.waitUntil(() => context.store.getState().player.source)
      context.services.audioSession.interruptPlayback('call')
    }
  }),
  'library-recording-bar': createScenario({
    async afterLaunch ({ pressButton, findControl }) {
      await pressButton('Record')
      await findControl('Pause')
      await pressButton(/^Back$/)
    }
  }),
  'library-damaged-row': createScenario({ recordings: RECORDINGS_WITH_DAMAGE }),
  'library-damaged-dialog': createScenario({
    recordings: RECORDINGS_WITH_DAMAGE,
    afterLaunch: ({ pressButton }) => pressButton(CHORUS.name)
  }),
  'library-joining-row': createScenario({
    afterLaunch: ({ store }) => store.dispatch(jobProgressChanged({ kind: 'join', recordingId: INTERVIEW.id, fraction: 0.42 }))
  }),
  'library-unusual-names': createScenario({ recordings: UNUSUAL_RECORDINGS }),
  'library-large': createScenario({
    get recordings () {
      return Array.from({ length: LARGE_LIBRARY_COUNT }, (_, index) => {
        const createdAt = new Date(Date.now() - index * LECTURE_INTERVAL_MS).toISOString()
        const { durationMs, waveformPeaks } = SAMPLE_RECORDINGS[index % SAMPLE_RECORDINGS.length]
        return createRecording(omitFiles({ name: `Lecture ${LARGE_LIBRARY_COUNT - index}`, createdAt, durationMs, waveformPeaks }))
      })
    }
  })
}
