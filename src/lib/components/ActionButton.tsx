import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {Button, type ButtonProps} from 'react-native-paper';

import {
  type ColorRole,
  MAX_BUTTON_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  useAppTheme,
} from '../theme';
import type {IconName} from './AppIcon';

interface Appearance {
  mode: ButtonProps['mode'];
  background?: ColorRole;
  foreground: ColorRole;
}

const APPEARANCES = {
  primary: {mode: 'contained', foreground: 'onPrimary'},
  tonal: {
    mode: 'contained',
    background: 'primaryContainer',
    foreground: 'onPrimaryContainer',
  },
  outlined: {mode: 'outlined', foreground: 'primary'},
  text: {mode: 'text', foreground: 'primary'},
  destructive: {mode: 'contained', background: 'error', foreground: 'onError'},
  panel: {
    mode: 'contained',
    background: 'panelAccent',
    foreground: 'onPanelAccent',
  },
  panelText: {mode: 'text', foreground: 'panelAccent'},
} satisfies Record<string, Appearance>;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
  /** Reduces the horizontal padding. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isCompact,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  const {colors} = useAppTheme();
  const {mode, background, foreground}: Appearance = APPEARANCES[variant];
  return (
    <Button
      mode={mode}
      icon={icon}
      buttonColor={background && colors[background]}
      textColor={colors[foreground]}
      disabled={isDisabled || isBusy}
      loading={isBusy}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
      labelStyle={isCompact && styles.compactLabel}
      style={[styles.button, style]}
      contentStyle={mode === 'text' ? styles.textContent : styles.content}>
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADII.round, maxWidth: '100%'},
  compactLabel: {marginHorizontal: 14},
  content: {minHeight: 52},
  textContent: {minHeight: MIN_TOUCH_SIZE},
});
