// Sends pause and resume commands, and tells their echoes from changes made outside the app.
// react-native-video reports both through one event, and also reports "not playing" for seeks, buffering and the end.

// A "playing" event this soon after a pause command was already on its way.
const PAUSE_ECHO_WINDOW_MS = 500
// A refused start (no audio focus during a call) produces no event at all.
const START_TIMEOUT_MS = 5000

export function createPlaybackToggle ({ getVideo, onExternalPause, onExternalResume }) {
  let isResumed = false
  let isBuffering = false
  let pausedAtMs = -Infinity
  let startTimeoutId = null

  function clearStartTimeout () {
    clearTimeout(startTimeoutId)
    startTimeoutId = null
  }

  /** Until the next "playing" event, "not playing" is no pause by the user. */
  function expectStart () {
    clearStartTimeout()
    if (isResumed) startTimeoutId = setTimeout(onExternalPause, START_TIMEOUT_MS)
  }

  function sendPause () {
    pausedAtMs = Date.now()
    getVideo().pause()
  }

  function setResumed (shouldResume) {
    if (shouldResume === isResumed) return
    isResumed = shouldResume
    expectStart()
    if (isResumed) getVideo().resume()
    else sendPause()
  }

  function handleStart () {
    clearStartTimeout()
    if (isResumed) return
    const isEcho = Date.now() - pausedAtMs < PAUSE_ECHO_WINDOW_MS
    // The app decides whether to play: it refuses while locked, and only its own resume requests audio focus.
    sendPause()
    if (!isEcho) onExternalResume()
  }

  async function handleStop (isSeeking) {
    if (!isResumed || startTimeoutId !== null) return
    expectStart()
    if (isSeeking) return

    // Android sends "not playing" just before the end or buffering event that explains it. Timers stop in the
    // background, so a round trip to the native view is the wait for those events; its result is irrelevant.
    const expectedTimeoutId = startTimeoutId
    await Promise.allSettled([getVideo().getCurrentPosition()])
    if (startTimeoutId === expectedTimeoutId && !isBuffering) onExternalPause()
  }

  return {
    setResumed,
    expectStart,
    videoHandlers: {
      onPlaybackStateChanged: ({ isPlaying, isSeeking }) => isPlaying ? handleStart() : handleStop(isSeeking),
      onBuffer: event => { isBuffering = event.isBuffering }
    }
  }
}
