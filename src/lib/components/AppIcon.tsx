import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';

import {type ColorRole, useAppTheme} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative icon. The text beside it carries the meaning. */
export function AppIcon({
  name,
  size = 24,
  color = 'onSurfaceVariant',
}: AppIconProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
