export async function createAudioFileUrl (fileSystem, path) {
  const content = atob(await fileSystem.readFile(path, 'base64'))
  const bytes = new Uint8Array(content.length)
  for (let index = 0; index < content.length; index++) bytes[index] = content.charCodeAt(index)
  return URL.createObjectURL(new Blob([bytes], { type: 'audio/mp4' }))
}
