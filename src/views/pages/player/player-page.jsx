import { useDispatch } from 'react-redux'
import { useParams } from 'react-router-native'

import { getPlayerPath } from '#core/navigation/routes.js'
import { pageClosed } from '#core/navigation/slice.js'
import { PageFrame } from '#views/components/page-frame.jsx'
import { PageHeader } from '#views/components/page-header.jsx'

export function PlayerPage () {
  const dispatch = useDispatch()
  const { recordingId } = useParams()
  return <PageFrame><PageHeader onBack={() => dispatch(pageClosed(getPlayerPath(recordingId)))} /></PageFrame>
}
