// Android applies no view props in the background and replays them all on return. So `source` and `paused`
// keep their first values, and every later change is a ref command, which sets the same native state.
import { useLayoutEffect, useRef, useState } from 'react'
import { createPlaybackController } from '#platform/audio-player/playback-controller.js'

const PROGRESS_INTERVAL_MS = 100
const HIDDEN_STYLE = { position: 'absolute', width: 0, height: 0 }

export function createAudioPlayer ({ Video, platformName }) {
  return function AudioPlayer (props) {
    const videoRef = useRef(null)
    const [controller] = useState(() => createPlaybackController({ initialProps: props, getVideo: () => videoRef.current }))

    // On iOS a rate change plays for 100 ms even while paused.
    const [appliedRate, setAppliedRate] = useState(props.rate)
    if (props.isPlaying && props.rate !== appliedRate) setAppliedRate(props.rate)

    useLayoutEffect(() => { controller.updateProps(props) })

    // A layout cleanup runs while the ref is still attached.
    useLayoutEffect(() => {
      const video = videoRef.current
      return () => {
        controller.stopPlayback()
        // In the background Android keeps the view, and its lock-screen controls could still play the file.
        if (platformName === 'android') video.setSource(undefined)
      }
    }, [controller])

    return (
      <Video
        ref={videoRef}
        source={controller.initialSource}
        paused
        rate={appliedRate}
        playInBackground
        playWhenInactive
        showNotificationControls
        ignoreSilentSwitch='ignore'
        preventsDisplaySleepDuringVideoPlayback={false}
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        focusable={false}
        style={HIDDEN_STYLE}
        {...controller.videoHandlers}
      />
    )
  }
}
