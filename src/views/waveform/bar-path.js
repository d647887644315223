const MIN_BAR_HEIGHT = 2

function roundCoordinate (value) {
  return Math.round(value * 10) / 10
}

/** Returns one SVG path, to be filled, of vertically centred bars. heights are fractions of height, from 0 to 1. */
export function createBarPath ({ heights, barWidth, barStep, height, startX = 0 }) {
  let path = ''
  for (let index = 0; index < heights.length; index++) {
    const barHeight = roundCoordinate(Math.max(MIN_BAR_HEIGHT, heights[index] * height))
    const x = roundCoordinate(startX + index * barStep)
    path += `M${x} ${roundCoordinate((height - barHeight) / 2)}h${barWidth}v${barHeight}h${-barWidth}z`
  }
  return path
}

/** Averages heights into barCount values. With more bars than heights, adjacent bars share a height. */
export function resampleHeights (heights, barCount) {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * heights.length / barCount)
    const endIndex = Math.max(startIndex + 1, Math.floor((barIndex + 1) * heights.length / barCount))
    return heights.slice(startIndex, endIndex).reduce((sum, value) => sum + value, 0) / (endIndex - startIndex)
  })
}
