import { convertMsToFrames } from '#audio/frame-time.js'
import { joinSegments } from '#audio/join-segments.js'
import { computeWaveformPeaks } from '#audio/waveform.js'
import { createSegmentWriter } from '#dev/fakes/segment-writer.js'
import { createSilentFrame } from '#dev/fakes/silent-frame.js'
import { createLevelGenerator } from '#dev/fakes/synthetic-levels.js'
import { encodeJson } from '#storage/json-encoding.js'
import { DEFAULT_SETTINGS } from '#storage/settings-schema.js'

function createFramePeaks ({ name, durationMs, sampleRateHz }) {
  return createLevelGenerator(name)(convertMsToFrames(durationMs, sampleRateHz))
}

/**
 * Returns a complete library row. `overrides` may also hold options for `seedLibrary`, which are not stored:
 * `omitAudio`, `omitPeaks`, `isPadded` (the file has the size of the real bitrate) and `framePeaks` (a binary string).
 */
export function createRecording (overrides = {}) {
  const id = overrides.id ?? crypto.randomUUID()
  const recording = {
    id,
    name: 'Recording',
    filePath: `recordings/${id}/audio.m4a`,
    createdAt: new Date().toISOString(),
    durationMs: 60_000,
    sampleRateHz: 44100,
    channels: 2,
    bitrateKbps: 128,
    micSource: 'default',
    status: 'saved',
    deletedAt: null,
    lastPositionMs: 0,
    bookmarks: [],
    ...overrides
  }
  return {
    sizeBytes: Math.round(recording.durationMs * recording.bitrateKbps / 8),
    waveformPeaks: computeWaveformPeaks(recording.framePeaks ?? createFramePeaks(recording)),
    ...recording
  }
}

/** Makes seedLibrary write the row and an empty directory. */
export function omitFiles (recording) {
  return { ...recording, omitAudio: true, omitPeaks: true, framePeaks: '' }
}

async function writeJoinedAudio ({ fileSystem, outputPath, audio }) {
  const segmentPath = `${fileSystem.cacheDirectory}/seed.aac`
  await fileSystem.writeFile(segmentPath, btoa(audio), 'base64')
  await joinSegments({ fileSystem, segmentPaths: [segmentPath], outputPath })
  await fileSystem.unlink(segmentPath)
}

async function writeSegments ({ fileSystem, outputDirectory, row, frame, framePeaks, omitAudio, omitPeaks }) {
  const segments = []
  const onSegmentClosed = segment => segments.push(segment)
  const writer = createSegmentWriter({ fileSystem, outputDirectory, sampleRateHz: row.sampleRateHz, onSegmentClosed })
  await writer.appendFrames({ frames: new Array(framePeaks.length).fill(frame), framePeaks })
  writer.closeSegment()

  for (const { name, path } of await fileSystem.readDir(outputDirectory)) {
    if (name.endsWith('.aac') ? omitAudio : omitPeaks) await fileSystem.unlink(path)
  }
  return segments.map(({ path, durationMs }, index) => ({
    id: `${row.id}/${index}`,
    recordingId: row.id,
    index,
    filePath: path.slice(fileSystem.dataDirectory.length + 1),
    durationMs,
    closed: true
  }))
}

async function seedRecording (fileSystem, recording) {
  const { omitAudio, omitPeaks, isPadded, framePeaks = createFramePeaks(recording), ...row } = recording
  const outputDirectory = `${fileSystem.dataDirectory}/recordings/${row.id}`
  const frame = createSilentFrame({ ...row, isPadded })
  await fileSystem.mkdir(outputDirectory)

  if (row.filePath === null) {
    return { row, segments: await writeSegments({ fileSystem, outputDirectory, row, frame, framePeaks, omitAudio, omitPeaks }) }
  }
  if (!omitPeaks) await fileSystem.writeFile(`${outputDirectory}/audio.peaks`, btoa(framePeaks), 'base64')
  if (!omitAudio) {
    await writeJoinedAudio({ fileSystem, outputPath: `${outputDirectory}/audio.m4a`, audio: frame.repeat(framePeaks.length) })
  }
  return { row, segments: [] }
}

async function writeDocument (fileSystem, fileName, content) {
  const data = encodeJson({ schemaVersion: 1, ...content })
  await fileSystem.writeFile(`${fileSystem.dataDirectory}/${fileName}`, data, 'base64')
  await fileSystem.writeFile(`${fileSystem.dataDirectory}/${fileName}.backup`, data, 'base64')
}

/** Writes the documents and audio files of an installed app. `settings` overrides the defaults. */
export async function seedLibrary ({ fileSystem, recordings = [], settings = {} }) {
  await fileSystem.mkdir(`${fileSystem.dataDirectory}/recordings`)
  const library = { recordings: [], segments: [] }
  for (const recording of recordings) {
    const { row, segments } = await seedRecording(fileSystem, recording)
    library.recordings.push(row)
    library.segments.push(...segments)
  }
  await writeDocument(fileSystem, 'settings.json', { settings: { ...DEFAULT_SETTINGS, ...settings } })
  await writeDocument(fileSystem, 'library.json', library)
}
