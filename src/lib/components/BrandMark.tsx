import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Rect, Svg} from 'react-native-svg';

import {useAppTheme} from '../theme';
import {StepLine} from './StepLine';

const STEPS = [
  {startX: 10, endX: 26, y: 19},
  {startX: 26, endX: 43, y: 37},
  {startX: 43, endX: 54, y: 25},
];

export function BrandMark({size}: {size: number}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={colors.panel} />
        <StepLine steps={STEPS} top={19} bottom={49} strokeWidth={3.5} />
      </Svg>
    </View>
  );
}
