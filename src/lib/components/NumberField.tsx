import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type KeyboardTypeOptions,
  Platform,
  Pressable,
  StyleSheet,
  type TextInput,
  useWindowDimensions,
} from 'react-native';

import {clampToRange} from '@domain/range';

import {formatSignedNumber} from '../format/units';
import {DISABLED_OPACITY, SPACING} from '../theme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {FieldHeading, ValueBox} from './FieldHeading';
import {PlainInput} from './PlainInput';
import {SurfaceCard} from './SurfaceCard';
import {ValueSlider, type ValueSliderOptions} from './ValueSlider';

/** Converts between the typed text and the slider's value. */
export interface TextFormat {
  parse: (text: string) => number;
  format: (value: number) => string;
  /** Fits the longest text at text scale 1. */
  inputWidth: number;
}

const INTEGER_FORMAT: TextFormat = {
  parse: text => Number(text) || 0,
  format: String,
  inputWidth: 56,
};

/** The iOS number pad has no minus sign. */
const SIGNED_KEYBOARD_TYPE: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps<
  Values extends FieldValues,
  Output,
> extends ValueSliderOptions {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  description: string;
  unit: string;
  textFormat?: TextFormat;
  /** The text for the issue `ruleViolated`, a rule of this particular field. */
  ruleMessage?: string;
  children?: ReactNode;
}

/** A card that edits one integer by typing, by steppers or by a slider. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  description,
  unit,
  textFormat = INTEGER_FORMAT,
  ruleMessage,
  children,
  ...sliderOptions
}: NumberFieldProps<Values, Output>): ReactElement {
  const {label, range} = sliderOptions;
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const {field, fieldState} = useController({control, name});
  const text: string = field.value;

  const issueMessages: Record<string, string | undefined> = {
    notWholeNumber: t('fields.notWholeNumber'),
    outOfRange: t('fields.outOfRange', {
      min: formatSignedNumber(range.min),
      max: range.max,
    }),
    ruleViolated: ruleMessage,
  };
  const error = issueMessages[fieldState.error?.message ?? ''];
  // An invalid value stays editable, or it would block the form for good.
  const isDisabled = Boolean(sliderOptions.isDisabled) && !error;

  return (
    <SurfaceCard
      highlight={error ? 'error' : null}
      contentStyle={[styles.content, isDisabled && styles.disabled]}>
      <FieldHeading label={label} description={description}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}>
          <ValueBox isFocused={isFocused}>
            <PlainInput
              variant="readoutMedium"
              ref={inputRef}
              aria-label={label}
              aria-disabled={isDisabled}
              value={text}
              onChangeText={field.onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              editable={!isDisabled}
              keyboardType={range.min < 0 ? SIGNED_KEYBOARD_TYPE : 'number-pad'}
              returnKeyType="done"
              selectTextOnFocus
              style={[styles.input, {width: textFormat.inputWidth * fontScale}]}
            />
            <AppText variant="readoutMedium">{unit}</AppText>
          </ValueBox>
        </Pressable>
      </FieldHeading>
      <ValueSlider
        {...sliderOptions}
        isDisabled={isDisabled}
        value={clampToRange(textFormat.parse(text), range)}
        valueText={`${text} ${unit}`}
        onChange={value => field.onChange(textFormat.format(value))}
      />
      {error ? <FieldError message={error} /> : null}
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.xs},
  disabled: {opacity: DISABLED_OPACITY},
  input: {textAlign: 'right'},
});
