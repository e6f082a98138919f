import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';

import {RADII, SPACING, createStylesHook} from '../theme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';

interface TextFieldProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown in the counter. Longer text is refused by the form, never cut off. */
  lengthLimit?: number;
  /** Shown for every validation error but an exceeded `lengthLimit`. */
  errorMessage?: string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  lengthLimit,
  errorMessage,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {field, fieldState} = useController({control, name});
  const text: string = field.value;
  const shownError =
    lengthLimit && text.length > lengthLimit
      ? t('fields.tooLong', {lengthLimit})
      : errorMessage;

  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.invalid}
        outlineStyle={styles.outline}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        contentStyle={inputProps.multiline && styles.multilineContent}
        {...inputProps}
      />
      {fieldState.invalid && shownError ? (
        <FieldError message={shownError} />
      ) : null}
      {lengthLimit !== undefined && (
        <AppText
          variant="readoutSmall"
          color="onSurfaceVariant"
          style={styles.counter}>
          {text.length}/{lengthLimit}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  input: {backgroundColor: colors.surface},
  multiline: {minHeight: 120, maxHeight: 180},
  // Keeps scrolled text clear of the label and the outline.
  multilineContent: {
    marginVertical: SPACING.md,
    paddingTop: 0,
    paddingBottom: 0,
  },
  outline: {borderRadius: RADII.tile},
  counter: {alignSelf: 'flex-end', marginTop: SPACING.xs},
}));
