import { createElement } from 'react'
import { StyleSheet, Text, useColorScheme, View } from 'react-native'

export const AD_BANNER_TEXT = 'AD SLOT · collapses when empty'

const COLORS_BY_SCHEME = {
  light: { borderColor: '#CFC7B9', color: '#655F57' },
  dark: { borderColor: '#4A433B', color: '#AAA196' }
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', alignSelf: 'center', borderStyle: 'dashed', borderWidth: 1, justifyContent: 'center' },
  text: { fontFamily: 'CommitMono-Regular', fontSize: 11 }
})

export function AdBanner ({ width, height }) {
  const { borderColor, color } = COLORS_BY_SCHEME[useColorScheme()] ?? COLORS_BY_SCHEME.light
  const label = createElement(Text, { allowFontScaling: false, style: [styles.text, { color }] }, AD_BANNER_TEXT)
  return createElement(View, { testID: 'ad-banner', style: [styles.banner, { borderColor, width, height }] }, label)
}
