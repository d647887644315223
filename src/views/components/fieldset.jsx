import { Children, Fragment } from 'react'
import { View } from 'react-native'

import { Divider } from '#views/components/divider.jsx'
import { Text } from '#views/components/text.jsx'
import { BORDER_WIDTH, SPACING } from '#views/styles/layout.js'
import { createStylesHook } from '#views/styles/theme.js'
import { TEXT_VARIANTS } from '#views/styles/typography.js'

const LEGEND_OFFSET = TEXT_VARIANTS.label.lineHeight / 2

/** A hairline frame with legend set into its top edge and a divider between its direct children. */
export function Fieldset ({ legend, hasDividers = true, style, contentStyle, children }) {
  const styles = useStyles()
  return (
    <View style={style}>
      <View style={styles.frame} />
      <Text role='heading' variant='label' color='textSecondary' style={styles.legend}>{legend}</Text>
      <View style={[styles.content, contentStyle]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {hasDividers && index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  frame: { position: 'absolute', top: LEGEND_OFFSET, bottom: 0, left: 0, right: 0, borderWidth: BORDER_WIDTH, borderColor: colors.border },
  legend: { alignSelf: 'flex-start', marginHorizontal: SPACING.md, paddingHorizontal: SPACING.xs, backgroundColor: colors.background },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: BORDER_WIDTH }
}))
