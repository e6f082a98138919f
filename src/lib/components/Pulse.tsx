import {type ReactElement, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {PANEL_COLORS, RADII} from '../theme';

const HALF_PERIOD_MS = 900;
const MIN_SCALE = 0.72;

/**
 * An amber halo behind a centred sibling. Reanimated holds it still when the
 * system's reduce-motion setting is on.
 */
export function Pulse({size}: {size: number}): ReactElement {
  const scale = useSharedValue(MIN_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1, {duration: HALF_PERIOD_MS}), -1, true));
  }, [scale]);

  return (
    <Animated.View
      style={[styles.halo, {width: size, height: size}, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    borderRadius: RADII.round,
    backgroundColor: PANEL_COLORS.panelAccent,
    opacity: 0.22,
  },
});
