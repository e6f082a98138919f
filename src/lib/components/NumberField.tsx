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
  TextInput,
  useWindowDimensions,
} from 'react-native';

import {clampToRange} from '@domain/range';

import {formatSignedNumber} from '../format/units';
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  SPACING,
  TYPE_SCALE,
  createStylesHook,
  useAppTheme,
} from '../theme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {FieldHeading, ValueBox} from './FieldHeading';
import {SurfaceCard} from './SurfaceCard';
import {ValueSlider, type ValueSliderOptions} from './ValueSlider';

/** Fits four characters of the readout font at text scale 1. */
const INPUT_WIDTH = 56;

/** The iOS number pad has no minus sign. */
const SIGNED_KEYBOARD_TYPE: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps<
  Values extends FieldValues,
  Output,
> extends ValueSliderOptions {
  control: Control<Values, unknown, Output>;
  /** A field that `createIntegerTextSchema(range)` validates. */
  name: FieldPathByValue<Values, string>;
  description: string;
  /** The text for the issue `ruleViolated`, which involves another field. */
  ruleMessage?: string;
  children?: ReactNode;
}

/** A card that edits one integer by typing, by steppers or by a slider. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  description,
  ruleMessage,
  children,
  ...sliderOptions
}: NumberFieldProps<Values, Output>): ReactElement {
  const {label, unit, range, isDisabled = false} = sliderOptions;
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const styles = useStyles();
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
            <TextInput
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
              cursorColor={colors.primary}
              style={[styles.input, {width: INPUT_WIDTH * fontScale}]}
            />
            <AppText variant="readoutMedium">{unit}</AppText>
          </ValueBox>
        </Pressable>
      </FieldHeading>
      <ValueSlider
        {...sliderOptions}
        value={clampToRange(Number(text) || 0, range)}
        onChange={value => field.onChange(String(value))}
      />
      {error ? <FieldError message={error} /> : null}
      {children}
    </SurfaceCard>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  content: {gap: SPACING.xs},
  disabled: {opacity: DISABLED_OPACITY},
  // No lineHeight: it shifts a single-line TextInput off centre on iOS.
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'right',
    fontFamily: TYPE_SCALE.readoutMedium.fontFamily,
    fontSize: TYPE_SCALE.readoutMedium.fontSize,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
