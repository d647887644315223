import { useDispatch, useSelector } from 'react-redux'

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '#core/lock/pin-sagas.js'
import { selectPinSetup, setupPinSubmitted } from '#core/lock/pin-setup-slice.js'
import { ROUTES } from '#core/navigation/routes.js'
import { pageClosed } from '#core/navigation/slice.js'
import { PageFrame } from '#views/components/page-frame.jsx'
import { PageHeader } from '#views/components/page-header.jsx'
import { Text } from '#views/components/text.jsx'
import { MAX_WIDE_CONTENT_WIDTH } from '#views/styles/layout.js'

import { PinEntry } from './pin-entry.jsx'

const RESET_WARNING = 'A forgotten PIN can’t be reset. You would have to reinstall Hushtape, which deletes your recordings.'

const TEXTS_BY_MODE = {
  enable: { title: 'Set a PIN', note: RESET_WARNING, result: 'App lock is on' },
  change: { title: 'Change PIN', note: RESET_WARNING, result: 'PIN changed' },
  disable: { title: 'Turn off app lock', note: 'Anyone who can use this phone will be able to open your recordings.', result: 'App lock is off' }
}

const TEXTS_BY_STEP = {
  current: { headline: 'Current PIN', prompt: 'Enter it to continue' },
  new: { headline: 'New PIN', prompt: `Choose ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits` },
  confirm: { headline: 'Repeat PIN', prompt: 'Enter it once more' },
  saving: { headline: 'Repeat PIN', prompt: 'Saving' },
  done: { headline: 'Done' }
}

export function PinPage () {
  const dispatch = useDispatch()
  const { mode, step, hasMismatch } = useSelector(selectPinSetup)
  const { title, note, result } = TEXTS_BY_MODE[mode]
  const { headline, prompt = result } = TEXTS_BY_STEP[step]

  return (
    <PageFrame maxWidth={MAX_WIDE_CONTENT_WIDTH}>
      <PageHeader title={title} onBack={() => dispatch(pageClosed(ROUTES.pin))} />
      <PinEntry
        headline={headline}
        prompt={prompt}
        error={hasMismatch ? { status: 'That didn’t match', detail: 'Choose your PIN again' } : null}
        isBusy={step === 'saving' || step === 'done'}
        onSubmit={pin => dispatch(setupPinSubmitted(pin))}
      >
        <Text variant='small' color='textSecondary' align='center'>{note}</Text>
      </PinEntry>
    </PageFrame>
  )
}
