export function createFakeRecentsPreview () {
  let isHidden = false
  return {
    async setHideFromRecents (nextIsHidden) { isHidden = nextIsHidden },
    isHidden: () => isHidden
  }
}
