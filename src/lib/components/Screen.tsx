import type {ReactElement, ReactNode} from 'react';
import {type ScrollViewProps, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING, createStylesHook} from '../theme';

/** Room below a focused input for its steppers, its error and the bottom bar. */
const KEYBOARD_BOTTOM_OFFSET = 180;

/** Lays out a header, scrolling content and an optional BottomBar. */
export function Screen({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

/** Edge padding for a scrolling screen, clear of the home indicator. */
export function useScreenContentStyle(): ScrollViewProps['contentContainerStyle'] {
  const {bottom} = useSafeAreaInsets();
  return [layoutStyles.content, {paddingBottom: bottom + SPACING.lg}];
}

export function ScreenScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const contentStyle = useScreenContentStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, layoutStyles.cardGap]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Stacks cards with the standard gap. */
export function CardStack({children}: {children: ReactNode}): ReactElement {
  return <View style={layoutStyles.cardGap}>{children}</View>;
}

/** Holds content that stays visible between the header and the scrolling area. */
export function PinnedContent({children}: {children: ReactNode}): ReactElement {
  return <View style={layoutStyles.pinned}>{children}</View>;
}

export const layoutStyles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACING.lg},
  cardGap: {gap: SPACING.md},
  pinned: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
