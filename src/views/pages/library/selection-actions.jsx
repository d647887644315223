import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { deleteRequested } from '#core/deletion/slice.js'
import { selectSelectedCount, selectSelectedIds } from '#core/list/slice.js'
import { shareRequested } from '#core/share/slice.js'
import { Button } from '#views/components/button.jsx'
import { LARGE_BUTTON_HEIGHT, SPACING } from '#views/styles/layout.js'

import { useAnimatedDispatch } from './use-animated-dispatch.js'

export function SelectionActions () {
  const dispatch = useDispatch()
  const dispatchAnimated = useAnimatedDispatch()
  const selectedIds = useSelector(selectSelectedIds)
  const buttonProps = { isDisabled: useSelector(selectSelectedCount) === 0, style: styles.button }

  return (
    <View style={styles.actions}>
      <Button {...buttonProps} icon='share-variant-outline' label='Share' onPress={() => dispatch(shareRequested(selectedIds))} />
      <Button {...buttonProps} icon='trash-can-outline' label='Delete' color='error' onPress={() => dispatchAnimated(deleteRequested(selectedIds))} />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  // As tall as the Record button that these replace, so that the list does not move.
  button: { flex: 1, minHeight: LARGE_BUTTON_HEIGHT, paddingHorizontal: SPACING.xs }
})
