// ffmpeg is the independent encoder and decoder of the tests. Samples are Float32Array, from -1 to 1.
import { spawnSync } from 'node:child_process'

/** Returns `{ stdout (Buffer), stderr (string) }`; throws unless the exit status is 0. */
export function runCommand (command, commandArguments, input) {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments.map(String), { input, maxBuffer: Infinity })
  if (error) throw error
  if (status !== 0) throw new Error(`${command} exited with status ${status}: ${stderr}`)
  return { stdout, stderr: stderr.toString() }
}

export function runFfmpeg (ffmpegArguments, input) {
  return runCommand('ffmpeg', ['-nostdin', '-y', '-loglevel', 'warning', ...ffmpegArguments], input)
}

function convertBufferToSamples (buffer) {
  return new Float32Array(new Uint8Array(buffer).buffer)
}

/** Returns `{ samples, warnings }`, interleaved and in the file's own format unless one is given. */
export function decodeToPcm (path, { sampleRateHz, channels, startMs } = {}) {
  const { stdout, stderr } = runFfmpeg([
    ...(startMs ? ['-ss', startMs / 1000] : []),
    '-i', path,
    ...(sampleRateHz ? ['-ar', sampleRateHz] : []),
    ...(channels ? ['-ac', channels] : []),
    '-f', 'f32le', '-'
  ])
  return { samples: convertBufferToSamples(stdout), warnings: stderr }
}

/** Returns the mono samples of an ffmpeg source filter, such as `sine=duration=2`. */
export function generateSamples (filterGraph, sampleRateHz) {
  return convertBufferToSamples(runFfmpeg(['-f', 'lavfi', '-i', filterGraph, '-ar', sampleRateHz, '-ac', 1, '-f', 'f32le', '-']).stdout)
}

/** Writes mono `samples` in the format that the extension of `outputPath` names: .wav, or .aac for ADTS. */
export function writeAudioFile ({ samples, sampleRateHz, outputPath, channels = 1, bitrateKbps }) {
  runFfmpeg([
    '-f', 'f32le', '-ar', sampleRateHz, '-ac', 1, '-i', '-',
    '-ac', channels,
    ...(bitrateKbps ? ['-b:a', `${bitrateKbps}k`] : []),
    outputPath
  ], samples)
}

function runFfprobe (path, ffprobeArguments) {
  return JSON.parse(runCommand('ffprobe', ['-loglevel', 'error', '-of', 'json', ...ffprobeArguments, path]).stdout)
}

export function probeAudio (path) {
  const { streams: [stream], format } = runFfprobe(path, ['-show_streams', '-show_format'])
  return {
    containerName: format.format_long_name,
    codecName: stream.codec_name,
    profile: stream.profile,
    sampleRateHz: Number(stream.sample_rate),
    channels: stream.channels,
    durationMs: Math.round(format.duration * 1000)
  }
}

/** Returns `{ startMs, offset, hash }` for each AAC frame, as ffmpeg's demuxer finds it. */
export function listPackets (path) {
  const { packets } = runFfprobe(path, ['-show_entries', 'packet=pts_time,pos,data_hash', '-show_data_hash', 'sha256'])
  return packets.map(packet => ({ startMs: packet.pts_time * 1000, offset: Number(packet.pos), hash: packet.data_hash }))
}
