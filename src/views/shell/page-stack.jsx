import { useEffect, useState } from 'react'
import { Keyboard, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { NativeRouter } from 'react-router-native'

import { pageClosed, selectPagePaths } from '#core/navigation/slice.js'
import { useBackHandler } from '#views/hooks/use-back-handler.js'
import { TRANSITION_DURATION_MS } from '#views/styles/motion.js'
import { createStylesHook } from '#views/styles/theme.js'

import { PageRoutes } from './page-routes.jsx'
import { SlidingPage } from './sliding-page.jsx'

const ROUTER_FUTURE_FLAGS = { v7_startTransition: true, v7_relativeSplatPath: true }

/** Renders every page of the stack, so that a covered page keeps its scroll position and shows during a swipe. */
export function PageStack () {
  const styles = useStyles()
  const dispatch = useDispatch()
  const paths = useSelector(selectPagePaths)
  // The paths as they were before the running transition. Those that have closed stay mounted until it ends.
  const [previousPaths, setPreviousPaths] = useState(paths)
  const currentPath = paths.at(-1)
  const mountedPaths = [...new Set([...previousPaths, ...paths])]

  // Always enabled, so that a dialog that opens later gets Back first.
  useBackHandler(() => {
    dispatch(pageClosed(currentPath))
    return paths.length > 1
  })

  useEffect(() => {
    Keyboard.dismiss()
  }, [currentPath])

  useEffect(() => {
    const timeoutId = setTimeout(() => setPreviousPaths(paths), TRANSITION_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [paths])

  return (
    <NativeRouter future={ROUTER_FUTURE_FLAGS}>
      <View style={styles.stack}>
        {mountedPaths.map((path, index) => (
          <SlidingPage
            key={path}
            isNew={!previousPaths.includes(path)}
            // A page that is replaced stays in position while the new one covers it.
            isSlidingOut={index > mountedPaths.indexOf(currentPath)}
            isCurrent={path === currentPath}
            onSwipeBack={index > 0 ? () => dispatch(pageClosed(path)) : undefined}
          >
            <PageRoutes path={path} />
          </SlidingPage>
        ))}
      </View>
    </NativeRouter>
  )
}

const useStyles = createStylesHook(colors => ({
  stack: { flex: 1, overflow: 'hidden', backgroundColor: colors.background }
}))
