// Android cannot seek in raw ADTS, so a recording that is not joined plays from segments remuxed on demand.

import { joinSegments } from '#audio/join-segments.js'

import { removePath } from './file-operations.js'
import { getPlaybackDirectory, resolveDataPath } from './paths.js'
import { createSerialQueue } from './serial-queue.js'

// The previous, the current and the next segment. The cache is in use when the disk is nearly full.
const MAX_CACHED_SEGMENT_COUNT = 3

export function createSegmentCache ({ fileSystem }) {
  const directory = getPlaybackDirectory(fileSystem)
  const enqueueTask = createSerialQueue()
  // Least recently used first.
  let cachedPaths = []

  async function remuxSegment ({ recordingId, index, filePath }) {
    const outputPath = `${directory}/${recordingId}-${index}.m4a`
    // The operating system clears caches when space is low, so cachedPaths alone is no proof.
    const isCached = cachedPaths.includes(outputPath) && await fileSystem.exists(outputPath)
    cachedPaths = cachedPaths.filter(path => path !== outputPath)
    if (!isCached) {
      if (cachedPaths.length === MAX_CACHED_SEGMENT_COUNT) await removePath(fileSystem, cachedPaths.shift())
      await fileSystem.mkdir(directory)
      await joinSegments({ fileSystem, segmentPaths: [resolveDataPath(fileSystem, filePath)], outputPath })
    }
    cachedPaths.push(outputPath)
    return outputPath
  }

  async function removeCachedFiles () {
    cachedPaths = []
    await removePath(fileSystem, directory)
  }

  return {
    /** Resolves with the path of an .m4a file that holds the segment. */
    prepareSegment: segment => enqueueTask(() => remuxSegment(segment)),
    clearSegments: () => enqueueTask(removeCachedFiles)
  }
}
