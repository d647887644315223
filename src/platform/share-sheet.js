import { createFileUrl } from '#platform/file-url.js'

const AUDIO_MIME_TYPE = 'audio/mp4'

export function createShareSheet ({ Share, privacyModule }) {
  // Many Android targets report a cancel after a successful share, so the result is discarded.
  async function openShareSheet (content) {
    await Share.open({ ...content, failOnCancel: false })
  }

  return {
    async shareAudioFiles (paths) {
      const urls = paths.map(createFileUrl)
      // `urls` sends SEND_MULTIPLE on Android, which fewer apps accept.
      const files = urls.length === 1 ? { url: urls[0] } : { urls }
      await openShareSheet({ ...files, type: AUDIO_MIME_TYPE })
    },
    shareText: text => openShareSheet({ message: text }),
    dismissSheet: () => privacyModule.dismissShareSheet()
  }
}
