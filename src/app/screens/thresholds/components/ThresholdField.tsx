import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {DraftValues} from '@domain/drafts';
import {type NumberRange, isInRange} from '@domain/range';
import type {AmbientSettings} from '@domain/settings';
import {ActionButton} from '@lib/components/ActionButton';
import {ReadoutText} from '@lib/components/AppText';
import {NumberField} from '@lib/components/NumberField';
import {SPACING} from '@lib/theme';

interface ThresholdFieldProps {
  form: UseFormReturn<DraftValues['ambient'], unknown, AmbientSettings>;
  name: keyof AmbientSettings;
  label: string;
  description: string;
  range: NumberRange;
  /** The live reading; null if there is none. */
  lux: number | null;
  ruleMessage?: string;
}

export function ThresholdField({
  form,
  lux,
  ...fieldProps
}: ThresholdFieldProps): ReactElement {
  const {t} = useTranslation();
  const {name, label, range} = fieldProps;
  const canUseReading = lux !== null && isInRange(lux, range);

  return (
    <NumberField
      {...fieldProps}
      control={form.control}
      unit={t('units.luxSymbol')}
      step={1}
      isLogarithmic>
      <ActionButton
        variant="text"
        icon="eyedropper"
        label={t('thresholds.useReading')}
        accessibilityLabel={t('thresholds.useReadingFor', {label})}
        isDisabled={!canUseReading}
        onPress={() => form.setValue(name, String(lux))}
        style={styles.readingButton}
      />
      {!canUseReading && (
        <ReadoutText color="onSurfaceVariant">
          {lux === null
            ? t('thresholds.readingMissing')
            : t('thresholds.readingOutOfRange', {lux, ...range})}
        </ReadoutText>
      )}
    </NumberField>
  );
}

const styles = StyleSheet.create({
  readingButton: {
    alignSelf: 'flex-start',
    marginLeft: -SPACING.md,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
});
