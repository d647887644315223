import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectMatchingDurationMs, selectMatchingIds } from '#core/list/selectors.js'
import { searchTextChanged, selectSearchText, selectSortOrder, sortOrderChanged } from '#core/list/slice.js'
import { SearchField } from '#views/components/search-field.jsx'
import { SegmentedControl } from '#views/components/segmented-control.jsx'
import { Text } from '#views/components/text.jsx'
import { formatLongDuration, formatSpokenDuration } from '#views/formatting/durations.js'
import { formatCount } from '#views/formatting/quantities.js'
import { BORDER_WIDTH, PAGE_MARGIN, SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'

const SORT_OPTIONS = [
  { value: 'newest', label: 'Newest' },
  { value: 'name', label: 'Name' },
  { value: 'longest', label: 'Longest' }
]

export function ListControls () {
  const styles = useStyles()
  const dispatch = useDispatch()
  const searchText = useSelector(selectSearchText)
  const sortOrder = useSelector(selectSortOrder)

  return (
    <View style={styles.controls}>
      <SearchField label='Search recordings' value={searchText} onChangeText={text => dispatch(searchTextChanged(text))} />
      <View style={styles.sortRow}>
        <SegmentedControl
          variant='compact'
          label='Sort by'
          options={SORT_OPTIONS}
          value={sortOrder}
          onChange={value => dispatch(sortOrderChanged(value))}
        />
        <ListTotal />
      </View>
    </View>
  )
}

function ListTotal () {
  const styles = useStyles()
  const recordingCount = useSelector(selectMatchingIds).length
  const durationMs = useSelector(selectMatchingDurationMs)
  const label = `${formatCount(recordingCount, 'recording')}, ${formatSpokenDuration(durationMs)}`

  if (recordingCount === 0) return null
  return (
    <Text variant='caption' color='textSecondary' align='right' accessibilityLabel={label} style={styles.total}>
      {`${recordingCount} · ${formatLongDuration(durationMs)}`}
    </Text>
  )
}

const useStyles = createStylesHook(colors => ({
  controls: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.xs, borderBottomWidth: BORDER_WIDTH, borderColor: colors.divider },
  sortRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', marginTop: SPACING.xs },
  total: { paddingVertical: SPACING.xs }
}))
