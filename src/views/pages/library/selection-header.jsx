import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectAreAllMatchesSelected, selectMatchingIds } from '#core/list/selectors.js'
import { selectionChanged, selectionEnded, selectSelectedCount } from '#core/list/slice.js'
import { Button } from '#views/components/button.jsx'
import { PageHeader } from '#views/components/page-header.jsx'
import { formatNumber } from '#views/formatting/quantities.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useBackHandler } from '#views/hooks/use-back-handler.js'
import { useIsCurrentPage } from '#views/shell/current-page-context.js'

export function SelectionHeader () {
  const dispatch = useDispatch()
  const matchingIds = useSelector(selectMatchingIds)
  const areAllSelected = useSelector(selectAreAllMatchesSelected)
  const title = `${formatNumber(useSelector(selectSelectedCount))} selected`
  const endSelection = () => dispatch(selectionEnded())

  useAnnouncement(title)
  useBackHandler(endSelection, useIsCurrentPage())

  return (
    <PageHeader title={title} backIcon='close' backLabel='Cancel selection' onBack={endSelection}>
      <Button
        variant='quiet'
        label={areAllSelected ? 'Select none' : 'Select all'}
        isDisabled={matchingIds.length === 0}
        onPress={() => dispatch(selectionChanged(areAllSelected ? [] : matchingIds))}
        style={styles.toggle}
      />
    </PageHeader>
  )
}

const styles = StyleSheet.create({
  toggle: { maxWidth: '42%' }
})
