import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectIsRecordingActive } from '#core/recorder/slice.js'
import { useBackHandler } from '#views/hooks/use-back-handler.js'
import { LockPage } from '#views/pages/lock/lock-page.jsx'
import { RecordingPage } from '#views/pages/recording/recording-page.jsx'

/** All that can be shown while the app is locked: the Lock page, and the page of an active recording. */
export function LockedContent () {
  const isRecordingActive = useSelector(selectIsRecordingActive)
  const [isUnlocking, setIsUnlocking] = useState(false)
  useBackHandler(() => setIsUnlocking(false), isRecordingActive && isUnlocking)

  if (isRecordingActive && !isUnlocking) return <RecordingPage onUnlockPress={() => setIsUnlocking(true)} />
  return <LockPage onRecordingPress={isRecordingActive ? () => setIsUnlocking(false) : undefined} />
}
