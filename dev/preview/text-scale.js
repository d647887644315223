// Imitates the phone's text size setting, which react-native-web lacks: it fixes fontScale at 1 and drops
// allowFontScaling and maxFontSizeMultiplier, so those props are read from the React fiber of each text element.
import { Dimensions } from 'react-native'

const TEXT_SELECTOR = '#root :is([dir="auto"], [dir="auto"] span, input, textarea)'

function getMaxScale (element) {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'))
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
    if (allowFontScaling === false) return 1
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier
  }
  return Infinity
}

function scaleTextElements (textScale) {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)]
  for (const element of elements) delete element.dataset.textScaled
  const metrics = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element)
    return { element, fontSize, lineHeight, scale: Math.min(textScale, getMaxScale(element)) }
  })
  for (const { element, fontSize, lineHeight, scale } of metrics) {
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`)
    element.style.setProperty('--line-height', lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`)
    element.dataset.textScaled = 'true'
  }
}

export function applyTextScale (textScale) {
  Dimensions.get('window').fontScale = textScale
  new MutationObserver(() => scaleTextElements(textScale)).observe(document.body, { childList: true, subtree: true })
}
