import { useDispatch } from 'react-redux'

import { ROUTES } from '#core/navigation/routes.js'
import { pageOpened } from '#core/navigation/slice.js'
import { Fieldset } from '#views/components/fieldset.jsx'
import { ValueRow } from '#views/components/value-row.jsx'
import { useServices } from '#views/shell/services-context.js'

export function AboutSection () {
  const dispatch = useDispatch()
  const { deviceInfo } = useServices()

  return (
    <Fieldset legend='About'>
      <ValueRow label='Error report' onPress={() => dispatch(pageOpened(ROUTES.errorReport))} />
      <ValueRow label='Open-source licences' onPress={() => dispatch(pageOpened(ROUTES.licences))} />
      <ValueRow label='Version' value={deviceInfo.appVersion} />
    </Fieldset>
  )
}
