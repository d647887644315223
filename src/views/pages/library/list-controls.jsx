import { useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectMatchingDurationMs, selectMatchingIds } from '#core/list/selectors.js'
import { searchTextChanged, selectSearchText, selectSortOrder, sortOrderChanged } from '#core/list/slice.js'
import { SearchInput } from '#views/components/search-input.jsx'
import { SegmentedControl } from '#views/components/segmented-control.jsx'
import { Text } from '#views/components/text.jsx'
import { formatLongDuration, formatSpokenDuration } from '#views/formatting/durations.js'
import { formatCount, formatNumber } from '#views/formatting/quantities.js'
import { SORT_OPTIONS } from '#views/pages/settings/setting-options.js'
import { BORDER_WIDTH, PAGE_MARGIN, SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'

// With less space beside the sort control, the total moves under it. At the default text size.
const MIN_TOTAL_WIDTH = 88
const NO_BREAK_SPACE = '\u00a0'

export function ListControls () {
  const styles = useStyles()
  const dispatch = useDispatch()
  const searchText = useSelector(selectSearchText)
  const sortOrder = useSelector(selectSortOrder)

  return (
    <View style={styles.controls}>
      <SearchInput label='Search recordings' value={searchText} onChangeText={text => dispatch(searchTextChanged(text))} />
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
  const { fontScale } = useWindowDimensions()
  const label = `${formatCount(recordingCount, 'recording')}, ${formatSpokenDuration(durationMs)}`

  if (recordingCount === 0) return null
  return (
    <View style={[styles.total, { flexBasis: MIN_TOTAL_WIDTH * fontScale }]}>
      <Text variant='caption' color='textSecondary' align='right' accessibilityLabel={label}>
        {`${formatNumber(recordingCount)} · ${formatLongDuration(durationMs).replaceAll(' ', NO_BREAK_SPACE)}`}
      </Text>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  controls: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.xs, borderBottomWidth: BORDER_WIDTH, borderColor: colors.divider },
  sortRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: SPACING.xs },
  total: { flexGrow: 1, alignItems: 'flex-end', paddingVertical: SPACING.xs }
}))
