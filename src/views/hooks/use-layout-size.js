import { useCallback, useState } from 'react'

/** Returns the size of the view that receives onLayout. Both dimensions are 0 until its first layout. */
export function useLayoutSize () {
  const [size, setSize] = useState({ width: 0, height: 0 })

  const onLayout = useCallback(event => {
    const { width, height } = event.nativeEvent.layout
    setSize(previous => previous.width === width && previous.height === height ? previous : { width, height })
  }, [])

  return { ...size, onLayout }
}
