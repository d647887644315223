import { useEffect, useState } from 'react'

import { readM4aInfo } from '#audio/m4a-reader.js'

const PROGRESS_INTERVAL_MS = 100

/** Returns the AudioPlayer component. Its controls are properties of the component and act on the mounted instance. */
export function createFakeAudioPlayer ({ fileSystem }) {
  let currentProps = null
  let positionMs = 0
  let mountCount = 0

  function AudioPlayer (props) {
    const { sourcePath, cue, isPlaying } = props
    const [source, setSource] = useState(null)
    const durationMs = source?.path === sourcePath ? source.durationMs : null

    useEffect(() => { currentProps = props })

    useEffect(() => {
      mountCount += 1
      return () => { currentProps = null }
    }, [])

    useEffect(() => {
      let isCurrent = true
      readM4aInfo({ fileSystem, path: sourcePath }).then(
        info => isCurrent && setSource({ path: sourcePath, durationMs: info.durationMs }),
        error => isCurrent && currentProps.onError(error)
      )
      return () => { isCurrent = false }
    }, [sourcePath])

    useEffect(() => { positionMs = cue.positionMs }, [sourcePath, cue])

    useEffect(() => {
      if (!isPlaying || durationMs === null) return
      const intervalId = setInterval(() => {
        const { rate, onProgress, onEnd } = currentProps
        positionMs = Math.min(durationMs, positionMs + PROGRESS_INTERVAL_MS * rate)
        onProgress(positionMs)
        if (positionMs < durationMs) return
        clearInterval(intervalId)
        onEnd()
      }, PROGRESS_INTERVAL_MS)
      return () => clearInterval(intervalId)
    }, [isPlaying, durationMs, sourcePath, cue])

    return null
  }

  return Object.assign(AudioPlayer, {
    isMounted: () => currentProps !== null,
    getMountCount: () => mountCount,
    /** Returns null while the component is not mounted. */
    getProps: () => currentProps,
    getPositionMs: () => positionMs,
    pressLockScreenPlay: () => currentProps.onPlayingChange(true),
    pressLockScreenPause: () => currentProps.onPlayingChange(false),
    failPlayback: () => currentProps.onError(new Error(`Decoding failed for '${currentProps.sourcePath}'`))
  })
}
