import { fireEvent, screen, within } from '@testing-library/react-native'
import { DeviceEventEmitter, FlatList } from 'react-native'

import { jobProgressChanged } from '#core/jobs/slice.js'
import { recordingsAdded } from '#core/library/slice.js'
import {
  chooseMenuAction, createRecordings, listRowNames, playFromLibrary, pressControl, renameRecording, typeSearchText
} from '#test/support/library-actions.js'
import { advanceTime, renderApp, runAndSettle } from '#test/support/render-app.jsx'
import { TRANSITION_DURATION_MS } from '#views/styles/motion.js'

const DAY_MS = 86_400_000
const DAMAGED_RECORDING = { name: 'Broken', status: 'damaged', filePath: null, omitAudio: true }

describe('rows', () => {
  test('the Library shows a placeholder, not the empty state, while it loads', async () => {
    const beforeLaunch = ({ services }) => { services.fileSystem.readFile = () => new Promise(() => {}) }
    await renderApp({ recordings: [], beforeLaunch })

    expect(screen.getByRole('progressbar', { name: 'Loading recordings' })).toBeOnTheScreen()
    expect(screen.queryByText(/No recordings yet/)).toBeNull()
  })

  test('a row shows the date, duration, size and bookmark count', async () => {
    const bookmarks = [100, 200, 300].map(positionMs => ({ id: crypto.randomUUID(), positionMs, label: 'Quote' }))
    const app = await renderApp({ recordings: createRecordings({ name: 'Alpha', durationMs: 42_000, sizeBytes: 1_000_000, bookmarks }) })

    const row = app.getRow('Alpha')
    for (const text of [/^Today/, '0:42', '1.0 MB', '3']) expect(within(row).getByText(text)).toBeOnTheScreen()
    expect(row).toHaveAccessibleName(/^Alpha, 0:42, Today .*, 1.0 MB, 3 bookmarks$/)
  })

  test('"Today" becomes "Yesterday" when the user returns on the next day', async () => {
    const app = await renderApp({ recordings: createRecordings('Alpha') })

    await app.suspendFor(DAY_MS)

    expect(app.getRow('Alpha')).toHaveAccessibleName(/^Alpha, 0:01, Yesterday,/)
  })

  test('10,000 recordings mount only the first rows', async () => {
    const app = await renderApp()
    const [template] = createRecordings('Lecture')
    const recordings = Array.from({ length: 10_000 }, (_, index) => ({ ...template, id: `id-${index}`, waveformPeaks: '' }))

    await runAndSettle(() => app.store.dispatch(recordingsAdded(recordings)))

    expect(screen.getByText(`${(10_000).toLocaleString()} · 2 h 46 min`)).toBeOnTheScreen()
    expect(listRowNames().length).toBeLessThan(20)
  })

  test('a row that is being joined shows the progress', async () => {
    const recordings = createRecordings('Alpha', 'Beta')
    const app = await renderApp({ recordings })

    await runAndSettle(() => app.store.dispatch(jobProgressChanged({ kind: 'join', recordingId: recordings[0].id, fraction: 0.42 })))

    expect(within(app.getRow('Alpha')).getByText('Saving (42%)')).toBeOnTheScreen()
    expect(within(app.getRow('Beta')).queryByText(/Saving/)).toBeNull()
  })

  test('a tap on a damaged row explains it and offers Delete', async () => {
    const app = await renderApp({ recordings: createRecordings(DAMAGED_RECORDING, 'Alpha') })

    await app.openRecording('Broken')
    expect(screen.getByText(/has no audio that can be read/)).toBeOnTheScreen()
    await app.pressButton('Delete')

    expect(listRowNames()).toEqual(['Alpha'])
  })

  test('the menu of a damaged row disables Share', async () => {
    const app = await renderApp({ recordings: createRecordings(DAMAGED_RECORDING) })

    await runAndSettle(() => fireEvent(app.getRow('Broken'), 'longPress'))

    expect(app.getButton('Share')).toBeDisabled()
  })
})

