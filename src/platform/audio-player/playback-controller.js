// Drives one react-native-video view to the requested state through ref commands.
// A source always loads paused, one at a time, and is positioned and resumed once it has loaded.
// Commands sent to a view that is not mounted yet are lost, and events do not say which source they belong to.
import { MS_PER_SECOND } from '#core/format-duration.js'
import { createPlaybackToggle } from '#platform/audio-player/playback-toggle.js'
import { createFileUrl } from '#platform/file-url.js'

const SEEK_TOLERANCE_MS = 250

function convertSecondsToMs (seconds) {
  return Math.round(seconds * MS_PER_SECOND)
}

function createVideoSource ({ sourcePath, title }, loadCount) {
  // Android ignores a source that differs only in its metadata, so the start position alternates by 1 ms.
  return { uri: createFileUrl(sourcePath), metadata: { title }, startPosition: loadCount % 2 }
}

export function createPlaybackController ({ initialProps, getVideo }) {
  let props = initialProps
  let source = initialProps
  let sourceState = 'loading'
  let loadCount = 0
  let durationMs = 0
  let positionMs = props.cue.positionMs
  let isSeekPending = false
  let isPlayRequested = props.isPlaying

  const toggle = createPlaybackToggle({
    getVideo,
    onExternalPause: reportExternalPause,
    onExternalResume: () => props.onPlayingChange(true)
  })

  function isSourceOutdated () {
    return source.sourcePath !== props.sourcePath || source.title !== props.title
  }

  function setSourceState (nextSourceState) {
    sourceState = nextSourceState
    toggle.setResumed(isPlayRequested && sourceState === 'ready')
  }

  function loadSource () {
    setSourceState('loading')
    source = props
    loadCount += 1
    isSeekPending = false
    getVideo().setSource(createVideoSource(source, loadCount))
  }

  function sendSeek () {
    positionMs = Math.min(positionMs, durationMs)
    isSeekPending = true
    toggle.expectStart()
    getVideo().seek(positionMs / MS_PER_SECOND)
  }

  // A position event confirms a seek too, because iOS sends no seek event when it is already at the target.
  function confirmSeek (seconds) {
    if (Math.abs(convertSecondsToMs(seconds) - positionMs) <= SEEK_TOLERANCE_MS) isSeekPending = false
  }

  function reportExternalPause () {
    if (!isPlayRequested) return
    isPlayRequested = false
    toggle.setResumed(false)
    props.onPlayingChange(false)
  }

  function updateProps (nextProps) {
    const hasNewCue = nextProps.cue !== props.cue || nextProps.sourcePath !== props.sourcePath
    if (nextProps.isPlaying !== props.isPlaying) isPlayRequested = nextProps.isPlaying
    props = nextProps
    if (hasNewCue) positionMs = props.cue.positionMs

    if (sourceState === 'loading') return
    if (isSourceOutdated() || (hasNewCue && sourceState === 'failed')) return loadSource()
    if (hasNewCue) sendSeek()
    setSourceState(hasNewCue ? 'ready' : sourceState)
  }

  const videoHandlers = {
    ...toggle.videoHandlers,
    onLoad ({ duration }) {
      if (isSourceOutdated()) return loadSource()
      durationMs = convertSecondsToMs(duration)
      if (positionMs > 0) sendSeek()
      setSourceState('ready')
    },
    onSeek: ({ seekTime }) => confirmSeek(seekTime),
    onProgress ({ currentTime }) {
      confirmSeek(currentTime)
      const currentMs = convertSecondsToMs(currentTime)
      // Seeks use 32-bit seconds and can land just short of the target, which would repeat a skip over silence.
      const isShortOfTarget = currentMs < positionMs && positionMs - currentMs <= SEEK_TOLERANCE_MS
      if (sourceState !== 'ready' || isSeekPending || isShortOfTarget) return
      positionMs = currentMs
      props.onProgress(positionMs)
    },
    onEnd () {
      if (sourceState !== 'ready' || isSeekPending) return
      setSourceState('ended')
      props.onEnd()
    },
    onError ({ error }) {
      if (isSourceOutdated()) return loadSource()
      setSourceState('failed')
      // The native message can contain the file path, so only the code is passed on.
      props.onError(new Error(`Playback failed with native code ${error.errorCode ?? error.code ?? 'unknown'}`))
    },
    // Android only emits these two: it keeps playing through a call and after headphones are unplugged.
    onAudioFocusChanged ({ hasAudioFocus }) {
      if (!hasAudioFocus) reportExternalPause()
    },
    onAudioBecomingNoisy: reportExternalPause
  }

  return {
    initialSource: createVideoSource(source, loadCount),
    videoHandlers,
    updateProps,
    stopPlayback: () => toggle.setResumed(false)
  }
}
