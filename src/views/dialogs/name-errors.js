import { findLabelError, findNameError, MAX_NAME_LENGTH } from '#storage/recording-name.js'

const ERROR_MESSAGES = {
  empty: 'Enter a name',
  tooLong: `A name can have at most ${MAX_NAME_LENGTH} characters`,
  reservedCharacter: 'A name can’t contain / \\ : * ? " < > |',
  controlCharacter: 'A name can’t contain line breaks, tabs or invisible control characters'
}

export function getNameErrorMessage (name) {
  return ERROR_MESSAGES[findNameError(name)] ?? null
}

export function getLabelErrorMessage (label) {
  return ERROR_MESSAGES[findLabelError(label)] ?? null
}
