import { useDispatch, useSelector } from 'react-redux'

import { selectLaunchStatus } from '#core/app/slice.js'
import { errorOccurred } from '#core/errors/slice.js'
import { selectIsLocked } from '#core/lock/slice.js'
import { OverlayHost } from '#views/components/overlay-host.jsx'
import { AppDialogs } from '#views/dialogs/app-dialogs.jsx'
import { StorageErrorPage } from '#views/pages/failure/storage-error-page.jsx'
import { UnexpectedErrorPage } from '#views/pages/failure/unexpected-error-page.jsx'

import { BackgroundCover } from './background-cover.jsx'
import { ErrorBoundary } from './error-boundary.jsx'
import { LockedContent } from './locked-content.jsx'
import { PageStack } from './page-stack.jsx'

export function AppContent () {
  const dispatch = useDispatch()
  return (
    <ErrorBoundary
      onError={error => dispatch(errorOccurred('renderPage', error))}
      renderFallback={retry => <UnexpectedErrorPage onRetry={retry} />}
    >
      <LockGate />
      <BackgroundCover />
    </ErrorBoundary>
  )
}

// The lock replaces the pages and their dialogs. It does not cover them, so nothing of theirs can be reached.
function LockGate () {
  const launchStatus = useSelector(selectLaunchStatus)
  const isLocked = useSelector(selectIsLocked)

  if (launchStatus === 'unreadable' || launchStatus === 'newerVersion') return <StorageErrorPage launchStatus={launchStatus} />
  if (isLocked) return <LockedContent />
  return (
    <OverlayHost>
      <PageStack />
      {launchStatus === 'ready' && <AppDialogs />}
    </OverlayHost>
  )
}
