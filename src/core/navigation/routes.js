export const ROUTES = {
  library: '/',
  recording: '/recording',
  player: '/recordings/:recordingId',
  trim: '/recordings/:recordingId/trim',
  settings: '/settings',
  pin: '/settings/pin',
  privacy: '/settings/privacy',
  licences: '/settings/licences',
  errorReport: '/settings/error-report'
}

export function getPlayerPath (recordingId) {
  return ROUTES.player.replace(':recordingId', recordingId)
}

export function getTrimPath (recordingId) {
  return ROUTES.trim.replace(':recordingId', recordingId)
}
