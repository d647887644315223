import { useDispatch } from 'react-redux'

import { playerBookmarkRequested } from '#core/player/slice.js'
import { IconButton } from '#views/components/icon-button.jsx'
import { announceText } from '#views/hooks/use-announcement.js'

export function BookmarkButton () {
  const dispatch = useDispatch()

  function addBookmark () {
    dispatch(playerBookmarkRequested())
    announceText('Bookmarked')
  }

  return <IconButton variant='outline' icon='bookmark-plus-outline' iconSize={20} label='Bookmark' onPress={addBookmark} />
}
