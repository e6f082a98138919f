import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {useAppStore} from '../hooks/useAppStore';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export function SnackbarHost(): ReactElement | null {
  const {t} = useTranslation();
  const snackbar = useAppStore(state => state.snackbar);
  const bottomBarHeight = useAppStore(state => state.bottomBarHeight);
  const hideSnackbar = useAppStore(state => state.hideSnackbar);
  const text = snackbar && t(snackbar.textKey, {...snackbar.values});
  useAnnouncement(text);

  if (!snackbar) {
    return null;
  }
  const {id, action, isPersistent} = snackbar;
  const durationMs = action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
  const button = {
    label: t(action?.labelKey ?? 'common.dismiss'),
    onPress: action?.onPress,
    contentStyle: styles.button,
  };
  return (
    <Snackbar
      key={id}
      visible
      duration={isPersistent ? Infinity : durationMs}
      onDismiss={() => hideSnackbar(id)}
      action={action || isPersistent ? button : undefined}
      // useAnnouncement covers both platforms; a live region is Android only.
      accessibilityLiveRegion="none"
      wrapperStyle={{bottom: bottomBarHeight}}
      style={styles.snackbar}>
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: {borderRadius: RADII.tile, marginHorizontal: SPACING.lg},
  button: {minHeight: MIN_TOUCH_SIZE},
});
