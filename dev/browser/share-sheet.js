import { createAudioFileUrl } from '#dev/browser/audio-file-url.js'

// Chromium drops downloads beyond ten a second.
const DOWNLOAD_INTERVAL_MS = 120

function downloadFile (url, fileName) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click()
  URL.revokeObjectURL(url)
}

/** Downloads what the phone would share. */
export function createBrowserShareSheet ({ fileSystem }) {
  return {
    async shareAudioFiles (paths) {
      for (const path of paths) {
        downloadFile(await createAudioFileUrl(fileSystem, path), path.split('/').at(-1))
        await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS))
      }
    },
    async shareText (text) {
      downloadFile(URL.createObjectURL(new Blob([text], { type: 'text/plain' })), 'hushtape.txt')
    }
  }
}
