import {scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Rect, Svg} from 'react-native-svg';

import {REFERENCE_NIGHT} from '@domain/nightAxis';
import {buildNightCurve} from '@domain/nightCurve';
import type {ProfileSettings} from '@domain/settings';

import {useAppTheme} from '../theme';
import {StepLine} from './StepLine';

const WIDTH = 96;
const HEIGHT = 48;
const PADDING = 8;

const scaleX = scaleLinear(
  [REFERENCE_NIGHT.duskMin, REFERENCE_NIGHT.dawnMin],
  [PADDING, WIDTH - PADDING],
);
const scaleY = scaleLinear([0, 100], [HEIGHT - PADDING, PADDING]);

/** A decorative thumbnail of a profile. The row around it names the profile. */
export function MiniNightGraph({
  profile,
}: {
  profile: ProfileSettings;
}): ReactElement {
  const {colors} = useAppTheme();
  const steps = buildNightCurve(profile, REFERENCE_NIGHT).map(step => ({
    startX: scaleX(step.startMin),
    endX: scaleX(step.endMin),
    y: scaleY(step.brightnessPct),
  }));
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} rx={10} fill={colors.panel} />
        <StepLine
          steps={steps}
          top={PADDING}
          bottom={HEIGHT - PADDING}
          strokeWidth={1.8}
        />
      </Svg>
    </View>
  );
}
