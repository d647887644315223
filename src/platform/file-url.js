/** The native libraries parse URLs, so an unescaped `#` truncates the path and an unescaped `%` is decoded. */
export function createFileUrl (absolutePath) {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`
}
