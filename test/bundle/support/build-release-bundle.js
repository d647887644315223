import { execFile } from 'node:child_process'
import { readFile, stat } from 'node:fs/promises'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url))
const REACT_NATIVE_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js')
const HERMESC_PATH_BY_HOST = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }
const HERMESC_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMESC_PATH_BY_HOST[process.platform])

function runCommand (commandPath, parameters) {
  return promisify(execFile)(commandPath, parameters, { cwd: PROJECT_DIRECTORY })
}

function convertToProjectPath (sourcePath) {
  return path.relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, sourcePath)).replaceAll(path.sep, '/')
}

/**
 * Compiles with debug information, as Xcode does; Gradle strips it, so the Android size is an upper bound.
 * `modulePaths` are relative to the project directory.
 */
export async function buildReleaseBundle ({ platformName, outputDirectory }) {
  const bundlePath = path.join(outputDirectory, 'index.bundle')
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${bundlePath}.hbc`

  await runCommand(process.execPath, [
    REACT_NATIVE_CLI_PATH, 'bundle',
    '--platform', platformName,
    '--entry-file', 'index.js',
    '--dev', 'false',
    '--minify', 'false',
    // As in the Xcode and Gradle builds. Metro's cache can hold the output of an earlier Babel configuration.
    '--reset-cache',
    '--bundle-output', bundlePath,
    '--sourcemap-output', sourceMapPath,
    '--assets-dest', outputDirectory
  ])
  await runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath])

  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'))
  return {
    modulePaths: sources.map(convertToProjectPath),
    bundleSizeBytes: (await stat(bundlePath)).size,
    bytecodeSizeBytes: (await stat(bytecodePath)).size
  }
}
