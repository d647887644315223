import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { biometricPromptRequested, lockScreenShown, selectLock, unlockPinSubmitted } from '#core/lock/slice.js'
import { selectIsRecordingPaused } from '#core/recorder/slice.js'
import { selectBiometryType } from '#core/settings/device-slice.js'
import { selectSettings } from '#core/settings/slice.js'
import { Button } from '#views/components/button.jsx'
import { PageFrame } from '#views/components/page-frame.jsx'
import { PinEntry } from '#views/pages/pin/pin-entry.jsx'
import { MAX_WIDE_CONTENT_WIDTH } from '#views/styles/layout.js'

import { BIOMETRY_BY_TYPE } from './biometry.js'

/** onRecordingPress is given only while a recording is active. */
export function LockPage ({ onRecordingPress }) {
  const dispatch = useDispatch()
  const isBiometricEnabled = useSelector(state => selectSettings(state).biometricEnabled)
  const isPrompting = useSelector(state => selectLock(state).isPrompting)
  const isPaused = useSelector(selectIsRecordingPaused)
  const biometry = BIOMETRY_BY_TYPE[useSelector(selectBiometryType)]

  useEffect(() => {
    dispatch(lockScreenShown())
  }, [dispatch])

  return (
    <PageFrame maxWidth={MAX_WIDE_CONTENT_WIDTH}>
      <PinEntry
        headline='Hushtape'
        prompt={isPrompting && biometry ? `Waiting for ${biometry.name}` : 'Enter your PIN'}
        onSubmit={pin => dispatch(unlockPinSubmitted(pin))}
      >
        {onRecordingPress && (
          <Button label='Back to recording' icon={isPaused ? 'pause' : 'record'} color='accentText' onPress={() => onRecordingPress()} />
        )}
        {isBiometricEnabled && biometry && (
          <Button variant='quiet' label={`Use ${biometry.name}`} icon={biometry.icon} onPress={() => dispatch(biometricPromptRequested())} />
        )}
      </PinEntry>
    </PageFrame>
  )
}
