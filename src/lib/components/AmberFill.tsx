import {type ReactElement, useId} from 'react';
import {Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import {PANEL_COLORS} from '../theme';

interface AmberFillProps {
  path: string;
  /** The y coordinates between which the fill fades. */
  top: number;
  bottom: number;
}

/** An SVG area filled with the signature amber gradient. */
export function AmberFill({path, top, bottom}: AmberFillProps): ReactElement {
  const gradientId = useId();
  const color = PANEL_COLORS.panelAccent;
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={top}
          y2={bottom}>
          <Stop offset={0} stopColor={color} stopOpacity={0.75} />
          <Stop offset={1} stopColor={color} stopOpacity={0.06} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}
