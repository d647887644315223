import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

import { ActionSheet } from '#views/components/action-sheet.jsx'
import { Button } from '#views/components/button.jsx'
import { Dialog } from '#views/components/dialog.jsx'
import { OptionPickerDialog } from '#views/components/option-picker-dialog.jsx'
import { OverlayHost } from '#views/components/overlay-host.jsx'
import { SearchInput } from '#views/components/search-input.jsx'
import { SegmentedControl } from '#views/components/segmented-control.jsx'
import { Snackbar } from '#views/components/snackbar.jsx'
import { SwitchRow } from '#views/components/switch-row.jsx'
import { TextInputDialog } from '#views/components/text-input-dialog.jsx'
import { useBackHandler } from '#views/hooks/use-back-handler.js'
import { ThemeProvider } from '#views/styles/theme-provider.jsx'

const OPTIONS = [{ value: 1, label: 'Mono' }, { value: 2, label: 'Stereo', isDisabled: true }]

beforeEach(() => jest.useFakeTimers())

async function renderThemed (element) {
  render(<ThemeProvider><OverlayHost>{element}</OverlayHost></ThemeProvider>)
  await act(() => jest.advanceTimersByTimeAsync(500))
}

function pressBackdrop () {
  fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }))
}

test('a switch row reports the opposite of its state when pressed', async () => {
  const onChange = jest.fn()
  await renderThemed(<SwitchRow label='App lock' isOn onChange={onChange} />)

  fireEvent.press(screen.getByRole('switch', { name: 'App lock', checked: true }))

  expect(onChange).toHaveBeenCalledWith(false)
})

test('a segmented control exposes its selected option', async () => {
  await renderThemed(<SegmentedControl label='Channels' options={OPTIONS} value={1} onChange={jest.fn()} />)

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Mono')
})

test('a disabled option cannot be picked', async () => {
  const onSelect = jest.fn()
  await renderThemed(<OptionPickerDialog title='Channels' options={OPTIONS} value={1} onSelect={onSelect} onCancel={jest.fn()} />)

  fireEvent.press(screen.getByRole('radio', { name: 'Stereo', disabled: true }))

  expect(onSelect).not.toHaveBeenCalled()
})

test('the clear button empties the search field', async () => {
  const onChangeText = jest.fn()
  await renderThemed(<SearchInput label='Search recordings' value='al' onChangeText={onChangeText} />)

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }))

  expect(onChangeText).toHaveBeenCalledWith('')
})

test('a snackbar stays until its caller unmounts it', async () => {
  await renderThemed(<Snackbar message='Deleted' actionLabel='Undo' onAction={jest.fn()} countdownMs={5000} expiresAtMs={Date.now() + 5000} />)

  await act(() => jest.advanceTimersByTimeAsync(20_000))

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen()
})

test('an open dialog hides the page from screen readers', async () => {
  await renderThemed(<><Button label='Record' onPress={jest.fn()} /><Dialog title='Recovered' /></>)

  expect(screen.queryByRole('button', { name: 'Record' })).toBeNull()
})

test('an action sheet closes before it runs the chosen action', async () => {
  const calls = []
  const actions = [{ label: 'Rename', onPress: () => calls.push('rename') }]
  await renderThemed(<ActionSheet title='Alpha' actions={actions} onDismiss={() => calls.push('dismiss')} />)

  fireEvent.press(screen.getByRole('button', { name: 'Rename' }))

  expect(calls).toEqual(['dismiss', 'rename'])
})

describe('text input dialog', () => {
  async function renderDialog (text) {
    const handlers = { onSubmit: jest.fn(), onCancel: jest.fn() }
    const validateName = name => name.includes('/') ? 'No slashes' : null
    await renderThemed(<TextInputDialog title='Rename' label='Name' initialValue='Alpha' validate={validateName} {...handlers} />)
    fireEvent.changeText(screen.getByLabelText('Name'), text)
    return handlers
  }

  test('submits valid text from the keyboard', async () => {
    const { onSubmit } = await renderDialog('Lecture 3')

    fireEvent(screen.getByLabelText('Name'), 'submitEditing')

    expect(onSubmit).toHaveBeenCalledWith('Lecture 3')
  })

  test('shows the error in place of submitting invalid text', async () => {
    const { onSubmit } = await renderDialog('a/b')

    fireEvent.press(screen.getByRole('button', { name: 'Save' }))

    expect(screen.getByRole('alert')).toHaveTextContent('No slashes')
    expect(onSubmit).not.toHaveBeenCalled()
  })

  test.each([['Alpha', 1], ['Edited', 0]])('with the text %s, a backdrop press cancels %d times', async (text, expectedCount) => {
    const { onCancel } = await renderDialog(text)

    pressBackdrop()

    expect(onCancel).toHaveBeenCalledTimes(expectedCount)
  })
})

test.each([[undefined, true], [false, false]])('when a Back handler returns %s, the event is consumed: %s', (handlerResult, expected) => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
  function BackListener () {
    useBackHandler(() => handlerResult)
    return null
  }
  render(<BackListener />)
  platform.restore()

  const [, listener] = addEventListener.mock.lastCall

  expect(listener()).toBe(expected)
})
