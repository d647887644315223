// Validation is per field: a bad value is replaced and the rest of its row is kept.

import { WAVEFORM_BUCKET_COUNT } from '#audio/waveform.js'

import { getAudioPath, getSegmentPath } from './paths.js'
import { createDefaultName } from './recording-name.js'
import { CHANNEL_COUNTS, MIC_SOURCES, SAMPLE_RATES_HZ } from './settings-schema.js'
import { isDateTime, isNonEmptyString, isNonNegativeInteger, isObject } from './validators.js'

export const LIBRARY_FILE_NAME = 'library.json'

const RECORDING_STATUSES = ['saved', 'recording', 'paused', 'finalizing', 'recovered', 'damaged']
// An id is a directory name, so it must not contain a separator or a dot.
const ID_PATTERN = /^[\w-]+$/

export function createRecordingRow ({ id, createdAt, ...fields }) {
  return {
    id,
    name: createDefaultName(createdAt),
    filePath: null,
    createdAt,
    durationMs: 0,
    sizeBytes: 0,
    sampleRateHz: 44100,
    channels: 1,
    bitrateKbps: 0,
    micSource: 'default',
    status: 'saved',
    waveformPeaks: '',
    deletedAt: null,
    lastPositionMs: 0,
    bookmarks: [],
    ...fields
  }
}

export function createSegmentRow ({ recordingId, index, durationMs }) {
  const filePath = getSegmentPath(recordingId, index)
  return { id: `${recordingId}/${index}`, recordingId, index, filePath, durationMs, closed: true }
}

export function isRecordingId (value) {
  return typeof value === 'string' && ID_PATTERN.test(value)
}

function isWaveform (value) {
  try {
    return value === '' || atob(value).length === WAVEFORM_BUCKET_COUNT
  } catch {
    return false
  }
}

function isBookmark (value) {
  return isObject(value) && isNonEmptyString(value.id) && isNonNegativeInteger(value.positionMs) &&
    typeof value.label === 'string'
}

function hasValidAudioFields (row) {
  return (row.filePath === null || row.filePath === getAudioPath(row.id)) &&
    isNonNegativeInteger(row.durationMs) && isNonNegativeInteger(row.sizeBytes) &&
    isNonNegativeInteger(row.bitrateKbps) && SAMPLE_RATES_HZ.includes(row.sampleRateHz) &&
    CHANNEL_COUNTS.includes(row.channels) && isWaveform(row.waveformPeaks)
}

function parseRecordingRow (row) {
  const createdAt = isDateTime(row.createdAt) ? row.createdAt : new Date().toISOString()
  // The defaults have no filePath, which makes the launch read the audio fields from the files again.
  const audioFields = hasValidAudioFields(row) ? row : createRecordingRow({ id: row.id, createdAt })
  return {
    id: row.id,
    name: isNonEmptyString(row.name) ? row.name : createDefaultName(createdAt),
    filePath: audioFields.filePath,
    createdAt,
    durationMs: audioFields.durationMs,
    sizeBytes: audioFields.sizeBytes,
    sampleRateHz: audioFields.sampleRateHz,
    channels: audioFields.channels,
    bitrateKbps: audioFields.bitrateKbps,
    micSource: MIC_SOURCES.includes(row.micSource) ? row.micSource : 'default',
    status: RECORDING_STATUSES.includes(row.status) ? row.status : 'saved',
    waveformPeaks: audioFields.waveformPeaks,
    deletedAt: isDateTime(row.deletedAt) ? row.deletedAt : null,
    lastPositionMs: isNonNegativeInteger(row.lastPositionMs) ? row.lastPositionMs : 0,
    bookmarks: Array.isArray(row.bookmarks) ? row.bookmarks.filter(isBookmark) : []
  }
}

export function isLibraryDocument (content) {
  return Array.isArray(content.recordings)
}

/** Returns `{ recordings, segments }`. A row without a valid id is dropped; the launch restores it from its files. */
export function parseLibrary ({ recordings: recordingRows, segments: segmentRows }) {
  const recordingIds = new Set()
  const recordings = []
  for (const row of recordingRows) {
    if (!isRecordingId(row?.id) || recordingIds.has(row.id)) continue
    recordingIds.add(row.id)
    recordings.push(parseRecordingRow(row))
  }
  const segments = (Array.isArray(segmentRows) ? segmentRows : [])
    .filter(row => recordingIds.has(row?.recordingId) && [row.index, row.durationMs].every(isNonNegativeInteger))
    .map(createSegmentRow)
  return { recordings, segments }
}

export function serializeLibrary ({ recordings, segments }) {
  return { recordings, segments }
}
