import { Searchbar } from 'react-native-paper'

import { Icon } from '#views/components/icon.jsx'
import { IconButton } from '#views/components/icon-button.jsx'
import { MIN_TARGET_SIZE } from '#views/styles/layout.js'
import { createStylesHook, useTheme } from '#views/styles/theme.js'

// A single line cannot wrap. At this scale the placeholder still fits a 320-point screen.
const MAX_TEXT_SCALE = 1.5

function renderSearchIcon () {
  return <Icon name='magnify' size={22} color='textSecondary' />
}

/** label is both the placeholder and the accessible name. */
export function SearchInput ({ label, value, onChangeText }) {
  const styles = useStyles()
  const { colors } = useTheme()
  // Replaces Paper's clear button, which is smaller than the minimum target and stays focusable while invisible.
  const renderClearButton = () => value !== '' && (
    <IconButton icon='close' iconSize={20} color='textSecondary' label='Clear search' onPress={() => onChangeText('')} />
  )

  return (
    <Searchbar
      role='searchbox'
      aria-label={label}
      icon={renderSearchIcon}
      searchAccessibilityLabel='Search'
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize='none'
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.selection}
      cursorColor={colors.accentText}
      right={renderClearButton}
      style={styles.field}
      inputStyle={styles.input}
    />
  )
}

const useStyles = createStylesHook(colors => ({
  field: { backgroundColor: colors.surfaceSecondary },
  input: { minWidth: 0, minHeight: MIN_TARGET_SIZE, color: colors.textPrimary }
}))
