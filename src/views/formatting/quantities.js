const SIZE_UNITS = ['kB', 'MB', 'GB']
const BYTES_PER_KILOBYTE = 1000
const HZ_PER_KILOHERTZ = 1000

const ONE_DECIMAL_FORMAT = new Intl.NumberFormat(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 })
const NUMBER_FORMAT = new Intl.NumberFormat()

/** Formats with the digits and separators of the phone's locale. */
export function formatNumber (value) {
  return NUMBER_FORMAT.format(value)
}

/** Returns "1 bookmark" or "3 bookmarks". singularNoun must have a regular plural. */
export function formatCount (count, singularNoun) {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`
}

/** Returns "340 kB", "1.0 MB", "44 MB" or "1.2 GB", in decimal units. */
export function formatSize (sizeBytes) {
  let value = sizeBytes / BYTES_PER_KILOBYTE
  let unitIndex = 0
  while (Math.round(value) >= BYTES_PER_KILOBYTE && unitIndex < SIZE_UNITS.length - 1) {
    value /= BYTES_PER_KILOBYTE
    unitIndex += 1
  }
  const hasFraction = unitIndex > 0 && Math.round(value * 10) < 100
  return `${hasFraction ? ONE_DECIMAL_FORMAT.format(value) : formatNumber(Math.round(value))} ${SIZE_UNITS[unitIndex]}`
}

/** Returns "22.05 kHz", "44.1 kHz" or "48 kHz". */
export function formatSampleRate (sampleRateHz) {
  return `${formatNumber(sampleRateHz / HZ_PER_KILOHERTZ)} kHz`
}

export function formatChannels (channelCount) {
  return channelCount === 1 ? 'Mono' : 'Stereo'
}
