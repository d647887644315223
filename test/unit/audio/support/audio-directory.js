import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'

import { joinSegments } from '#audio/join-segments.js'
import { openM4a } from '#audio/m4a-reader.js'
import { createNodeFileSystem } from '#dev/fakes/node-file-system.js'

import { encodeFrames } from './frames.js'

/** A real temporary directory with helpers for audio files. Call `remove` after the test. */
export function createAudioDirectory () {
  const rootDirectory = mkdtempSync(`${tmpdir()}/hushtape-audio-`)
  const fileSystem = createNodeFileSystem({ rootDirectory })

  async function writeBytes (fileName, data) {
    const path = `${rootDirectory}/${fileName}`
    await fileSystem.writeFile(path, btoa(data), 'base64')
    return path
  }

  function writeSegments (segments) {
    return Promise.all(segments.map((data, index) => writeBytes(`segment-${index}.aac`, data)))
  }

  async function writeM4a (payloads, format) {
    const outputPath = `${rootDirectory}/input.m4a`
    await joinSegments({ fileSystem, segmentPaths: await writeSegments([encodeFrames(payloads, format)]), outputPath })
    return outputPath
  }

  async function readPayloads (path) {
    const { info, readFrames } = await openM4a({ fileSystem, path })
    const { base64Data, frameSizes } = await readFrames(0, info.frameCount)
    const data = atob(base64Data)
    let endOffset = 0
    return frameSizes.map(frameSize => {
      endOffset += frameSize
      return data.slice(endOffset - frameSize, endOffset)
    })
  }

  return {
    fileSystem,
    outputPath: `${rootDirectory}/output.m4a`,
    writeBytes,
    writeSegments,
    writeM4a,
    readPayloads,
    readBytes: async path => atob(await fileSystem.readFile(path, 'base64')),
    remove: () => rmSync(rootDirectory, { recursive: true })
  }
}
