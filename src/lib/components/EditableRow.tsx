import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {MIN_TOUCH_SIZE, SPACING} from '../theme';
import {OverflowMenu} from './OverflowMenu';
import {Row} from './Row';

interface EditableRowProps {
  /** Names the row's menu for screen readers. */
  name: string;
  onPress: () => void;
  onRename: () => void;
  onDelete: () => void;
  children: ReactNode;
  /** Shown at full width below `children`. */
  details?: ReactNode;
}

/** A pressable list row with a Rename and Delete menu. */
export function EditableRow({
  name,
  onPress,
  onRename,
  onDelete,
  children,
  details,
}: EditableRowProps): ReactElement {
  const {t} = useTranslation();
  // The menu is a sibling: VoiceOver cannot reach a button inside a button.
  return (
    <View>
      <TouchableRipple role="button" onPress={onPress} style={styles.content}>
        <View>
          <Row style={styles.heading}>{children}</Row>
          {details}
        </View>
      </TouchableRipple>
      <View style={styles.menu}>
        <OverflowMenu
          label={t('common.moreActions', {name})}
          actions={[
            {
              label: t('common.rename'),
              icon: 'pencil-outline',
              onPress: onRename,
            },
            {
              label: t('common.delete'),
              icon: 'delete-outline',
              onPress: onDelete,
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg},
  heading: {paddingRight: MIN_TOUCH_SIZE - SPACING.lg},
  menu: {position: 'absolute', top: 10, right: 0},
});
