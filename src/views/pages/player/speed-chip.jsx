import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { speedCycleRequested } from '#core/player/slice.js'
import { selectSettings } from '#core/settings/slice.js'
import { useButtonVariant } from '#views/components/button-variants.js'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'

// "1.5x" must fit the chip, whose width is fixed.
const MAX_SPEED_FONT_SCALE = 1.5

export function SpeedChip () {
  const dispatch = useDispatch()
  const { surfaceStyle } = useButtonVariant('outline')
  const speedLabel = `${useSelector(state => selectSettings(state).playbackSpeed)}x`

  return (
    <Touchable label={`Speed ${speedLabel}`} onPress={() => dispatch(speedCycleRequested())} style={[surfaceStyle, styles.chip]}>
      <Text variant='smallStrong' maxFontSizeMultiplier={MAX_SPEED_FONT_SCALE}>{speedLabel}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center' }
})
