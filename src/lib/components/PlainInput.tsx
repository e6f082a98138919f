import type {ComponentPropsWithRef, ReactElement} from 'react';
import {Platform, StyleSheet, TextInput} from 'react-native';

import {
  MIN_TOUCH_SIZE,
  TYPE_SCALE,
  type TextVariant,
  useAppTheme,
} from '../theme';

interface PlainInputProps extends ComponentPropsWithRef<typeof TextInput> {
  variant: TextVariant;
}

/** A themed single-line input whose parent draws the frame. */
export function PlainInput({
  variant,
  style,
  ...inputProps
}: PlainInputProps): ReactElement {
  const {colors} = useAppTheme();
  // No lineHeight: it shifts a single-line input off centre on iOS.
  const {fontFamily, fontSize} = TYPE_SCALE[variant];
  return (
    <TextInput
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS makes this colour translucent by itself; Android does not.
      selectionColor={
        Platform.OS === 'ios' ? colors.primary : colors.secondaryContainer
      }
      placeholderTextColor={colors.onSurfaceVariant}
      style={[
        styles.input,
        {fontFamily, fontSize, color: colors.onSurface},
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
