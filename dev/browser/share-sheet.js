import { createAudioFileUrl } from '#dev/browser/audio-file-url.js'

function downloadFile (url, fileName) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click()
  URL.revokeObjectURL(url)
}

/** Downloads what the phone would share. */
export function createBrowserShareSheet ({ fileSystem }) {
  return {
    async shareAudioFiles (paths) {
      for (const path of paths) downloadFile(await createAudioFileUrl(fileSystem, path), path.split('/').at(-1))
    },
    async shareText (text) {
      downloadFile(URL.createObjectURL(new Blob([text], { type: 'text/plain' })), 'hushtape.txt')
    }
  }
}
