export function createRecentsPreview ({ privacyModule }) {
  return { setHideFromRecents: isHidden => privacyModule.setHideFromRecents(isHidden) }
}
