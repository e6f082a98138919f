import {type ReactElement, useId} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {Circle, ClipPath, Defs, G, Path, Rect, Svg} from 'react-native-svg';

import {createStylesHook, useAppTheme} from '../theme';
import {AmberFill} from './AmberFill';
import {AppIcon, type IconName} from './AppIcon';
import {Pulse} from './Pulse';

const MAX_SIZE = 208;
const MAX_WINDOW_HEIGHT_FRACTION = 0.25;
const BADGE_SIZE = 66;
const STARS = [
  [122, 18],
  [90, 34],
  [154, 34],
  [38, 68],
  [178, 90],
  [24, 120],
];

export interface LampIllustrationProps {
  badge: IconName;
  isLit?: boolean;
  /** Pulses the badge while the app is working. */
  isBusy?: boolean;
}

export function LampIllustration({
  badge,
  isLit = true,
  isBusy,
}: LampIllustrationProps): ReactElement {
  const {colors} = useAppTheme();
  const styles = useStyles();
  const clipId = useId();
  const {height} = useWindowDimensions();
  const size = Math.min(MAX_SIZE, height * MAX_WINDOW_HEIGHT_FRACTION);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 208 208">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={104} cy={104} r={104} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={208} height={208} fill={colors.panel} />
          <Path d="M0 170Q104 158 208 170V208H0z" fill={colors.panelGround} />
          {isLit && (
            <AmberFill path="M109 78h22l42 98H78z" top={78} bottom={176} />
          )}
        </G>
        {STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.4} fill={colors.panelCaption} />
        ))}
        <Rect
          x={108}
          y={75}
          width={24}
          height={6}
          rx={2}
          fill={isLit ? colors.panelAccent : colors.panelSecondSeries}
        />
        <G stroke={colors.panelStructure} strokeLinecap="round" fill="none">
          <Path d="M74 172V54M74 86q0-13 16-13h16" strokeWidth={5} />
          <Path d="M107 72h26" strokeWidth={9} />
          <Path
            d="M48 51l51-16 3 10-51 16z"
            fill={colors.panelSecondSeries}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </G>
      </Svg>
      <View style={styles.badgeArea}>
        {isBusy && <Pulse size={BADGE_SIZE * 1.5} />}
        <View style={styles.badge}>
          <AppIcon name={badge} size={28} color="onPanelAccent" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  badgeArea: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 5,
    borderColor: colors.background,
    backgroundColor: colors.panelAccent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
