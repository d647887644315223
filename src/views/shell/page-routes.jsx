import { memo } from 'react'
import { Route, Routes } from 'react-router-native'

import { ROUTES } from '#core/navigation/routes.js'
import { ErrorReportPage } from '#views/pages/about/error-report-page.jsx'
import { LicencesPage } from '#views/pages/about/licences-page.jsx'
import { PrivacyPage } from '#views/pages/about/privacy-page.jsx'
import { LibraryPage } from '#views/pages/library/library-page.jsx'
import { PinPage } from '#views/pages/pin/pin-page.jsx'
import { PlayerPage } from '#views/pages/player/player-page.jsx'
import { RecordingPage } from '#views/pages/recording/recording-page.jsx'
import { SettingsPage } from '#views/pages/settings/settings-page.jsx'
import { TrimPage } from '#views/pages/trim/trim-page.jsx'

export const PageRoutes = memo(function PageRoutes ({ path }) {
  return (
    <Routes location={path}>
      <Route path={ROUTES.library} Component={LibraryPage} />
      <Route path={ROUTES.recording} Component={RecordingPage} />
      <Route path={ROUTES.player} Component={PlayerPage} />
      <Route path={ROUTES.trim} Component={TrimPage} />
      <Route path={ROUTES.settings} Component={SettingsPage} />
      <Route path={ROUTES.pin} Component={PinPage} />
      <Route path={ROUTES.privacy} Component={PrivacyPage} />
      <Route path={ROUTES.licences} Component={LicencesPage} />
      <Route path={ROUTES.errorReport} Component={ErrorReportPage} />
    </Routes>
  )
})
