// Deterministic peak levels that resemble speech: syllables form phrases, separated by pauses. Phrases are cached
// and concatenated, so that hours of levels cost no work per frame.

const NOISE_FLOOR_LEVEL = 70
const QUIETEST_PHRASE_LEVEL = 200
const SYLLABLE_EDGE_DROP = 85
const LEVELS_PER_GAIN_STEP = 4
const MAX_GAIN_STEP = 10
const PHRASE_VARIANT_COUNT = 12
const LONG_PAUSE_VARIANT_INTERVAL = 4

const phraseByKey = new Map()

/** Returns `getRandomInteger(min, max)`, with both bounds inclusive, over a linear congruential generator. */
function createRandomGenerator (seed) {
  let state = [...seed].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) >>> 0, 7)
  return (min, max) => {
    state = (state * 1664525 + 1013904223) >>> 0
    return min + (state >>> 16) % (max - min + 1)
  }
}

function createPhrase (variantIndex, gainStep) {
  const getRandomInteger = createRandomGenerator(`phrase ${variantIndex * 7919}`)
  const createNoise = length => Array.from({ length }, () => NOISE_FLOOR_LEVEL + getRandomInteger(-6, 6))
  const createSyllable = () => {
    const length = getRandomInteger(9, 20)
    const peakLevel = QUIETEST_PHRASE_LEVEL + gainStep * LEVELS_PER_GAIN_STEP + getRandomInteger(-22, 6)
    return Array.from({ length }, (_, index) => peakLevel - SYLLABLE_EDGE_DROP * (2 * index / length - 0.8) ** 2 + getRandomInteger(-5, 5))
  }
  const syllables = Array.from({ length: getRandomInteger(4, 10) }, createSyllable)
  const pauseLength = variantIndex % LONG_PAUSE_VARIANT_INTERVAL === 0 ? getRandomInteger(90, 130) : getRandomInteger(10, 26)
  return String.fromCharCode(...syllables.flat(), ...createNoise(pauseLength))
}

function getPhrase (variantIndex, gainStep) {
  const key = `${variantIndex}/${gainStep}`
  if (!phraseByKey.has(key)) phraseByKey.set(key, createPhrase(variantIndex, gainStep))
  return phraseByKey.get(key)
}

/** Returns `readLevels(frameCount)`, which gives the next peak bytes of the `seed` string as a binary string. */
export function createLevelGenerator (seed) {
  const getRandomInteger = createRandomGenerator(seed)
  let gainStep = getRandomInteger(MAX_GAIN_STEP / 2, MAX_GAIN_STEP)
  let bufferedLevels = ''

  return function readLevels (frameCount) {
    while (bufferedLevels.length < frameCount) {
      bufferedLevels += getPhrase(getRandomInteger(0, PHRASE_VARIANT_COUNT - 1), gainStep)
      gainStep = Math.min(MAX_GAIN_STEP, Math.max(0, gainStep + getRandomInteger(-2, 2)))
    }
    const levels = bufferedLevels.slice(0, frameCount)
    bufferedLevels = bufferedLevels.slice(frameCount)
    return levels
  }
}
