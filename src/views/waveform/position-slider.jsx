import { useDispatch } from 'react-redux'

import { MS_PER_SECOND } from '#core/format-duration.js'
import { selectPlaybackPositionMs } from '#core/player/position-slice.js'
import { selectIsPlaying, skipRequested } from '#core/player/slice.js'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'

import { TimeSlider } from './time-slider.jsx'

// A screen reader speaks each change of a focused slider, which would cover the audio.
const PLAYING_RESOLUTION_MS = 10_000

function selectSpokenPositionMs (state) {
  const resolutionMs = selectIsPlaying(state) ? PLAYING_RESOLUTION_MS : MS_PER_SECOND
  return Math.floor(selectPlaybackPositionMs(state) / resolutionMs) * resolutionMs
}

/** A TimeSlider for the playback position. */
export function PositionSlider (sliderProps) {
  const dispatch = useDispatch()
  const positionMs = useVisibleSelector(selectSpokenPositionMs)
  return <TimeSlider {...sliderProps} valueMs={positionMs} onAdjust={offsetMs => dispatch(skipRequested(offsetMs))} />
}
