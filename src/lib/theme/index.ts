import {StyleSheet} from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  PANEL_COLORS,
  type Palette,
} from './palettes';
import {FONT_FAMILIES, TYPE_SCALE} from './typography';

export * from './metrics';
export {PANEL_COLORS} from './palettes';
export * from './typography';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette & typeof PANEL_COLORS;
}

export type ColorRole = Exclude<keyof AppTheme['colors'], 'elevation'>;

/** Colour pairs of chips, banners and icon tiles. */
export const TONES = {
  neutral: {background: 'surfaceVariant', foreground: 'onSurfaceVariant'},
  info: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  success: {background: 'successContainer', foreground: 'success'},
  warning: {
    background: 'secondaryContainer',
    foreground: 'onSecondaryContainer',
  },
  error: {background: 'errorContainer', foreground: 'error'},
  panelNeutral: {background: 'panelTrack', foreground: 'onPanel'},
  panelSuccess: {background: 'panelTrack', foreground: 'panelSuccess'},
} satisfies Record<string, {background: ColorRole; foreground: ColorRole}>;

export type Tone = keyof typeof TONES;

/** Assigns every MD3 role, so that none of Paper's stock colours remains. */
function createColors(palette: Palette, inverse: Palette): AppTheme['colors'] {
  return {
    ...palette,
    ...PANEL_COLORS,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    tertiary: palette.primary,
    onTertiary: palette.onPrimary,
    tertiaryContainer: palette.secondaryContainer,
    onTertiaryContainer: palette.onSecondaryContainer,
    onBackground: palette.onSurface,
    onErrorContainer: palette.error,
    surfaceDisabled: palette.surfaceVariant,
    onSurfaceDisabled: palette.outline,
    inverseSurface: inverse.surfaceVariant,
    inverseOnSurface: inverse.onSurface,
    inversePrimary: inverse.primary,
    shadow: DARK_PALETTE.background,
    scrim: DARK_PALETTE.background,
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  };
}

function createTheme(base: MD3Theme, colors: AppTheme['colors']): AppTheme {
  return {
    ...base,
    colors,
    fonts: {
      ...TYPE_SCALE,
      default: {...base.fonts.default, fontFamily: FONT_FAMILIES.regular},
    },
  };
}

export const LIGHT_THEME = createTheme(
  MD3LightTheme,
  createColors(LIGHT_PALETTE, DARK_PALETTE),
);

export const DARK_THEME = createTheme(
  MD3DarkTheme,
  createColors(DARK_PALETTE, LIGHT_PALETTE),
);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Like StyleSheet.create, for styles that depend on the theme. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: AppTheme) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
