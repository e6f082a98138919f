import {IBMPlexMono_500Medium} from '@expo-google-fonts/ibm-plex-mono/500Medium';
import {IBMPlexSans_400Regular} from '@expo-google-fonts/ibm-plex-sans/400Regular';
import {IBMPlexSans_600SemiBold} from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import type {MD3Theme} from 'react-native-paper';

export const FONT_ASSETS = {
  IBMPlexSans_400Regular,
  IBMPlexSans_600SemiBold,
  IBMPlexMono_500Medium,
};

/** Android selects a custom font by family name only, so each weight has one. */
export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  semiBold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

function createTypeStyle(
  family: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
): MD3Theme['fonts']['bodyLarge'] {
  return {
    fontFamily: FONT_FAMILIES[family],
    fontWeight: 'normal',
    fontSize,
    lineHeight,
    letterSpacing: 0,
  };
}

export const TYPE_SCALE = {
  displayLarge: createTypeStyle('semiBold', 48, 56),
  displayMedium: createTypeStyle('semiBold', 48, 56),
  displaySmall: createTypeStyle('semiBold', 48, 56),
  headlineLarge: createTypeStyle('semiBold', 22, 28),
  headlineMedium: createTypeStyle('semiBold', 22, 28),
  headlineSmall: createTypeStyle('semiBold', 22, 28),
  titleLarge: createTypeStyle('semiBold', 20, 26),
  titleMedium: createTypeStyle('semiBold', 16, 22),
  titleSmall: createTypeStyle('semiBold', 14, 20),
  bodyLarge: createTypeStyle('regular', 16, 22),
  bodyMedium: createTypeStyle('regular', 14, 20),
  bodySmall: createTypeStyle('regular', 12, 16),
  labelLarge: createTypeStyle('semiBold', 16, 22),
  labelMedium: createTypeStyle('semiBold', 12, 16),
  labelSmall: createTypeStyle('semiBold', 12, 16),
  readoutLarge: createTypeStyle('mono', 48, 58),
  // Nested in readoutLarge; Android applies a nested line height to the line.
  readoutUnit: createTypeStyle('semiBold', 20, 58),
  readoutMedium: createTypeStyle('mono', 20, 26),
  readoutSmall: createTypeStyle('mono', 12, 16),
};

export type TextVariant = keyof typeof TYPE_SCALE;
