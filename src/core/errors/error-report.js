// The report is built from an allowlist, so that no audio, recording name or path can reach it.

const ALLOWED_ERROR_CODES = new Set([
  'alreadyRecording', 'callActive', 'failed', 'invalidM4a', 'microphoneUnavailable', 'newerSchemaVersion',
  'noReadableAudio', 'noSpace', 'sizeMismatch', 'timeout',
  'EACCES', 'EEXIST', 'EIO', 'EISDIR', 'ENOENT', 'ENOSPC', 'EPERM', 'EUNSPECIFIED', 'RNFS',
  'RangeError', 'ReferenceError', 'SyntaxError', 'TypeError'
])

export function getErrorCode (error) {
  return [error?.code, error?.name].find(value => ALLOWED_ERROR_CODES.has(value)) ?? 'unknown'
}

export function formatErrorReport ({ entries, deviceInfo: { appVersion, osName, osVersion } }) {
  const entryLines = entries.map(({ operation, errorCode }) => `${operation}: ${errorCode}`)
  return [`Hushtape ${appVersion}`, `${osName} ${osVersion}`, '', ...entryLines].join('\n').trimEnd()
}
