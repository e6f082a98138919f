import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {RADII, SPACING, createStylesHook} from '../theme';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like one card. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: {
    height: 1,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.outlineVariant,
  },
}));
