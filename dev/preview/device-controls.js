const LOW_AVAILABLE_BYTES = 15_000_000
const NORMAL_AVAILABLE_BYTES = 64_000_000_000
const BACKGROUND_DURATION_MS = 60_000

/** The effect of each checkbox in index.html on the app's services. */
export const applyControlByName = {
  isInCall ({ recorder, audioSession }, isChecked) {
    if (!isChecked) return recorder.endCall()
    audioSession.interruptPlayback('call')
    return recorder.beginCall()
  },
  isStorageLow: ({ fileSystem }, isChecked) => fileSystem.setAvailableBytes(isChecked ? LOW_AVAILABLE_BYTES : NORMAL_AVAILABLE_BYTES),
  isMicrophoneDenied: ({ permissions }, isChecked) => permissions.setMicrophoneGranted(!isChecked),
  isFingerprintAccepted ({ biometrics }, isChecked) {
    biometrics.setPromptResult(isChecked)
    biometrics.answerPrompt(isChecked)
  }
}

/** Advances the app's clock while it is in the background, so that nobody has to wait for the lock to engage. */
export async function simulateBackgroundTime (appWindow) {
  const { appState, recorder } = appWindow.hushtape.services
  appState.enterBackground()
  await recorder.captureAudio?.(BACKGROUND_DURATION_MS)
  const getPreviousTime = appWindow.Date.now
  appWindow.Date.now = () => getPreviousTime() + BACKGROUND_DURATION_MS
  appState.enterForeground()
}
