import { createShareSheet } from '#platform/share-sheet.js'

/** The user cancels every sheet, which the library turns into a rejection unless failOnCancel is false. */
function createTestShareSheet () {
  const sharedContents = []
  const Share = {
    async open ({ failOnCancel = true, ...content }) {
      sharedContents.push(content)
      if (failOnCancel) throw new Error('User did not share')
      return { success: false, dismissedAction: true }
    }
  }
  return { sharedContents, shareSheet: createShareSheet({ Share }) }
}

test.each([
  ['/cache/Lecture 3.m4a', 'file:///cache/Lecture%203.m4a'],
  ['/cache/#1 100%.m4a', 'file:///cache/%231%20100%25.m4a'],
  ['/cache/é🎙.m4a', 'file:///cache/%C3%A9%F0%9F%8E%99.m4a']
])('%s is shared as an encoded audio/mp4 URL', async (path, url) => {
  const { sharedContents, shareSheet } = createTestShareSheet()

  await shareSheet.shareAudioFiles([path])

  expect(sharedContents).toEqual([{ url, type: 'audio/mp4' }])
})

test('several files go into one sheet', async () => {
  const { sharedContents, shareSheet } = createTestShareSheet()

  await shareSheet.shareAudioFiles(['/cache/a.m4a', '/cache/b.m4a'])

  expect(sharedContents).toEqual([{ urls: ['file:///cache/a.m4a', 'file:///cache/b.m4a'], type: 'audio/mp4' }])
})

test('text is shared as a message', async () => {
  const { sharedContents, shareSheet } = createTestShareSheet()

  await shareSheet.shareText('Report')

  expect(sharedContents).toEqual([{ message: 'Report' }])
})

test('a failure to open the sheet rejects', async () => {
  const shareSheet = createShareSheet({ Share: { open: () => Promise.reject(new Error('not_available')) } })

  await expect(shareSheet.shareText('Report')).rejects.toThrow('not_available')
})