describe('search and sort', () => {
  test.each([
    ['ignores case', 'CAFÉ', ['Café talk', 'cafeteria']],
    ['ignores accents in the name', 'cafe t', ['Café talk']],
    ['ignores a decomposed accent in the search text', 'cafe\u0301te', ['cafeteria']],
    ['takes a dot literally', '.', ['v1.2 (draft)']],
    ['takes a parenthesis literally', '(', ['v1.2 (draft)']]
  ])('search %s', async (_, searchText, expectedNames) => {
    await renderApp({ recordings: createRecordings('Café talk', 'cafeteria', 'v1.2 (draft)') })

    await typeSearchText(searchText)

    expect(listRowNames()).toEqual(expectedNames)
  })

  test('a search without results says so', async () => {
    await renderApp({ recordings: createRecordings('Alpha') })

    await typeSearchText('.*')

    expect(screen.getByText('No recordings match')).toBeOnTheScreen()
  })

  test('the count and total time are those of the search results', async () => {
    await renderApp({ recordings: createRecordings('Lecture 1', 'Lecture 2', 'Song') })

    await typeSearchText('lecture')

    expect(screen.getByLabelText('2 recordings, 2 seconds')).toHaveTextContent('2 · 2 s')
  })

  test('Name ignores case and puts "Lecture 2" before "Lecture 10"', async () => {
    await renderApp({ recordings: createRecordings('Lecture 10', 'Zoo', 'Lecture 2', 'alpha') })

    await pressControl('radio', 'Name')

    expect(listRowNames()).toEqual(['alpha', 'Lecture 2', 'Lecture 10', 'Zoo'])
  })

  test.each(['Name', 'Longest'])('ties under %s stay newest first', async sortLabel => {
    await renderApp({ recordings: createRecordings('Take', 'TAKE', 'take').reverse() })

    await pressControl('radio', sortLabel)

    expect(listRowNames()).toEqual(['Take', 'TAKE', 'take'])
  })

  test('the list starts in the default sort order', async () => {
    await renderApp({ recordings: createRecordings('Beta', 'Alpha'), settings: { defaultSort: 'name' } })

    expect(screen.getByRole('radio', { name: 'Name' })).toBeChecked()
    expect(listRowNames()).toEqual(['Alpha', 'Beta'])
  })

  test('a new sort order scrolls to the top', async () => {
    await renderApp({ recordings: createRecordings('Alpha') })
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset')

    await pressControl('radio', 'Name')

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false })
  })

  test('search text, sort order and scroll position survive a visit to the Player', async () => {
    const app = await renderApp({ recordings: createRecordings('Take 2', 'Song', 'Take 1') })
    await pressControl('radio', 'Name')
    await typeSearchText('take')
    // The native scroll view holds the offset for as long as the list stays mounted and is not scrolled.
    const list = screen.UNSAFE_getByType(FlatList).instance
    const scrollToOffset = jest.spyOn(list, 'scrollToOffset')

    await app.openRecording('Take 2')
    await advanceTime(TRANSITION_DURATION_MS)
    await app.pressButton('Back')
    await advanceTime(TRANSITION_DURATION_MS)

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('take')
    expect(listRowNames()).toEqual(['Take 1', 'Take 2'])
    expect(screen.UNSAFE_getByType(FlatList).instance === list).toBe(true)
    expect(scrollToOffset).not.toHaveBeenCalled()
  })

  test('the open keyboard leaves its space to the list instead of the Record button', async () => {
    const app = await renderApp({ recordings: createRecordings('Alpha') })

    await runAndSettle(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { height: 300 } }))

    expect(app.queryButton('Record')).toBeNull()
    expect(listRowNames()).toEqual(['Alpha'])
  })
})

