import type {ReactElement} from 'react';
import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {
  MAX_BUTTON_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  createStylesHook,
} from '../theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {Row} from './Row';

export interface ChoiceProps<Value extends string | number> {
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Paper's SegmentedButtons are 40 dp high, below the touch target size. */
export function SegmentedChoice<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSecondaryContainer' : 'onSurface';
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && styles.divided,
              isSelected && styles.selected,
            ]}>
            <Row gap="xs">
              {isSelected && <AppIcon name="check" size={18} color={color} />}
              <AppText
                variant="titleMedium"
                color={color}
                maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}>
                {option.label}
              </AppText>
            </Row>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  group: {
    flexDirection: 'row',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  divided: {borderLeftWidth: 1, borderLeftColor: colors.outline},
  selected: {backgroundColor: colors.secondaryContainer},
}));
