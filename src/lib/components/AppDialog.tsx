import {type ReactElement, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Dialog, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppStore} from '../hooks/useAppStore';
import {RADII, SPACING} from '../theme';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';

interface AppDialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Ignores Back and a tap outside, so that only Cancel discards typed text. */
  hasUnsavedInput?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Visible while mounted. The content scrolls, and stays above the keyboard. */
export function AppDialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  hasUnsavedInput = false,
  onConfirm,
  onCancel,
}: AppDialogProps): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  // Paper already keeps the dialog inside the safe area.
  const marginBottom = Math.max(0, keyboardHeight - insets.bottom);
  const maxHeight =
    height - insets.top - insets.bottom - marginBottom - SPACING.lg;
  const registerOpenDialog = useAppStore(state => state.registerOpenDialog);
  useEffect(() => registerOpenDialog(), [registerOpenDialog]);

  return (
    <Portal>
      <Dialog
        visible
        dismissable={!hasUnsavedInput}
        dismissableBackButton={!hasUnsavedInput}
        onDismiss={onCancel}
        style={[styles.dialog, {marginBottom, maxHeight}]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="headlineSmall">
            {title}
          </AppText>
          {message ? (
            <AppText variant="bodyLarge" color="onSurfaceVariant">
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <ActionButton
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
          <ActionButton
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    borderRadius: RADII.panel,
    marginHorizontal: SPACING.lg,
    marginTop: 0,
  },
  content: {paddingHorizontal: SPACING.xl, gap: SPACING.md},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
});