describe('rename', () => {
  test.each([
    ['trims the name', '  Lecture 3  ', 'Lecture 3'],
    ['accepts any script and emoji', 'مقابلة 東京 👩‍🔬', 'مقابلة 東京 👩‍🔬'],
    ['accepts 100 characters', '🎙'.repeat(100), '🎙'.repeat(100)],
    ['accepts a duplicate name', 'Beta', 'Beta']
  ])('%s', async (_, typedName, expectedName) => {
    const app = await renderApp({ recordings: createRecordings('Alpha', 'Beta') })

    await renameRecording(app, 'Alpha', typedName)

    expect(app.readStoredRecordings().map(({ name }) => name)).toEqual([expectedName, 'Beta'])
  })

  test.each([
    ['a blank name', '   ', /^Enter a name/],
    ['101 characters', 'a'.repeat(101), /at most 100 characters/],
    ['a reserved character', 'What?', /can’t contain \//],
    ['a control character', 'a\u0007b', /control characters/]
  ])('rejects %s in the dialog', async (_, typedName, expectedMessage) => {
    const app = await renderApp({ recordings: createRecordings('Alpha') })

    await renameRecording(app, 'Alpha', typedName)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(app.readStoredRecordings()[0].name).toBe('Alpha')
  })

  test('is reachable without a long press, through an accessibility action', async () => {
    const app = await renderApp({ recordings: createRecordings('Alpha') })

    await runAndSettle(() => fireEvent(app.getRow('Alpha'), 'accessibilityAction', { nativeEvent: { actionName: 'showMenu' } }))

    expect(app.getButton('Rename')).toBeEnabled()
  })
})

describe('playing bar', () => {
  async function renderPlayingApp () {
    const app = await renderApp({ recordings: createRecordings({ name: 'Alpha', durationMs: 10_000 }, 'Beta') })
    await playFromLibrary(app, 'Alpha')
    return app
  }

  test('follows the position', async () => {
    await renderPlayingApp()

    await advanceTime(2000)

    expect(screen.getByText('0:02 / 0:10', { includeHiddenElements: true })).toBeOnTheScreen()
  })

  test('highlights only the playing row', async () => {
    const app = await renderPlayingApp()

    expect(app.getRow('Alpha')).toHaveAccessibleName(/in the player$/)
    expect(app.getRow('Beta')).not.toHaveAccessibleName(/in the player$/)
  })

  test('pauses and resumes the playback', async () => {
    const app = await renderPlayingApp()

    await app.pressButton('Pause')
    expect(app.services.AudioPlayer.getProps().isPlaying).toBe(false)

    await app.pressButton('Play')
    expect(app.services.AudioPlayer.getProps().isPlaying).toBe(true)
  })

  test('opens the Player', async () => {
    const app = await renderPlayingApp()

    await app.pressButton('Open player, Alpha')

    expect(app.getButton('Forward 10 seconds')).toBeOnTheScreen()
  })

  test('can be closed while paused', async () => {
    const app = await renderPlayingApp()

    await app.pressButton('Pause')
    await app.pressButton('Close player')

    expect(app.queryButton('Open player, Alpha')).toBeNull()
    expect(app.services.AudioPlayer.isMounted()).toBe(false)
  })

  test('is removed, and the playback stops, when the playing recording is deleted', async () => {
    const app = await renderPlayingApp()

    await chooseMenuAction(app, 'Alpha', 'Delete')

    expect(app.queryButton('Open player, Alpha')).toBeNull()
    expect(app.services.AudioPlayer.isMounted()).toBe(false)
  })
})

describe('recording bar', () => {
  async function renderRecordingApp () {
    const app = await renderApp({ recordings: createRecordings('Alpha') })
    await app.pressButton('Record')
    await app.pressButton('Back')
    await app.captureAudio(3100)
    return app
  }

  test('shows the elapsed time, while the list leaves out the active recording', async () => {
    await renderRecordingApp()

    expect(screen.getByText('00:03', { includeHiddenElements: true })).toBeOnTheScreen()
    expect(listRowNames()).toEqual(['Alpha'])
  })

  test('navigates to the Recording page', async () => {
    const app = await renderRecordingApp()

    await app.pressButton('Return to recording')

    expect(app.getButton('Stop')).toBeEnabled()
  })
})
