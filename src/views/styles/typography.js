// Each weight is a family of its own. fontWeight is never set, because Android cannot map it to a font file.
const FONT_FAMILIES = {
  regular: 'CommitMono-Regular',
  semiBold: 'CommitMono-SemiBold',
  display: 'DepartureMono-Regular'
}

const { regular, semiBold, display } = FONT_FAMILIES

export const TEXT_VARIANTS = {
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: regular, fontSize: 12, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
  labelStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 20 },
  smallStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 20 },
  button: { fontFamily: semiBold, fontSize: 13, lineHeight: 18, letterSpacing: 0.5, textTransform: 'uppercase' },
  buttonLarge: { fontFamily: semiBold, fontSize: 15, lineHeight: 20, letterSpacing: 1.6, textTransform: 'uppercase' },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  title: { fontFamily: semiBold, fontSize: 17, lineHeight: 24 },
  titleLarge: { fontFamily: semiBold, fontSize: 20, lineHeight: 26 },
  displayLabel: { fontFamily: display, fontSize: 11, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
  displayHeadline: { fontFamily: display, fontSize: 22, lineHeight: 30 },
  displayTitle: { fontFamily: display, fontSize: 22, lineHeight: 28, letterSpacing: 1, textTransform: 'uppercase' },
  displayLarge: { fontFamily: display, fontSize: 33, lineHeight: 42 },
  displayTimer: { fontFamily: display, fontSize: 66, lineHeight: 84 }
}

// iOS offers sizes up to 357%. The layouts hold up to 200%.
export const DEFAULT_MAX_FONT_SCALE = 2

// Text that is already large scales less, so that it fits a 320-point screen at 200% text size.
export const MAX_FONT_SCALES = {
  title: 1.6,
  titleLarge: 1.5,
  displayLabel: 1.5,
  displayHeadline: 1.3,
  displayTitle: 1.3,
  displayLarge: 1.2,
  displayTimer: 1
}

// A lineHeight misaligns the text of a single-line TextInput on iOS.
export const INPUT_FONT = { fontFamily: regular, fontSize: TEXT_VARIANTS.body.fontSize }
