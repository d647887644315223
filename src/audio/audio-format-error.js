/** The bytes were read but are not usable audio. `code` is 'noReadableAudio' or 'invalidM4a'. */
export class AudioFormatError extends Error {
  constructor (code, message) {
    super(message)
    this.name = 'AudioFormatError'
    this.code = code
  }
}
