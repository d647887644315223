// The typed digits exist only in this component's state, until they are submitted or the app leaves the foreground.

import { useCallback, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsInForeground } from '#core/app/slice.js'
import { isValidPin, MAX_PIN_LENGTH, selectRemainingAttemptCount } from '#core/lock/pin-sagas.js'
import { selectLock } from '#core/lock/slice.js'
import { formatCount } from '#views/formatting/quantities.js'
import { PAGE_MARGIN, SPACING } from '#views/styles/layout.js'

import { PinDisplay } from './pin-display.jsx'
import { PinKeypad } from './pin-keypad.jsx'

const MAX_COLUMN_WIDTH = 420
const MAX_COLUMN_HEIGHT = 780
const PROMPT_BASE_HEIGHT = 240
const MIN_STACKED_WINDOW_HEIGHT = 560

/**
 * The PIN display and keypad, with children between them. It shows a wrong PIN and the cooldown by itself;
 * error is any other `{ status, detail }` to show until the next digit is typed.
 */
export function PinEntry ({ headline, prompt, error, isBusy = false, onSubmit, children }) {
  const [pin, setPin] = useState('')
  const { width, height } = useWindowDimensions()
  const { isCheckingPin, isPinWrong, cooldownSeconds } = useSelector(selectLock)
  const remainingAttemptCount = useSelector(selectRemainingAttemptCount)
  const isInForeground = useSelector(selectIsInForeground)
  if (!isInForeground && pin !== '') setPin('')

  const isSideBySide = width > height && height < MIN_STACKED_WINDOW_HEIGHT
  const wrongPinError = isPinWrong ? { status: 'Wrong PIN', detail: `${formatCount(remainingAttemptCount, 'attempt')} left` } : null

  const appendDigit = useCallback(digit => setPin(current => (current + digit).slice(0, MAX_PIN_LENGTH)), [])

  function submitPin () {
    setPin('')
    onSubmit(pin)
  }

  // The keypad is outside the ScrollView, so that it stays on the screen at any text size.
  return (
    <View style={styles.container}>
      <View style={isSideBySide ? styles.row : styles.column}>
        <ScrollView alwaysBounceVertical={false} style={isSideBySide ? styles.half : styles.scroll} contentContainerStyle={styles.prompt}>
          <PinDisplay
            headline={headline}
            prompt={isCheckingPin ? 'Checking' : prompt}
            error={pin === '' ? wrongPinError ?? error : null}
            digitCount={pin.length}
            cooldownSeconds={cooldownSeconds}
          />
          <View style={styles.extras}>{children}</View>
        </ScrollView>
        <PinKeypad
          isDisabled={cooldownSeconds > 0}
          isBusy={isBusy || isCheckingPin}
          canDelete={pin !== ''}
          canSubmit={isValidPin(pin)}
          onDigit={appendDigit}
          onDelete={() => setPin(current => current.slice(0, -1))}
          onClear={() => setPin('')}
          onSubmit={submitPin}
          style={isSideBySide && styles.half}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: PAGE_MARGIN },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, maxHeight: MAX_COLUMN_HEIGHT, gap: SPACING.sm },
  row: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: 2 * MAX_COLUMN_WIDTH, gap: SPACING.lg },
  half: { flexGrow: 1, flexBasis: 0 },
  // Without a flexBasis, Yoga stretches a view with growing children to the full height and the keypad cannot grow.
  scroll: { flexBasis: PROMPT_BASE_HEIGHT },
  prompt: { flexGrow: 1, gap: SPACING.sm },
  extras: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm }
})
