import app.hushtape.core.ADTS_HEADER_SIZE_BYTES
import app.hushtape.core.RecordingFormat
import app.hushtape.core.SegmentWriter
import java.io.File

private const val PAUSE_FRAME_INDEX = 100
private const val PEAK_LEVEL = 200

/**
 * Writes the raw frames of an ADTS file as segments, with one pause, and prints each closed segment as JSON.
 * Arguments: inputPath outputDirectory sampleRateHz channels bitrateKbps.
 */
fun main(arguments: Array<String>) {
    val (inputPath, outputDirectory) = arguments
    val (sampleRateHz, channels, bitrateKbps) = arguments.drop(2).map(String::toInt)
    val format = RecordingFormat(sampleRateHz, channels, bitrateKbps)
    val writer = SegmentWriter(File(outputDirectory), format, Runnable::run) { path, durationMs ->
        println("""{"path":"$path","durationMs":$durationMs}""")
    }
    readPayloads(File(inputPath).readBytes()).forEachIndexed { frameIndex, payload ->
        if (frameIndex == PAUSE_FRAME_INDEX) writer.closeSegment()
        writer.writeFrame(payload, PEAK_LEVEL)
    }
    writer.closeSegment()
}

private fun readPayloads(bytes: ByteArray): List<ByteArray> = buildList {
    var offset = 0
    while (offset < bytes.size) {
        val (highBits, middleBits, lowBits) = (3..5).map { bytes[offset + it].toInt() and 0xFF }
        val frameSizeBytes = ((highBits and 0x03) shl 11) or (middleBits shl 3) or (lowBits shr 5)
        add(bytes.copyOfRange(offset + ADTS_HEADER_SIZE_BYTES, offset + frameSizeBytes))
        offset += frameSizeBytes
    }
}
