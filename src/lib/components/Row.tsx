import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {SPACING} from '../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  /** Moves children that do not fit to the next line. */
  canWrap?: boolean;
}

export function Row({
  gap = 'md',
  isSpread,
  canWrap,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        {columnGap: SPACING[gap]},
        isSpread && styles.spread,
        canWrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Takes the remaining width of a Row. */
export function RowBody({style, ...viewProps}: ViewProps): ReactElement {
  return <View style={[styles.body, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap', rowGap: SPACING.xs},
  body: {flex: 1},
});
