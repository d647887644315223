import { useDispatch, useSelector } from 'react-redux'

import { selectListedIds } from '#core/list/selectors.js'
import { selectDevice } from '#core/settings/device-slice.js'
import { selectSettings, settingsChanged } from '#core/settings/slice.js'
import { shareRequested } from '#core/share/slice.js'
import { Fieldset } from '#views/components/fieldset.jsx'
import { ValueRow } from '#views/components/value-row.jsx'
import { formatCount, formatSize } from '#views/formatting/quantities.js'

import { PickerRow } from './picker-row.jsx'
import { SORT_OPTIONS } from './setting-options.js'

export function LibrarySection () {
  const dispatch = useDispatch()
  const { defaultSort } = useSelector(selectSettings)
  const { usedBytes, availableBytes } = useSelector(selectDevice)
  const recordingIds = useSelector(selectListedIds)
  const isEmpty = recordingIds.length === 0
  const isMeasured = usedBytes !== null
  const countText = formatCount(recordingIds.length, 'recording')

  return (
    <Fieldset legend='Library'>
      <PickerRow
        label='Default sort'
        options={SORT_OPTIONS}
        value={defaultSort}
        onChange={value => dispatch(settingsChanged({ defaultSort: value }))}
      />
      <ValueRow
        label='Storage used'
        value={isMeasured ? formatSize(usedBytes) : '…'}
        description={isMeasured ? `${countText} · ${formatSize(availableBytes)} free` : countText}
      />
      <ValueRow
        label='Export all recordings'
        description={isEmpty ? 'Nothing to export yet' : 'There is no backup, so keep a copy'}
        isDisabled={isEmpty}
        onPress={() => dispatch(shareRequested(recordingIds))}
      />
    </Fieldset>
  )
}
