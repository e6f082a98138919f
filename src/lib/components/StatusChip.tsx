import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {RADII, SPACING, TONES, type Tone, useAppTheme} from '../theme';
import {AppIcon, type IconName} from './AppIcon';
import {AppText} from './AppText';
import {Row} from './Row';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({label, tone, icon}: StatusChipProps): ReactElement {
  const {colors} = useAppTheme();
  const {background, foreground} = TONES[tone];
  return (
    <Row gap="xs" style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <AppIcon name={icon} size={14} color={foreground} />}
      <AppText variant="labelMedium" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADII.chip,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
