import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import {
  type ColorRole,
  FONT_FAMILIES,
  TYPE_SCALE,
  type TextVariant,
  useAppTheme,
} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Text
      style={[styles.text, TYPE_SCALE[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}

/** Captures a number, time or version, but not a digit within a word ("M3"). */
const NUMBER_PATTERN = /([−…]?\b\d+(?:[.,:–]\d+)*%?)/;

/** Text whose numbers are set in the monospaced readout font. */
export function ReadoutText({
  children,
  ...textProps
}: AppTextProps & {children: string}): ReactElement {
  return (
    <AppText {...textProps}>
      {children.split(NUMBER_PATTERN).map((part, index) =>
        // split() puts the captured numbers at the odd indexes.
        index % 2 === 1 ? (
          <Text key={index} style={styles.number}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  number: {fontFamily: FONT_FAMILIES.mono},
});
