import { encodeUint32 } from '#audio/binary-string.js'
import { readM4aInfo } from '#audio/m4a-reader.js'

import { createAudioDirectory } from './support/audio-directory.js'
import { createPayloads, overwriteBytes } from './support/frames.js'

let directory
beforeEach(() => { directory = createAudioDirectory() })
afterEach(() => directory.remove())

function readInfo (path) {
  return readM4aInfo({ fileSystem: directory.fileSystem, path })
}

function overwriteField (data, boxType, offsetFromType, value) {
  return overwriteBytes(data, data.lastIndexOf(boxType) + offsetFromType, encodeUint32(value))
}

test.each([
  { sampleRateHz: 22050, channels: 1, frameCount: 1, durationMs: 46 },
  { sampleRateHz: 44100, channels: 2, frameCount: 64, durationMs: 1486 },
  { sampleRateHz: 48000, channels: 2, frameCount: 750, durationMs: 16000 }
])('reads $frameCount frames of $sampleRateHz Hz and $channels channels', async expected => {
  const path = await directory.writeM4a(createPayloads(expected.frameCount), expected)
  const { size } = await directory.fileSystem.stat(path)

  expect(await readInfo(path)).toEqual({ ...expected, sizeBytes: size })
})

test.each([
  ['no bytes', () => ''],
  ['other content', () => 'not audio '.repeat(100)],
  ['no moov box', data => data.slice(0, data.lastIndexOf('moov') - 4)],
  ['a truncated mdat box', data => data.slice(0, 500)],
  ['a missing last byte', data => data.slice(0, -1)],
  ['extra bytes at the end', data => `${data}extra`],
  ['a moov box that is zeros after its header', data => data.slice(0, data.lastIndexOf('moov') + 4).padEnd(data.length, '\0')],
  ['a renamed stsz box', data => data.replace('stsz', 'free')],
  ['a frame count that contradicts the tables', data => overwriteField(data, 'stsz', 12, 5)],
  ['a timescale of 0', data => overwriteField(data, 'mdhd', 16, 0)],
  ['chunks of 0 frames', data => overwriteField(data, 'stsc', 16, 0)]
])('rejects a file with %s as invalidM4a', async (_, applyDamage) => {
  const data = await directory.readBytes(await directory.writeM4a(createPayloads(100)))
  const path = await directory.writeBytes('damaged.m4a', applyDamage(data))

  await expect(readInfo(path)).rejects.toMatchObject({ name: 'AudioFormatError', code: 'invalidM4a' })
})

test('passes the error for a missing file through', async () => {
  await expect(readInfo(directory.outputPath)).rejects.toMatchObject({ code: 'ENOENT' })
})
