import { useEffect, useEffectEvent, useState } from 'react'

import { createAudioFileUrl } from '#dev/browser/audio-file-url.js'

const PROGRESS_INTERVAL_MS = 100

/** Returns the AudioPlayer component over one audio element, which browser tests read with `getAudioElement`. */
export function createBrowserAudioPlayer ({ fileSystem }) {
  const audio = new Audio()

  function releaseSource () {
    URL.revokeObjectURL(audio.src)
    audio.removeAttribute('src')
    audio.load()
  }

  function AudioPlayer ({ sourcePath, cue, isPlaying, rate, onProgress, onEnd, onError, onPlayingChange }) {
    const [loadedPath, setLoadedPath] = useState(null)
    const isLoaded = loadedPath === sourcePath

    const reportError = useEffectEvent(error => {
      // A pause or a new source aborts a pending play().
      if (error.name !== 'AbortError') onError(error)
    })
    const reportProgress = useEffectEvent(() => {
      if (!audio.seeking && !audio.ended) onProgress(Math.round(audio.currentTime * 1000))
    })
    const handleEvent = useEffectEvent(({ type }) => {
      if (type === 'error') onError(new Error(audio.error.message))
      else if (type === 'ended') onEnd()
      else if (isLoaded && !audio.ended && audio.paused === isPlaying) onPlayingChange(!audio.paused)
    })

    useEffect(() => {
      const controller = new AbortController()
      const { signal } = controller
      for (const type of ['error', 'ended', 'play', 'pause']) audio.addEventListener(type, event => handleEvent(event), { signal })
      createAudioFileUrl(fileSystem, sourcePath).then(url => {
        if (signal.aborted) return URL.revokeObjectURL(url)
        audio.addEventListener('loadedmetadata', () => setLoadedPath(sourcePath), { signal })
        audio.src = url
      }, error => signal.aborted || reportError(error))
      return () => {
        controller.abort()
        releaseSource()
        setLoadedPath(null)
      }
    }, [sourcePath])

    useEffect(() => {
      if (isLoaded) audio.currentTime = cue.positionMs / 1000
    }, [isLoaded, cue])

    useEffect(() => {
      if (isLoaded) audio.playbackRate = rate
    }, [isLoaded, rate])

    useEffect(() => {
      if (!isLoaded || !isPlaying) return audio.pause()
      // play() at the end of the file would restart it; the seek there ends playback instead.
      if (!audio.ended) audio.play().catch(error => reportError(error))
      const intervalId = setInterval(() => reportProgress(), PROGRESS_INTERVAL_MS)
      return () => clearInterval(intervalId)
    }, [isLoaded, isPlaying, cue])

    return null
  }

  return Object.assign(AudioPlayer, { getAudioElement: () => audio })
}
