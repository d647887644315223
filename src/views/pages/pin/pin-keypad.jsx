import { memo } from 'react'
import { I18nManager, View } from 'react-native'

import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'

const DIGIT_ROWS = [['1', '2', '3'], ['4', '5', '6'], ['7', '8', '9']]
const MIN_KEYPAD_HEIGHT = 4 * MIN_TARGET_SIZE + 3 * SPACING.sm
const MAX_KEYPAD_HEIGHT = 336

/** isBusy blocks the digits without dimming them, so that the keypad does not flash during a PIN check. */
export function PinKeypad ({ isDisabled, isBusy, canDelete, canSubmit, onDigit, onDelete, onClear, onSubmit, style }) {
  const styles = useStyles()
  const renderDigitKey = digit => <DigitKey key={digit} digit={digit} isDisabled={isDisabled} isBusy={isBusy} onDigit={onDigit} />

  return (
    <View style={[styles.keypad, style]}>
      {DIGIT_ROWS.map(digits => <View key={digits[0]} style={styles.row}>{digits.map(renderDigitKey)}</View>)}
      <View style={styles.row}>
        <Touchable label='Delete digit' isDisabled={!canDelete} onPress={onDelete} onLongPress={onClear} style={styles.key}>
          <Icon name='backspace-outline' size={28} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable label='Submit PIN' feedback='fade' isDisabled={!canSubmit} onPress={onSubmit} style={[styles.key, canSubmit && styles.submitKey]}>
          <Icon name='check' size={28} color={canSubmit ? 'onFill' : 'textPrimary'} />
        </Touchable>
      </View>
    </View>
  )
}

const DigitKey = memo(function DigitKey ({ digit, isDisabled, isBusy, onDigit }) {
  const styles = useStyles()
  return (
    <Touchable label={digit} isDisabled={isDisabled || isBusy} isDimmed={isDisabled} onPress={() => onDigit(digit)} style={[styles.key, styles.digitKey]}>
      <Text variant='displayLarge' maxFontSizeMultiplier={1}>{digit}</Text>
    </Touchable>
  )
})

const useStyles = createStylesHook(colors => ({
  keypad: { flexGrow: 1, flexBasis: MIN_KEYPAD_HEIGHT, maxHeight: MAX_KEYPAD_HEIGHT, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  // Digits run left to right in every language.
  row: { flex: 1, flexDirection: I18nManager.getConstants().isRTL ? 'row-reverse' : 'row', gap: SPACING.sm },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: BORDER_WIDTH, borderColor: colors.transparent },
  digitKey: { borderColor: colors.border, backgroundColor: colors.surfaceOverlay },
  submitKey: { backgroundColor: colors.accentFill }
}))
