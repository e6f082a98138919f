import type {ReactElement, ReactNode} from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {RADII, SPACING, createStylesHook} from '../theme';

interface SurfaceCardProps extends AccessibilityProps {
  children: ReactNode;
  /** `panel` is the night-blue surface for graphs and progress. */
  variant?: 'card' | 'panel';
  highlight?: 'selected' | 'error' | null;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function SurfaceCard({
  children,
  variant = 'card',
  highlight,
  onPress,
  style,
  contentStyle,
  ...accessibilityProps
}: SurfaceCardProps): ReactElement {
  const styles = useStyles();
  const contentStyles = [styles[`${variant}Content`], contentStyle];
  return (
    <View style={[styles[variant], highlight && styles[highlight], style]}>
      {onPress ? (
        <TouchableRipple
          role="button"
          onPress={onPress}
          style={styles.touchable}
          {...accessibilityProps}>
          <View style={contentStyles}>{children}</View>
        </TouchableRipple>
      ) : (
        <View style={contentStyles} {...accessibilityProps}>
          {children}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  // Border and padding always add up to 2, so a highlight moves no content.
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    padding: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selected: {borderWidth: 2, padding: 0, borderColor: colors.primary},
  error: {borderWidth: 2, padding: 0, borderColor: colors.error},
  panel: {
    borderRadius: RADII.panel,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  touchable: {flexGrow: 1},
  cardContent: {paddingHorizontal: 14, paddingVertical: SPACING.md},
  panelContent: {paddingHorizontal: 18, paddingVertical: SPACING.lg},
}));
