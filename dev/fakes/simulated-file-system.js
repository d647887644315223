// The fileSystem service over a synchronous `volume` (a real directory or memory). Where Android and iOS differ it
// takes the stricter behaviour, and like react-native-fs it puts the path in every error message.

const DEFAULT_AVAILABLE_BYTES = 64_000_000_000

function createFileError (code, path) {
  return Object.assign(new Error(`${code}: '${path}'`), { code })
}

function assertBase64 (encoding) {
  if (encoding !== 'base64') throw new Error(`encoding must be base64, received ${encoding}`)
}

function getDecodedLength (base64) {
  const paddingLength = Number(base64.endsWith('=')) + Number(base64.endsWith('=='))
  return base64.length / 4 * 3 - paddingLength
}

export function getParentPath (path) {
  return path.slice(0, path.lastIndexOf('/'))
}

export function createSimulatedFileSystem ({ volume, rootDirectory }) {
  const cacheDirectory = `${rootDirectory}/cache`
  let availableBytes = DEFAULT_AVAILABLE_BYTES
  volume.createDirectory(cacheDirectory)

  function requireEntry (path) {
    const entry = volume.getEntry(path)
    if (!entry) throw createFileError('ENOENT', path)
    return entry
  }

  function getFileSize (path) {
    return volume.getEntry(path)?.size ?? 0
  }

  function getTreeSize (path) {
    const { size, isDirectory } = requireEntry(path)
    return isDirectory ? volume.listNames(path).reduce((sum, name) => sum + getTreeSize(`${path}/${name}`), 0) : size
  }

  function allocateBytes (path, byteCount) {
    requireEntry(getParentPath(path))
    if (byteCount > availableBytes) throw createFileError('ENOSPC', path)
    availableBytes -= byteCount
  }

  function writeAt (path, data, position) {
    const size = getFileSize(path)
    const startPosition = position < 0 ? size : position
    allocateBytes(path, Math.max(0, startPosition + getDecodedLength(data) - size))
    volume.writeBase64(path, data, startPosition)
  }

  function removeEntry (path) {
    availableBytes += getTreeSize(path)
    volume.remove(path)
  }

  function assertTransferAllowed (sourcePath, destinationPath) {
    requireEntry(sourcePath)
    requireEntry(getParentPath(destinationPath))
    if (volume.getEntry(destinationPath)) throw createFileError('EEXIST', destinationPath)
  }

  return {
    dataDirectory: `${rootDirectory}/data`,
    cacheDirectory,
    async readFile (path, encoding) {
      assertBase64(encoding)
      return volume.readBase64(path, 0, requireEntry(path).size)
    },
    async read (path, length, position, encoding) {
      assertBase64(encoding)
      const { size } = requireEntry(path)
      if (length > 0 && position >= size) throw createFileError('EOF', path)
      return volume.readBase64(path, position, Math.min(length, Math.max(0, size - position)))
    },
    async writeFile (path, data, encoding) {
      assertBase64(encoding)
      // The file is truncated before the write, so a full disk destroys the previous content.
      if (volume.getEntry(path)) removeEntry(path)
      writeAt(path, '', 0)
      writeAt(path, data, 0)
    },
    async appendFile (path, data, encoding) {
      assertBase64(encoding)
      writeAt(path, data, -1)
    },
    async write (path, data, position, encoding) {
      assertBase64(encoding)
      writeAt(path, data, volume.getEntry(path) ? position : 0)
    },
    stat: async path => ({ size: requireEntry(path).size }),
    exists: async path => volume.getEntry(path) !== null,
    async readDir (path) {
      if (!requireEntry(path).isDirectory) throw createFileError('ENOTDIR', path)
      // The phone returns entries unsorted; descending order exposes a caller that relies on ascending order.
      return volume.listNames(path).sort().reverse().map(name => {
        const { size, mtime, isDirectory } = requireEntry(`${path}/${name}`)
        return { name, path: `${path}/${name}`, size, mtime, isFile: () => !isDirectory, isDirectory: () => isDirectory }
      })
    },
    mkdir: async path => volume.createDirectory(path),
    unlink: async path => removeEntry(path),
    async moveFile (sourcePath, destinationPath) {
      assertTransferAllowed(sourcePath, destinationPath)
      volume.rename(sourcePath, destinationPath)
    },
    async copyFile (sourcePath, destinationPath) {
      assertTransferAllowed(sourcePath, destinationPath)
      allocateBytes(destinationPath, getFileSize(sourcePath))
      volume.copy(sourcePath, destinationPath)
    },
    async commitFile (temporaryPath, destinationPath) {
      requireEntry(temporaryPath)
      requireEntry(getParentPath(destinationPath))
      availableBytes += getFileSize(destinationPath)
      volume.rename(temporaryPath, destinationPath)
    },
    getAvailableBytes: async () => availableBytes,
    setAvailableBytes (byteCount) {
      availableBytes = byteCount
    }
  }
}
