import { createSimulatedFileSystem, getParentPath } from '#dev/fakes/simulated-file-system.js'

const DIRECTORY_CONTENT = null

/**
 * The fileSystem service over `contentByPath`, in which a file is a binary string and a directory is null.
 * `onChange(path)` is called for each entry that is written or removed.
 */
export function createMemoryFileSystem ({ contentByPath = new Map(), onChange } = {}) {
  function setContent (path, content) {
    contentByPath.set(path, content)
    onChange?.(path)
  }

  function listTreePaths (rootPath) {
    return [...contentByPath.keys()].filter(path => path === rootPath || path.startsWith(`${rootPath}/`))
  }

  function remove (rootPath) {
    for (const path of listTreePaths(rootPath)) {
      contentByPath.delete(path)
      onChange?.(path)
    }
  }

  function copy (sourcePath, destinationPath) {
    for (const path of listTreePaths(sourcePath)) {
      setContent(destinationPath + path.slice(sourcePath.length), contentByPath.get(path))
    }
  }

  function createDirectory (path) {
    if (path === '' || contentByPath.has(path)) return
    createDirectory(getParentPath(path))
    setContent(path, DIRECTORY_CONTENT)
  }

  const volume = {
    getEntry (path) {
      const content = contentByPath.get(path)
      if (content === undefined) return null
      // This volume keeps no modification times.
      return { size: content?.length ?? 0, mtime: new Date(), isDirectory: content === DIRECTORY_CONTENT }
    },
    readBase64: (path, position, length) => btoa(contentByPath.get(path).slice(position, position + length)),
    writeBase64 (path, data, position) {
      const content = contentByPath.get(path) ?? ''
      const bytes = atob(data)
      const prefix = position === content.length ? content : content.slice(0, position).padEnd(position, '\0')
      const suffix = position === content.length ? '' : content.slice(position + bytes.length)
      setContent(path, prefix + bytes + suffix)
    },
    listNames: directoryPath => [...contentByPath.keys()]
      .filter(path => getParentPath(path) === directoryPath)
      .map(path => path.slice(directoryPath.length + 1)),
    createDirectory,
    remove,
    copy,
    rename (sourcePath, destinationPath) {
      copy(sourcePath, destinationPath)
      remove(sourcePath)
    }
  }

  return createSimulatedFileSystem({ volume, rootDirectory: '/hushtape' })
}
