import {useFocusEffect} from '@react-navigation/native';
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppStore} from '../hooks/useAppStore';
import {SPACING, createStylesHook} from '../theme';
import {ActionButton} from './ActionButton';

/** Holds a screen's main actions above the safe area and the keyboard. */
export function BottomBar({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const setBottomBarHeight = useAppStore(state => state.setBottomBarHeight);
  const isLocked = useAppStore(state => state.isBottomBarLocked);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setBottomBarHeight(height);
      return () => setBottomBarHeight(0);
    }, [height, setBottomBarHeight]),
  );

  return (
    <KeyboardStickyView
      offset={{opened: bottom}}
      style={[styles.bar, {paddingBottom: bottom}]}>
      <View
        style={[styles.buttons, isLocked && styles.locked]}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** Shares the bar's free width with its siblings, unless it is a text button. */
export function BarButton(
  props: ComponentProps<typeof ActionButton>,
): ReactElement {
  const styles = useStyles();
  const lockBottomBar = useAppStore(state => state.lockBottomBar);
  return (
    <ActionButton
      {...props}
      onPress={() => {
        lockBottomBar();
        props.onPress();
      }}
      style={props.variant !== 'text' && styles.growingButton}
    />
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  locked: {pointerEvents: 'none'},
  growingButton: {flexGrow: 1},
}));
