import {type ReactElement, useState} from 'react';
import {Keyboard} from 'react-native';
import {Menu} from 'react-native-paper';

import {useAndroidBack} from '../hooks/useAndroidBack';
import {RADII, createStylesHook} from '../theme';
import type {IconName} from './AppIcon';
import {IconAction} from './IconAction';

interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

interface OverflowMenuProps {
  /** Spoken by the screen reader. */
  label: string;
  actions: MenuAction[];
}

export function OverflowMenu({
  label,
  actions,
}: OverflowMenuProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // Paper's own handler lets the same press reach the navigator.
  useAndroidBack(isOpen, () => setIsOpen(false));

  const anchor = (
    <IconAction
      icon="dots-vertical"
      label={label}
      onPress={() => {
        Keyboard.dismiss();
        setIsOpen(true);
      }}
    />
  );

  // Long lists have a menu in each row, so it is mounted only while open.
  if (!isOpen) {
    return anchor;
  }
  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      // Edge-to-edge coordinates include the status bar already.
      statusBarHeight={0}
      onDismiss={() => setIsOpen(false)}
      contentStyle={styles.menu}>
      {actions.map(action => (
        <Menu.Item
          key={action.label}
          title={action.label}
          accessibilityLabel={action.label}
          leadingIcon={action.icon}
          disabled={action.isDisabled}
          onPress={() => {
            setIsOpen(false);
            action.onPress();
          }}
        />
      ))}
    </Menu>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  menu: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
