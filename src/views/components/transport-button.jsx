import { IconButton } from '#views/components/icon-button.jsx'

const ICON_SIZE = 36

/** The only round control: play, pause or resume. */
export function TransportButton ({ diameter = 72, style, ...buttonProps }) {
  const circleStyle = { width: diameter, height: diameter, borderRadius: diameter / 2 }
  return <IconButton {...buttonProps} variant='accent' iconSize={ICON_SIZE} style={[circleStyle, style]} />
}
