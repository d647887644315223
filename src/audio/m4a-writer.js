// Writes ftyp, mdat and moov in that order, so frames go straight to disk and only their sizes stay in
// memory. The file is unreadable until finishFile resolves.
import { encodeUint32 } from '#audio/binary-string.js'
import { convertFramesToMs } from '#audio/frame-time.js'
import { createMovieBox } from '#audio/m4a-movie.js'
import { createSampleTable } from '#audio/m4a-sample-table.js'
import { BOX_HEADER_LENGTH, createBox, encodeBoxHeader } from '#audio/mp4-box.js'

export const FILE_TYPE_BOX = createBox('ftyp', {
  majorBrand: 'M4A ',
  minorVersion: encodeUint32(0),
  compatibleBrands: ['M4A ', 'mp42', 'isom']
}).join('')

const DATA_OFFSET = FILE_TYPE_BOX.length + BOX_HEADER_LENGTH
const APPEND_BATCH_BYTES = 500_000

/** The first `appendFrames` creates or replaces `outputPath`. Await each call before the next. */
export function createM4aWriter ({ fileSystem, outputPath }) {
  const sampleTable = createSampleTable(DATA_OFFSET)

  async function appendFrames ({ base64Data, frameSizes }) {
    if (sampleTable.getFrameCount() === 0) {
      await fileSystem.writeFile(outputPath, btoa(FILE_TYPE_BOX + encodeBoxHeader('mdat', 0)), 'base64')
    }
    await fileSystem.appendFile(outputPath, base64Data, 'base64')
    sampleTable.addFrames(frameSizes)
  }

  async function appendPieces (pieces) {
    let appendedLength = 0
    let batch = ''
    for (const [index, piece] of pieces.entries()) {
      batch += piece
      if (batch.length >= APPEND_BATCH_BYTES || index === pieces.length - 1) {
        await fileSystem.appendFile(outputPath, btoa(batch), 'base64')
        appendedLength += batch.length
        batch = ''
      }
    }
    return appendedLength
  }

  /** `sizeBytes` counts the bytes passed to `fileSystem`, for the caller to compare with `stat`. */
  async function finishFile ({ sampleRateHz, channels }) {
    const frameCount = sampleTable.getFrameCount()
    const dataLength = sampleTable.getDataLength()
    const sampleTableBox = sampleTable.createSampleTableBox({ sampleRateHz, channels })
    const movieLength = await appendPieces(createMovieBox({ sampleRateHz, frameCount, sampleTableBox }))
    await fileSystem.write(outputPath, btoa(encodeBoxHeader('mdat', dataLength)), FILE_TYPE_BOX.length, 'base64')
    return { durationMs: convertFramesToMs(frameCount, sampleRateHz), sizeBytes: DATA_OFFSET + dataLength + movieLength }
  }

  return { appendFrames, finishFile }
}
