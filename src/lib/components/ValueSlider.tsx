import Slider from '@react-native-community/slider';
import {scaleLinear, scaleLog} from 'd3-scale';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {type NumberRange, clampToRange} from '@domain/range';

import {MIN_TOUCH_SIZE, useAppTheme} from '../theme';
import {IconAction} from './IconAction';
import {Row} from './Row';

/** Fine enough for a logarithmic scale to reach each of its low values. */
const POSITION_COUNT = 1000;

export interface ValueSliderOptions {
  label: string;
  range: NumberRange;
  /** The slider and the steppers move in multiples of this. */
  step: number;
  isLogarithmic?: boolean;
  isDisabled?: boolean;
}

interface ValueSliderProps extends ValueSliderOptions {
  value: number;
  /** Spoken by the screen reader. */
  valueText: string;
  onChange: (value: number) => void;
}

/** A slider between two steppers. */
export function ValueSlider({
  label,
  range,
  step,
  isLogarithmic,
  isDisabled = false,
  value,
  valueText,
  onChange,
}: ValueSliderProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const scale = (isLogarithmic ? scaleLog() : scaleLinear())
    .domain([range.min, range.max])
    .rangeRound([0, POSITION_COUNT]);

  function setStepCount(stepCount: number): void {
    if (!isDisabled) {
      onChange(clampToRange(stepCount * step, range));
    }
  }
  const decreaseValue = (): void => setStepCount(Math.ceil(value / step) - 1);
  const increaseValue = (): void => setStepCount(Math.floor(value / step) + 1);

  function handleSlide(position: number): void {
    // The slider echoes a position that was set from `value`; rounding that
    // echo to `step` would change a typed value.
    if (position !== scale(value)) {
      setStepCount(Math.round(scale.invert(position) / step));
    }
  }

  return (
    <Row gap="sm">
      <IconAction
        icon="minus"
        label={t('fields.decrease', {label})}
        isFilled
        isDisabled={isDisabled}
        onPress={decreaseValue}
      />
      {/* The native slider would announce its position instead of the value. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('fields.slider', {label})}
        aria-valuetext={valueText}
        aria-disabled={isDisabled}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'increment'
            ? increaseValue()
            : decreaseValue()
        }
        style={styles.sliderArea}>
        <View aria-hidden>
          <Slider
            maximumValue={POSITION_COUNT}
            step={1}
            value={scale(value)}
            onValueChange={handleSlide}
            disabled={isDisabled}
            tapToSeek
            thumbSize={24}
            thumbTintColor={colors.primary}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outlineVariant}
            style={styles.slider}
          />
        </View>
      </View>
      <IconAction
        icon="plus"
        label={t('fields.increase', {label})}
        isFilled
        isDisabled={isDisabled}
        onPress={increaseValue}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  sliderArea: {flex: 1},
  slider: {height: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
});
