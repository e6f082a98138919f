import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {
  type Control,
  type UseFormReturn,
  useForm,
  useWatch,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';

import {MAX_SITE_LENGTH, lightLabelsSchema} from '@domain/light';
import {MAX_NAME_PATTERN_LENGTH, formatPatternName} from '@domain/namePattern';
import {AppText} from '@lib/components/AppText';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {TextField} from '@lib/components/TextField';
import {SPACING} from '@lib/theme';

const formSchema = z.object({
  site: lightLabelsSchema.shape.site,
  namePattern: z.string().trim().max(MAX_NAME_PATTERN_LENGTH),
});

type LabelValues = z.infer<typeof formSchema>;

export function useLabelForm(): UseFormReturn<LabelValues> {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {site: '', namePattern: ''},
    mode: 'onChange',
  });
}

export function LabelFields({
  control,
}: {
  control: Control<LabelValues>;
}): ReactElement {
  const {t} = useTranslation();
  const pattern = useWatch({control, name: 'namePattern'}).trim();
  const names = [0, 1, 2]
    .map(index => formatPatternName(pattern, index))
    .join(', ');
  return (
    <>
      <SectionHeader title={t('setup.labels')} />
      <SurfaceCard contentStyle={styles.fields}>
        <TextField
          control={control}
          name="site"
          label={t('savedLights.site')}
          lengthLimit={MAX_SITE_LENGTH}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="namePattern"
          label={t('setup.firstName')}
          placeholder={t('setup.firstNameExample')}
          lengthLimit={MAX_NAME_PATTERN_LENGTH}
          autoCorrect={false}
        />
        {pattern !== '' && <AppText>{t('setup.namePreview', {names})}</AppText>}
        <AppText color="onSurfaceVariant">{t('setup.labelsKept')}</AppText>
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.sm},
});
