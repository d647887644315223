export class StorageError extends Error {
  /** code is 'noSpace' (with missingBytes), 'newerSchemaVersion' or 'sizeMismatch'. */
  constructor (message, { code, missingBytes }) {
    super(message)
    this.name = 'StorageError'
    this.code = code
    this.missingBytes = missingBytes
  }
}
