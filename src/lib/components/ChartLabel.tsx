import type {ReactElement} from 'react';
import {Text} from 'react-native-svg';

import {PANEL_COLORS, TYPE_SCALE} from '../theme';

/** Advance width of one character of a label. */
export const LABEL_CHARACTER_WIDTH = 7.2;

interface ChartLabelProps {
  x: number;
  /** The text's baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  isEmphasized?: boolean;
  children: string;
}

export function ChartLabel({
  x,
  y,
  anchor = 'middle',
  isEmphasized,
  children,
}: ChartLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={isEmphasized ? PANEL_COLORS.onPanel : PANEL_COLORS.panelCaption}
      fontFamily={TYPE_SCALE.readoutSmall.fontFamily}
      fontSize={TYPE_SCALE.readoutSmall.fontSize}>
      {children}
    </Text>
  );
}
