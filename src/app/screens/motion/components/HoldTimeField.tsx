import {Picker} from '@react-native-picker/picker';
import {range, sort, union} from 'd3-array';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {HOLD_SEC_RANGE, HOLD_SEC_STEP} from '@domain/settings';
import {PickerCard} from '@lib/components/PickerCard';
import {
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TYPE_SCALE,
  createStylesHook,
} from '@lib/theme';

const HOLD_SEC_OPTIONS = range(
  HOLD_SEC_RANGE.min,
  HOLD_SEC_RANGE.max + 1,
  HOLD_SEC_STEP,
);

/** Android's picker opens a dialog. Elsewhere it is shown inside the card. */
const HAS_PICKER_DIALOG = Platform.OS === 'android';

interface HoldTimeFieldProps {
  holdSec: number;
  isDisabled: boolean;
  onChange: (holdSec: number) => void;
}

export function HoldTimeField({
  holdSec,
  isDisabled,
  onChange,
}: HoldTimeFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const pickerRef = useRef<Picker<string>>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const picker = (
    <Picker
      ref={pickerRef}
      accessibilityLabel={t('motion.holdTime')}
      prompt={t('motion.holdTime')}
      selectedValue={String(holdSec)}
      onValueChange={value => onChange(Number(value))}
      style={styles.picker}
      itemStyle={styles.item}>
      {/* A light can report a hold time that is not a multiple of the step. */}
      {sort(union(HOLD_SEC_OPTIONS, [holdSec])).map(value => (
        <Picker.Item
          key={value}
          value={String(value)}
          label={t('units.seconds', {value})}
        />
      ))}
    </Picker>
  );

  return (
    <PickerCard
      label={t('motion.holdTime')}
      description={t('motion.holdTimeDescription')}
      valueText={t('units.seconds', {value: holdSec})}
      isDisabled={isDisabled}
      onPress={() =>
        HAS_PICKER_DIALOG
          ? pickerRef.current?.focus()
          : setIsExpanded(!isExpanded)
      }>
      {HAS_PICKER_DIALOG && (
        <View aria-hidden style={styles.dialogHost}>
          {picker}
        </View>
      )}
      {isExpanded && !isDisabled && picker}
    </PickerCard>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  dialogHost: {
    position: 'absolute',
    width: '100%',
    opacity: 0,
    pointerEvents: 'none',
  },
  picker: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderWidth: 0,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.mono,
    fontSize: TYPE_SCALE.readoutMedium.fontSize,
  },
  item: {color: colors.onSurface},
}));
