import {type ReactElement, memo} from 'react';
import {View} from 'react-native';
import {Path, Rect, Svg} from 'react-native-svg';

import type {ModelCode} from '@domain/models';

import {RADII, TILE_SIZE, useAppTheme} from '../theme';

/** SVG paths on a 44 × 44 grid: the stroked fixture and its filled beam. */
const GLYPH_PATHS: Record<ModelCode, {fixture: string; beam: string}> = {
  M1: {fixture: 'M18 33V12h8v21M15 33h14M18 20h8', beam: 'M19.5 14h5v4h-5z'},
  M2: {
    fixture: 'M22 33V16M18 33h8M13 12h18l-3 4H16z',
    beam: 'M15.5 18.5h4l-1 7H12zM24.5 18.5h4l3.5 7h-6.5z',
  },
  M3: {
    fixture: 'M15 34V12M11 34h8M11 13l9-3M15 18h14',
    beam: 'M25 21h6l3 10H22z',
  },
  M4: {fixture: 'M13 10v24M13 13l15 3v4H13', beam: 'M19 23h8l3 9H16z'},
  M5: {
    fixture: 'M22 34V11M18 34h8M17 12l10-2M11 18h22',
    beam: 'M10 21h6l2.5 9h-11zM28 21h6l2.5 9h-11z',
  },
  M6: {
    fixture: 'M16 34V24M12 34h8M10 17l8-4 4 8-8 4z',
    beam: 'M22 11l13 1v16l-10-8z',
  },
};

export const ModelGlyph = memo(function ModelGlyph({
  model,
}: {
  model: ModelCode;
}): ReactElement {
  const {colors} = useAppTheme();
  const {fixture, beam} = GLYPH_PATHS[model];
  return (
    <View aria-hidden>
      <Svg width={TILE_SIZE} height={TILE_SIZE} viewBox="0 0 44 44">
        <Rect width={44} height={44} rx={RADII.tile} fill={colors.panel} />
        <Path d={beam} fill={colors.panelAccent} />
        <Path
          d={fixture}
          fill="none"
          stroke={colors.panelStructure}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
