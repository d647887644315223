export const BIOMETRY_BY_TYPE = {
  fingerprint: { name: 'fingerprint', icon: 'fingerprint' },
  touchId: { name: 'Touch ID', icon: 'fingerprint' },
  faceId: { name: 'Face ID', icon: 'face-recognition' }
}
