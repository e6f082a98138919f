import type {ReactElement} from 'react';

import {AppText} from './AppText';

/** 48 dp text is legible already, and would overflow at twice the size. */
const MAX_FONT_SIZE_MULTIPLIER = 1.3;

interface LargeReadoutProps {
  value: number | string;
  unit?: string;
}

/** The headline figure of a night-blue panel. */
export function LargeReadout({value, unit}: LargeReadoutProps): ReactElement {
  return (
    <AppText
      variant="readoutLarge"
      color="onPanel"
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
      {value}
      <AppText variant="readoutUnit" color="panelCaption">
        {unit && ` ${unit}`}
      </AppText>
    </AppText>
  );
}
