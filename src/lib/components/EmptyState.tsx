import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme';
import {AppText} from './AppText';
import {LampIllustration, type LampIllustrationProps} from './LampIllustration';

interface EmptyStateProps extends LampIllustrationProps {
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty state or a full-screen notice. It belongs in a scrolling container. */
export function EmptyState({
  title,
  message,
  children,
  ...illustrationProps
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.topSpacer} />
      <LampIllustration {...illustrationProps} />
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="headlineSmall" style={styles.centered}>
          {title}
        </AppText>
        <AppText
          variant="bodyLarge"
          color="onSurfaceVariant"
          style={styles.centered}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.lg},
  topSpacer: {flexGrow: 1, minHeight: SPACING.sm},
  bottomSpacer: {flexGrow: 3},
  text: {alignSelf: 'stretch', gap: SPACING.sm, marginVertical: SPACING.xl},
  centered: {textAlign: 'center'},
  actions: {alignSelf: 'stretch', gap: SPACING.sm},
});
