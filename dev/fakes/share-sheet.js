export function createFakeShareSheet ({ fileSystem }) {
  const fileShares = []
  const sharedTexts = []
  let isOpen = false
  let shouldRejectNextShare = false

  return {
    async shareAudioFiles (paths) {
      if (shouldRejectNextShare) {
        shouldRejectNextShare = false
        throw new Error(`Sharing failed for '${paths[0]}'`)
      }
      for (const path of paths) {
        // Android's FileProvider exposes only the cache directory.
        const isShareable = path.startsWith(`${fileSystem.cacheDirectory}/`) && await fileSystem.exists(path)
        if (!isShareable) throw new Error(`path must be a file in cacheDirectory, received '${path}'`)
      }
      fileShares.push(paths)
      isOpen = true
    },
    async shareText (text) { sharedTexts.push(text) },
    async dismissSheet () { isOpen = false },

    isOpen: () => isOpen,
    /** Returns one array of paths for each time the sheet opened. */
    getFileShares: () => [...fileShares],
    getSharedTexts: () => [...sharedTexts],
    rejectNextShare () { shouldRejectNextShare = true }
  }
}
