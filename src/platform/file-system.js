// Android ignores both options. A stricter protection class would block new segments while the phone is locked.
const DIRECTORY_OPTIONS = {
  NSURLIsExcludedFromBackupKey: true,
  NSFileProtectionKey: 'NSFileProtectionCompleteUntilFirstUserAuthentication'
}

export function createFileSystem ({ reactNativeFs, storageModule, platformName }) {
  // On iOS, Documents can be exposed in the Files app; Library cannot. On Android it is the private files directory.
  const privateDirectory = platformName === 'ios' ? reactNativeFs.LibraryDirectoryPath : reactNativeFs.DocumentDirectoryPath
  const dataDirectory = `${privateDirectory}/hushtape`

  return {
    dataDirectory,
    cacheDirectory: reactNativeFs.CachesDirectoryPath,
    readFile: reactNativeFs.readFile,
    writeFile: reactNativeFs.writeFile,
    appendFile: reactNativeFs.appendFile,
    write: reactNativeFs.write,
    stat: reactNativeFs.stat,
    exists: reactNativeFs.exists,
    readDir: reactNativeFs.readDir,
    unlink: reactNativeFs.unlink,
    copyFile: reactNativeFs.copyFile,
    async read (path, length, position, encoding) {
      // iOS takes length 0 to mean the rest of the file.
      return length === 0 ? '' : reactNativeFs.read(path, length, position, encoding)
    },
    async mkdir (path) {
      // The backup exclusion applies to the last path component only, not to parents created on the way.
      if (path.startsWith(`${dataDirectory}/`)) await reactNativeFs.mkdir(dataDirectory, DIRECTORY_OPTIONS)
      await reactNativeFs.mkdir(path, DIRECTORY_OPTIONS)
    },
    async moveFile (sourcePath, destinationPath) {
      // iOS rejects an existing destinationPath, but Android replaces it.
      if (await reactNativeFs.exists(destinationPath)) {
        throw Object.assign(new Error('moveFile destinationPath already exists'), { code: 'EEXIST' })
      }
      await reactNativeFs.moveFile(sourcePath, destinationPath)
    },
    commitFile: (temporaryPath, destinationPath) => storageModule.commitFile(temporaryPath, destinationPath),
    getAvailableBytes: () => storageModule.getAvailableBytes()
  }
}
