// The invisible AudioPlayer is mounted outside the pages and the lock, so that neither ends the playback.

import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectPlayerRecording } from '#core/player/selectors.js'
import {
  audioPlayerMountChanged, selectCue, selectIsPlaying, selectSource, sourceEnded, sourceFailed, sourceProgressed,
  systemPlaybackChanged
} from '#core/player/slice.js'
import { selectSettings } from '#core/settings/slice.js'

import { ErrorBoundary } from './error-boundary.jsx'
import { useServices } from './services-context.js'

// The media controls are visible without the PIN, so with the lock enabled they show no name.
function selectMediaTitle (state) {
  return selectSettings(state).lockEnabled ? 'Recording' : selectPlayerRecording(state)?.name
}

export function PlaybackHost () {
  const dispatch = useDispatch()
  const source = useSelector(selectSource)
  if (!source) return null
  return (
    <ErrorBoundary onError={() => dispatch(sourceFailed())} renderFallback={() => null}>
      <ConnectedAudioPlayer sourcePath={source.path} />
    </ErrorBoundary>
  )
}

function ConnectedAudioPlayer ({ sourcePath }) {
  const { AudioPlayer } = useServices()
  const dispatch = useDispatch()
  const cue = useSelector(selectCue)
  const isPlaying = useSelector(selectIsPlaying)
  const rate = useSelector(state => selectSettings(state).playbackSpeed)
  const title = useSelector(selectMediaTitle)

  useEffect(() => {
    dispatch(audioPlayerMountChanged(true))
    return () => { dispatch(audioPlayerMountChanged(false)) }
  }, [dispatch])

  return (
    <AudioPlayer
      sourcePath={sourcePath}
      cue={cue}
      isPlaying={isPlaying}
      rate={rate}
      title={title}
      onProgress={positionMs => dispatch(sourceProgressed(positionMs))}
      onEnd={() => dispatch(sourceEnded())}
      onError={() => dispatch(sourceFailed())}
      onPlayingChange={isNowPlaying => dispatch(systemPlaybackChanged(isNowPlaying))}
    />
  )
}
