/** Returns the root mean square of each run of windowLength samples. */
export function computeLoudness (samples, windowLength) {
  return Array.from({ length: Math.floor(samples.length / windowLength) }, (_, index) => {
    const windowSamples = samples.subarray(Math.round(index * windowLength), Math.round((index + 1) * windowLength))
    return Math.sqrt(windowSamples.reduce((sum, sample) => sum + sample * sample, 0) / windowSamples.length)
  })
}

function subtractMean (values) {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length
  return values.map(value => value - mean)
}

/** Pearson's coefficient of two series of equal length. */
export function computeCorrelation (firstValues, secondValues) {
  const [first, second] = [firstValues, secondValues].map(subtractMean)
  return first.reduce((sum, value, index) => sum + value * second[index], 0) / (Math.hypot(...first) * Math.hypot(...second))
}

/** Returns `{ startIndex, correlation }` of the part of values that excerpt matches best. */
export function findBestMatch (values, excerpt) {
  let bestMatch = { startIndex: -1, correlation: -1 }
  for (let startIndex = 0; startIndex + excerpt.length <= values.length; startIndex++) {
    const correlation = computeCorrelation(values.slice(startIndex, startIndex + excerpt.length), excerpt)
    if (correlation > bestMatch.correlation) bestMatch = { startIndex, correlation }
  }
  return bestMatch
}
