import { act, render } from '@testing-library/react-native'
import { useImperativeHandle, useRef, useLayoutEffect } from 'react'
import { createAudioPlayer } from '#platform/audio-player/audio-player.jsx'

export const DURATION_SECONDS = 120

/** A react-native-video stand-in that logs its ref commands and, like the library, refuses them after unmount. */
function createFakeVideo () {
  const video = { commands: [], props: null }

  video.Video = function Video ({ ref, ...props }) {
    const isMountedRef = useRef(true)
    video.props = props
    useLayoutEffect(() => () => { isMountedRef.current = false }, [])
    useImperativeHandle(ref, () => {
      const createCommand = commandName => (...parameters) => {
        if (!isMountedRef.current) throw new Error('Video Component is not mounted')
        video.commands.push([commandName, ...parameters])
      }
      return {
        pause: createCommand('pause'),
        resume: createCommand('resume'),
        seek: createCommand('seek'),
        setSource: createCommand('setSource'),
        getCurrentPosition: async () => 0
      }
    }, [])
    return null
  }
  return video
}

export function renderAudioPlayer ({ platformName = 'android', ...initialProps } = {}) {
  const video = createFakeVideo()
  const AudioPlayer = createAudioPlayer({ Video: video.Video, platformName })
  const callbacks = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn(), onPlayingChange: jest.fn() }
  let props = { sourcePath: '/data/a.m4a', cue: { positionMs: 0 }, isPlaying: true, rate: 1, title: 'Alpha', ...callbacks, ...initialProps }
  const { rerender, unmount } = render(<AudioPlayer {...props} />)

  return {
    ...callbacks,
    unmount,
    getVideoProps: () => video.props,
    /** Returns the commands sent since the previous call. */
    takeCommands: () => video.commands.splice(0),
    setProps (changedProps) {
      props = { ...props, ...changedProps }
      rerender(<AudioPlayer {...props} />)
    },
    /** Delivers `[handlerName, payload]` events in one task, as one native batch arrives. */
    emitEvents: (...events) => act(async () => {
      for (const [handlerName, payload] of events) video.props[handlerName](payload)
    })
  }
}

export const LOAD_EVENT = ['onLoad', { duration: DURATION_SECONDS }]
export const END_EVENT = ['onEnd']
export const STARTED_EVENT = ['onPlaybackStateChanged', { isPlaying: true, isSeeking: false }]
export const STOPPED_EVENT = ['onPlaybackStateChanged', { isPlaying: false, isSeeking: false }]

export function createProgressEvent (currentTime) {
  return ['onProgress', { currentTime }]
}

export async function renderLoadedPlayer (options = {}) {
  const player = renderAudioPlayer(options)
  await player.emitEvents(LOAD_EVENT)
  if (options.isPlaying !== false) await player.emitEvents(STARTED_EVENT)
  player.takeCommands()
  return player
}
