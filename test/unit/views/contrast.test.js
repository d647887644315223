import { BUTTON_VARIANTS } from '#views/components/button-variants.js'
import { DARK_COLORS, LIGHT_COLORS } from '#views/styles/colors.js'

const MIN_TEXT_CONTRAST = 4.5

function combineTokens (textTokens, backgroundTokens) {
  return textTokens.flatMap(text => backgroundTokens.map(background => [text, background]))
}

const TEXT_PAIRS = [
  ...combineTokens(['textPrimary', 'textSecondary', 'accentText', 'error', 'success'], ['background', 'surfaceSecondary', 'surfaceOverlay']),
  ...combineTokens(['displayForeground', 'displaySecondary', 'displayHighlight'], ['displayBackground', 'displayCenter']),
  ...Object.values(BUTTON_VARIANTS).filter(({ fill }) => fill).map(({ content, fill }) => [content, fill]),
  ['accentOnInk', 'inkFill']
]

// Relative luminance and contrast ratio as WCAG 2 defines them.
function computeLuminance (hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9A-F]{2}/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value => value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrast (...hexColors) {
  const luminances = hexColors.map(computeLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

test('both themes define the same tokens', () => {
  expect(Object.keys(DARK_COLORS)).toEqual(Object.keys(LIGHT_COLORS))
})

describe.each([['light', LIGHT_COLORS], ['dark', DARK_COLORS]])('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })
})
