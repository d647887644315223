import { createRecording } from '#dev/fakes/seed-library.js'

const MONO_STANDARD = { channels: 1, bitrateKbps: 64 }
const STEREO_MAX = { sampleRateHz: 48000, bitrateKbps: 192 }

function parseDurationMs (text) {
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) * 1000
}

function createTimestamp (ageDays, hours, minutes) {
  const date = new Date()
  date.setDate(date.getDate() - ageDays)
  date.setHours(hours, minutes, 0, 0)
  return date.toISOString()
}

function createSampleRecording ({ duration, labelByPosition = {}, ...overrides }) {
  const bookmarks = Object.entries(labelByPosition).map(([position, label]) => ({
    id: crypto.randomUUID(),
    positionMs: parseDurationMs(position),
    label
  }))
  return createRecording({ durationMs: parseDurationMs(duration), bookmarks, ...overrides })
}

/** Newest first. Each `sizeBytes` is that of real audio; the seeded files hold smaller, silent frames. */
export const SAMPLE_RECORDINGS = [
  {
    name: 'Harbour interview, part 2',
    createdAt: createTimestamp(0, 9, 12),
    duration: '48:06',
    labelByPosition: { '4:11': 'The shop', '14:32': 'The storm', '34:05': 'Best quote' }
  },
  {
    name: 'Lecture 3, thermodynamics',
    createdAt: createTimestamp(1, 14, 5),
    duration: '1:31:40',
    labelByPosition: { '6:20': 'Second law', '22:48': 'Carnot cycle', '41:15': 'On the exam', '1:02:30': 'Entropy', '1:27:02': 'Homework' },
    ...MONO_STANDARD
  },
  { name: 'Chorus idea in D', createdAt: createTimestamp(2, 22, 41), duration: '0:42', ...STEREO_MAX },
  { name: 'Call notes (recovered)', createdAt: createTimestamp(3, 11, 30), duration: '12:19', ...MONO_STANDARD },
  {
    name: 'Grandma’s bread recipe',
    createdAt: createTimestamp(13, 16, 20),
    duration: '6:55',
    labelByPosition: { '2:40': 'How much salt' },
    ...MONO_STANDARD
  },
  { name: 'Rain on the tin roof', createdAt: createTimestamp(22, 6, 48), duration: '21:03', ...STEREO_MAX }
].map(createSampleRecording)
