import { useLayoutEffect, useState } from 'react'
import { Animated } from 'react-native'

import { formatDuration } from '#core/format-duration.js'
import { selectIsPlaying } from '#core/player/slice.js'
import { selectTrim } from '#core/trim/slice.js'
import { DisplayStatus } from '#views/components/display-status.jsx'
import { useVisibleSelector } from '#views/hooks/use-visible-selector.js'
import { PlaybackPanel } from '#views/pages/player/playback-panel.jsx'

import { TrimHandles } from './trim-handles.jsx'

/** Shows the length of the kept part, and keeps the Animated values of highlightRange at its edges. */
function KeptRange ({ highlightRange }) {
  const { startMs, endMs } = useVisibleSelector(state => selectTrim(state).range)
  const isPlaying = useVisibleSelector(selectIsPlaying)

  useLayoutEffect(() => {
    highlightRange.startValue.setValue(startMs)
    highlightRange.endValue.setValue(endMs)
  }, [highlightRange, startMs, endMs])

  return <DisplayStatus label={`Keep ${formatDuration(endMs - startMs)}`} isLive={isPlaying} />
}

export function TrimPanel ({ recording, style }) {
  const [highlightRange] = useState(() => ({ startValue: new Animated.Value(0), endValue: new Animated.Value(recording.durationMs) }))

  return (
    <PlaybackPanel hasTenths recording={recording} status={<KeptRange highlightRange={highlightRange} />} highlightRange={highlightRange} style={style}>
      <TrimHandles durationMs={recording.durationMs} />
    </PlaybackPanel>
  )
}
