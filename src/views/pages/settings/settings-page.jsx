import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsInForeground } from '#core/app/slice.js'
import { ROUTES } from '#core/navigation/routes.js'
import { selectIsRecordingActive } from '#core/recorder/slice.js'
import { deviceRefreshRequested } from '#core/settings/device-slice.js'
import { InlineNotice } from '#views/components/inline-notice.jsx'
import { useIsCurrentPage } from '#views/shell/current-page-context.js'

import { AboutSection } from './about-section.jsx'
import { LibrarySection } from './library-section.jsx'
import { MicrophoneSection } from './microphone-section.jsx'
import { PrivacySection } from './privacy-section.jsx'
import { QualitySection } from './quality-section.jsx'
import { SettingsFrame } from './settings-frame.jsx'

export function SettingsPage () {
  const isRecordingActive = useSelector(selectIsRecordingActive)
  useDeviceRefresh()

  return (
    <SettingsFrame title='Settings' path={ROUTES.settings}>
      {isRecordingActive && (
        <InlineNotice icon='microphone' message='Changes to quality and microphone apply to the next recording.' />
      )}
      <QualitySection />
      <MicrophoneSection />
      <PrivacySection />
      <LibrarySection />
      <AboutSection />
    </SettingsFrame>
  )
}

// Free space and enrolled biometrics can change while the user is in another app.
function useDeviceRefresh () {
  const dispatch = useDispatch()
  const isCurrentPage = useIsCurrentPage()
  const isVisible = useSelector(selectIsInForeground) && isCurrentPage

  useEffect(() => {
    if (isVisible) dispatch(deviceRefreshRequested())
  }, [dispatch, isVisible])
}
