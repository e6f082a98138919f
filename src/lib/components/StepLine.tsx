import {area} from 'd3-shape';
import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {PANEL_COLORS} from '../theme';
import {AmberFill} from './AmberFill';

interface StepLineProps {
  /** Contiguous horizontal runs in SVG coordinates. */
  steps: {startX: number; endX: number; y: number}[];
  top: number;
  bottom: number;
  strokeWidth?: number;
}

/** The amber brightness line with its fading fill. */
export function StepLine({
  steps,
  top,
  bottom,
  strokeWidth = 2.5,
}: StepLineProps): ReactElement {
  const points = steps.flatMap<[number, number]>(({startX, endX, y}) => [
    [startX, y],
    [endX, y],
  ]);
  const buildArea = area().y0(bottom);
  const buildLine = buildArea.lineY1();
  return (
    <>
      <AmberFill path={buildArea(points) ?? ''} top={top} bottom={bottom} />
      <Path
        d={buildLine(points) ?? ''}
        fill="none"
        stroke={PANEL_COLORS.panelAccent}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
    </>
  );
}
