import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from 'react-native-paper';

import {type ColorRole, MIN_TOUCH_SIZE, useAppTheme} from '../theme';
import type {IconName} from './AppIcon';

interface IconActionProps {
  icon: IconName;
  /** Spoken by the screen reader. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  color = 'onSurface',
  isFilled,
  isDisabled,
}: IconActionProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      mode={isFilled ? 'contained' : undefined}
      iconColor={colors[color]}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
});
