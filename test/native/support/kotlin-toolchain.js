import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'
import { PROJECT_DIRECTORY } from './android-project.js'

const DEBIAN_JUNIT_CLASSPATH = ['/usr/share/java/junit4.jar', '/usr/share/java/hamcrest.jar'].join(path.delimiter)

// The Kotlin version in android/build.gradle, so that a newer compiler rejects newer syntax and library calls.
const KOTLIN_LANGUAGE_VERSION = '2.1'

/** Runs a program from PATH in the project directory and returns its standard output. */
export function runTool (command, commandArguments) {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' })
  if (error?.code === 'ENOENT') throw new Error(`${command} is not on PATH; the native tests need kotlinc, ktlint, java and ffmpeg`)
  if (error) throw error
  if (status !== 0) throw new Error(`${command} exited with status ${status}\n${stdout}${stderr}`)
  return stdout
}

function getJunitClasspath () {
  const classpath = process.env.JUNIT_CLASSPATH ?? DEBIAN_JUNIT_CLASSPATH
  const missingPath = classpath.split(path.delimiter).find(jarPath => !existsSync(jarPath))
  if (missingPath) throw new Error(`${missingPath} does not exist; install the junit4 package or set JUNIT_CLASSPATH to the JUnit 4 and Hamcrest jars`)
  return classpath
}

export function compileKotlin ({ sourcePaths, jarPath }) {
  runTool('kotlinc', [
    ...sourcePaths,
    '-language-version', KOTLIN_LANGUAGE_VERSION,
    '-api-version', KOTLIN_LANGUAGE_VERSION,
    '-classpath', getJunitClasspath(),
    '-Werror',
    '-include-runtime',
    '-d', jarPath
  ])
}

export function runJavaClass ({ jarPath, className, classArguments }) {
  return runTool('java', ['-classpath', [jarPath, getJunitClasspath()].join(path.delimiter), className, ...classArguments])
}
