import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppStore} from '@lib/hooks/useAppStore';

/** Hides its content from TalkBack behind a dialog. Paper does so on iOS only. */
export function DialogBackground({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const hasOpenDialog = useAppStore(state => state.openDialogCount > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={hasOpenDialog ? 'no-hide-descendants' : 'auto'}
      style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
