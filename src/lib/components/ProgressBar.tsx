import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import type {Progress} from '@api/types';

import {RADII, useAppTheme} from '../theme';

const EASING_DURATION_MS = 150;

export function getPercent({completedBytes, totalBytes}: Progress): number {
  return totalBytes > 0 ? Math.floor((completedBytes / totalBytes) * 100) : 0;
}

interface ProgressBarProps {
  /** Spoken by the screen reader. */
  label: string;
  percent: number;
  isOnPanel?: boolean;
}

export function ProgressBar({
  label,
  percent,
  isOnPanel,
}: ProgressBarProps): ReactElement {
  const {colors} = useAppTheme();
  const trackColor = isOnPanel ? colors.panelTrack : colors.surfaceVariant;
  const fillColor = isOnPanel ? colors.panelAccent : colors.primary;
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, {duration: EASING_DURATION_MS}),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: trackColor}]}>
      <Animated.View
        style={[styles.bar, {backgroundColor: fillColor}, animatedStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: RADII.round},
});
