import { Keyboard } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsSelecting } from '#core/list/slice.js'
import { ROUTES } from '#core/navigation/routes.js'
import { pageOpened } from '#core/navigation/slice.js'
import { IconButton } from '#views/components/icon-button.jsx'
import { PageHeader } from '#views/components/page-header.jsx'

import { SelectionHeader } from './selection-header.jsx'

export function LibraryHeader ({ isLoading }) {
  const dispatch = useDispatch()
  const isSelecting = useSelector(selectIsSelecting)

  function openSettings () {
    Keyboard.dismiss()
    dispatch(pageOpened(ROUTES.settings))
  }

  if (isSelecting) return <SelectionHeader />
  return (
    <PageHeader title='Hushtape' titleVariant='displayTitle'>
      <IconButton icon='cog-outline' label='Settings' isDisabled={isLoading} isDimmed={false} onPress={openSettings} />
    </PageHeader>
  )
}
