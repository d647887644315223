import { MS_PER_HOUR, MS_PER_MINUTE } from '#core/format-duration.js'
import { playerOpened, selectFramePeaks } from '#core/player/slice.js'
import { recordingNameSubmitted, recordingStopRequested, recordRequested, selectRecorderPhase } from '#core/recorder/slice.js'
import { trimEdgeAdjustRequested } from '#core/trim/slice.js'
import { createRecording } from '#dev/fakes/seed-library.js'
import { createLevelGenerator } from '#dev/fakes/synthetic-levels.js'
import { SAMPLE_RECORDINGS } from '#dev/scenarios/sample-recordings.js'
import { TRANSITION_DURATION_MS } from '#views/styles/motion.js'

const SLOW_WRITE_MS = 700
const QUIET_ATTENUATION_LEVELS = 85

const INTERVIEW = { ...SAMPLE_RECORDINGS[0], lastPositionMs: 14 * MS_PER_MINUTE + 34_000 }
const CHORUS = SAMPLE_RECORDINGS[2]
const UNJOINED = createRecording({ name: 'Site visit', durationMs: 200_000, lastPositionMs: 72_000, filePath: null })
const LONGEST = createRecording({
  name: 'Annual general meeting of the harbour residents’ association, with questions from the floor, part 12',
  durationMs: 12 * MS_PER_HOUR,
  lastPositionMs: 11 * MS_PER_HOUR,
  sampleRateHz: 22050,
  bookmarks: Array.from({ length: 300 }, (_, index) => ({ id: `${index}`, positionMs: index * 137_000, label: `Bookmark ${index + 1}` }))
})

function createQuietPeaks (frameCount) {
  const levels = Array.from(createLevelGenerator('quiet')(frameCount), level => Math.max(20, level.charCodeAt(0) - QUIET_ATTENUATION_LEVELS))
  return String.fromCharCode(...levels)
}

/** Makes each copy and append slow, so that a join, trim or share stays in progress. */
function delayWrites ({ services: { fileSystem }, waitForDuration }) {
  for (const name of ['appendFile', 'copyFile']) {
    const operation = fileSystem[name]
    fileSystem[name] = (...parameters) => waitForDuration(name === 'copyFile' ? MS_PER_MINUTE : SLOW_WRITE_MS).then(() => operation(...parameters))
  }
}

async function startRecording ({ store, waitUntil }) {
  store.dispatch(recordRequested())
  await waitUntil(() => selectRecorderPhase(store.getState()) === 'recording')
}

async function openPlayer ({ store, waitUntil }, { id }) {
  store.dispatch(playerOpened(id))
  await waitUntil(() => selectFramePeaks(store.getState()) !== null)
}

function createPlayerScenario (recording, runSteps, options) {
  return {
    recordings: [recording],
    ...options,
    async afterLaunch (context) {
      await openPlayer(context, recording)
      await runSteps?.(context)
    }
  }
}

async function selectTrimRange ({ store, pressButton, findControl }) {
  await pressButton('Trim')
  await findControl('Start here')
  store.dispatch(trimEdgeAdjustRequested({ edge: 'endMs', positionMs: 29 * MS_PER_MINUTE + 40_200 }))
  store.dispatch(trimEdgeAdjustRequested({ edge: 'startMs', positionMs: 8 * MS_PER_MINUTE + 30_000 }))
}

const pressPlay = ({ pressButton }) => pressButton('Play')

export const scenarios = {
  'player-paused': createPlayerScenario(INTERVIEW),
  'player-playing': createPlayerScenario(INTERVIEW, pressPlay, { settings: { playbackSpeed: 1.5, skipSilence: true } }),
  'player-scrubbing': createPlayerScenario(INTERVIEW, async ({ dragControl, waitForDuration }) => {
    await waitForDuration(2 * TRANSITION_DURATION_MS)
    await dragControl('Position', { startFraction: 0.3, endFraction: 0.62 })
  }),
  'player-ended': createPlayerScenario({ ...CHORUS, lastPositionMs: 40_000 }, ({ pressButton }) => pressButton('Forward 10 seconds')),
  'player-no-bookmarks': createPlayerScenario(CHORUS),
  'player-bookmark-menu': createPlayerScenario(INTERVIEW, ({ pressButton }) => pressButton('Options for The storm')),
  'player-no-peaks': createPlayerScenario({ ...INTERVIEW, omitPeaks: true }),
  'player-quiet': createPlayerScenario(createRecording({ name: '第三講 熱力学の第二法則', lastPositionMs: 21_000, framePeaks: createQuietPeaks(2584) })),
  'player-right-to-left': createPlayerScenario({ ...INTERVIEW, name: 'مقابلة في الميناء، الجزء الثاني' }),
  'player-longest': createPlayerScenario(LONGEST),
  'player-segments': createPlayerScenario(UNJOINED, pressPlay, {
    beforeLaunch: ({ services }) => services.fileSystem.setAvailableBytes(19_000_000)
  }),
  'player-missing': createPlayerScenario({ ...INTERVIEW, omitAudio: true }),
  'player-error': createPlayerScenario(INTERVIEW, async context => {
    await pressPlay(context)
    await context.waitUntil(context.services.AudioPlayer.isMounted)
    context.services.AudioPlayer.failPlayback()
  }),
  'player-sharing': createPlayerScenario(INTERVIEW, async context => {
    delayWrites(context)
    await context.pressButton('Share')
    await context.findControl('Cancel')
  }),
  'player-while-recording': {
    recordings: [INTERVIEW],
    async afterLaunch (context) {
      await startRecording(context)
      await openPlayer(context, INTERVIEW)
    }
  },
  'player-saving': {
    serviceOptions: { recorder: { hasCaptureTimer: false } },
    async afterLaunch (context) {
      const { store, services, findControl } = context
      await startRecording(context)
      await services.recorder.captureAudio(20 * MS_PER_MINUTE)
      store.dispatch(recordingStopRequested({ shouldAskForName: true }))
      delayWrites(context)
      await findControl('Save')
      store.dispatch(recordingNameSubmitted('Board meeting'))
      await findControl('Saving', '[role="progressbar"]')
    }
  },
  trim: createPlayerScenario(INTERVIEW, selectTrimRange),
  'trim-initial': createPlayerScenario(CHORUS, ({ pressButton }) => pressButton('Trim')),
  'trim-longest': createPlayerScenario(LONGEST, selectTrimRange),
  'trim-saving': createPlayerScenario(INTERVIEW, async context => {
    await selectTrimRange(context)
    delayWrites(context)
    await context.pressButton('Save as new recording')
    await context.findControl('Cancel')
  })
}
