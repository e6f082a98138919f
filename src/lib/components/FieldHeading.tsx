import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {MIN_TOUCH_SIZE, RADII, SPACING, createStylesHook} from '../theme';
import {AppText} from './AppText';
import {Row} from './Row';

interface FieldHeadingProps {
  label: string;
  description: string;
  /** The control, which wraps below the text when it does not fit beside it. */
  children: ReactNode;
}

export function FieldHeading({
  label,
  description,
  children,
}: FieldHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Row canWrap>
      <View style={styles.text}>
        <AppText variant="titleMedium">{label}</AppText>
        <AppText color="onSurfaceVariant">{description}</AppText>
      </View>
      {children}
    </Row>
  );
}

interface ValueBoxProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The outlined box around a field's value. */
export function ValueBox({isFocused, children}: ValueBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.valueBox, isFocused && styles.focused]}>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
  valueBox: {
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
