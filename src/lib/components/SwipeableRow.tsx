import {type ReactElement, type ReactNode, useRef} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {RADII, createStylesHook} from '../theme';
import {AppIcon} from './AppIcon';

const ACTION_WIDTH = 112;
const DELETE_THRESHOLD = 88;

interface SwipeableRowProps {
  /** The row must also offer a button that does the same. */
  onDelete: () => void;
  isDisabled?: boolean;
  children: ReactNode;
}

export function SwipeableRow({
  onDelete,
  isDisabled,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!isDisabled}
      overshootRight={false}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableOpen={() => {
        swipeableRef.current?.reset();
        onDelete();
      }}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={styles.action}>
          <View style={styles.actionBackground} />
          <AppIcon name="delete-outline" color="onError" />
        </View>
      )}>
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {borderRadius: RADII.card},
  action: {width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center'},
  // Extends under the card's rounded corners.
  actionBackground: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: -RADII.card,
    backgroundColor: colors.error,
  },
}));
