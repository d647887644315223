/** `promptResult` is true or false for an immediate answer; with null the prompt stays open until `answerPrompt`. */
export function createFakeBiometrics ({ biometryType = 'fingerprint', promptResult = null } = {}) {
  const prompts = []
  let resolvePrompt = null

  return {
    getBiometryType: async () => biometryType,
    async authenticateUser (prompt) {
      prompts.push(prompt)
      if (biometryType === null) return false
      return promptResult ?? new Promise(resolve => { resolvePrompt = resolve })
    },

    setBiometryType (type) { biometryType = type },
    setPromptResult (result) { promptResult = result },
    getPrompts: () => [...prompts],
    isPromptOpen: () => resolvePrompt !== null,
    answerPrompt (isAuthenticated) {
      resolvePrompt?.(isAuthenticated)
      resolvePrompt = null
    }
  }
}
