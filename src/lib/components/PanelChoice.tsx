import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {MIN_TOUCH_SIZE, PANEL_COLORS, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import {Row} from './Row';
import type {ChoiceProps} from './SegmentedChoice';

/** A compact single choice for the night-blue panel. */
export function PanelChoice<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" gap="xs" canWrap style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            borderless
            rippleColor={PANEL_COLORS.panelTrack}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <AppText
              variant="labelMedium"
              color={isSelected ? 'onPanelAccent' : 'onPanel'}
              style={[styles.chip, isSelected && styles.selectedChip]}>
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: {flexShrink: 1},
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.chip,
  },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.chip,
    overflow: 'hidden',
    backgroundColor: PANEL_COLORS.panelTrack,
  },
  selectedChip: {backgroundColor: PANEL_COLORS.panelAccent},
});
