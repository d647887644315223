import { View } from 'react-native'

import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { BORDER_WIDTH, SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'

const MAX_LABEL_SCALE = 1.5

/** variant 'framed' fills its row inside a border; 'compact' is as wide as its labels. value may match no option. */
export function SegmentedControl ({ label, options, value, onChange, variant = 'framed' }) {
  const styles = useStyles()
  const isFramed = variant === 'framed'

  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, isFramed && styles.framedGroup]}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role='radio'
            label={option.label}
            aria-checked={isSelected}
            feedback={isFramed && !isSelected ? 'highlight' : 'fade'}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isFramed && styles.framedSegment]}
          >
            <View style={[styles.block, isFramed && styles.framedBlock, isSelected && styles.selectedBlock]}>
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'onInk' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  framedGroup: { borderWidth: BORDER_WIDTH, borderColor: colors.border },
  segment: { justifyContent: 'center' },
  framedSegment: { flexGrow: 1, minWidth: '33%' },
  block: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 10, paddingVertical: 6 },
  framedBlock: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  selectedBlock: { backgroundColor: colors.inkFill }
}))
