import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {hex as getContrastRatio} from 'wcag-contrast';

import {DARK_THEME, LIGHT_THEME} from './index';

const TEXT_PAIRS = [
  ['onSurface', 'background'],
  ['onSurfaceVariant', 'surfaceVariant'],
  ['primary', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSecondaryContainer', 'secondaryContainer'],
  ['success', 'successContainer'],
  ['error', 'errorContainer'],
  ['onError', 'error'],
  ['inversePrimary', 'inverseSurface'],
  ['panelCaption', 'panel'],
  ['panelFault', 'panel'],
];

describe.each([
  ['light', LIGHT_THEME, MD3LightTheme],
  ['dark', DARK_THEME, MD3DarkTheme],
])('%s theme', (_name, {colors}, stockTheme) => {
  it('overrides every stock colour role', () => {
    const unchangedRoles = Object.keys(stockTheme.colors).filter(role =>
      [undefined, stockTheme.colors[role]].includes(colors[role]),
    );

    expect(unchangedRoles).toEqual([]);
  });

  it('gives text a contrast of at least 4.5', () => {
    const weakPairs = TEXT_PAIRS.filter(
      ([text, background]) =>
        getContrastRatio(colors[text], colors[background]) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  });
});
