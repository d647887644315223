import { useEffect, useRef, useState } from 'react'
import { TextInput, View } from 'react-native'
import { Portal } from 'react-native-paper'

import { DialogPanel } from '#views/components/dialog.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/layout.js'
import { createStylesHook, useTheme } from '#views/styles/theme.js'
import { INPUT_FONT } from '#views/styles/typography.js'

/** validate(text) returns an error message or null. onSubmit receives only text that is valid. */
export function TextInputDialog (props) {
  // The text state is inside the Portal: a Portal forwards props one render late, which moves the caret.
  return <Portal><TextInputForm {...props} /></Portal>
}

function TextInputForm ({ title, label, initialValue = '', validate, onSubmit, onCancel, onDismiss = onCancel, children }) {
  const styles = useStyles()
  const { colors, isDark } = useTheme()
  const inputRef = useRef(null)
  const [text, setText] = useState(initialValue)
  const [hasSubmitted, setHasSubmitted] = useState(false)

  const validationMessage = validate(text)
  // Clearing the field to type another value is not reported as an error until it is submitted.
  const errorMessage = text !== '' || hasSubmitted ? validationMessage : null
  useAnnouncement(errorMessage)

  // iOS applies selectTextOnFocus for the focus command only, and not for autoFocus.
  useEffect(() => { inputRef.current.focus() }, [])

  function submitText () {
    setHasSubmitted(true)
    if (!validationMessage) onSubmit(text)
  }

  const actions = [
    onCancel && { label: 'Cancel', onPress: () => onCancel() },
    { label: 'Save', variant: 'accent', onPress: submitText }
  ].filter(Boolean)

  return (
    <DialogPanel
      title={title}
      actions={actions}
      onDismiss={onDismiss && (() => onDismiss(text))}
      isBackdropEnabled={text === initialValue}
    >
      <View style={styles.field}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          returnKeyType='done'
          submitBehavior='submit'
          disableFullscreenUI
          keyboardAppearance={isDark ? 'dark' : 'light'}
          selectionColor={colors.selection}
          cursorColor={colors.accentText}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
          style={[styles.input, errorMessage && styles.invalidInput]}
        />
        {errorMessage && <Text role='alert' variant='small' color='error'>{errorMessage}</Text>}
      </View>
      {children}
    </DialogPanel>
  )
}

const useStyles = createStylesHook(colors => ({
  field: { gap: SPACING.sm },
  input: {
    ...INPUT_FONT,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.textPrimary,
    // The border already marks the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.textPrimary
  },
  invalidInput: { borderColor: colors.error }
}))
