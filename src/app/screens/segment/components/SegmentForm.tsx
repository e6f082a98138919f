import {zodResolver} from '@hookform/resolvers/zod';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MINUTES_PER_DAY} from '@domain/nightAxis';
import {
  ANCHORS,
  type Anchor,
  DURATION_MINUTES_RANGE,
  OFFSET_MINUTES_RANGE,
  PERCENT_RANGE,
  type Segment,
} from '@domain/segment';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {NumberField} from '@lib/components/NumberField';
import {ScreenScrollView} from '@lib/components/Screen';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SegmentedChoice} from '@lib/components/SegmentedChoice';
import {formatMinutes} from '@lib/format/units';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useUnmountAction} from '@lib/hooks/useUnmountAction';

import {
  CLOCK_TIME_FORMAT,
  type SegmentFormValues,
  createDraftSegment,
  createFormValues,
  getStartTime,
  hasFieldWithoutNumber,
  segmentFormSchema,
} from '../segmentForm';

const MINUTE_STEP = 15;
const PERCENT_STEP = 5;

interface SegmentFormProps {
  segment: Segment;
  onChange: (changes: Omit<Segment, 'index'>) => void;
  onDelete: () => void;
  onDone: () => void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function SegmentForm({
  segment,
  onChange,
  onDelete,
  onDone,
  children,
}: SegmentFormProps): ReactElement {
  const {t} = useTranslation();
  const [original] = useState(segment);
  const {control, formState, getValues, setValue, subscribe, trigger} = useForm(
    {
      resolver: zodResolver(segmentFormSchema),
      defaultValues: createFormValues(original),
      mode: 'onChange',
    },
  );
  const reportChange = useEffectEvent((values: SegmentFormValues) =>
    onChange(createDraftSegment(values, original)),
  );
  const showSnackbar = useAppStore(state => state.showSnackbar);
  const skipRevertNotice = useUnmountAction(() => {
    if (hasFieldWithoutNumber(getValues())) {
      showSnackbar({textKey: 'schedule.valueReverted', isPersistent: true});
    }
  });

  useEffect(() => {
    // A segment from a draft can be invalid from the start.
    void trigger();
    return subscribe({
      formState: {values: true},
      callback: ({values}) => reportChange(values),
    });
  }, [subscribe, trigger]);

  /** An offset from the previous anchor has no meaning for the new one. */
  function selectAnchor(anchor: Anchor): void {
    if (anchor !== segment.anchor) {
      setValue('clockTime', getStartTime(segment), {shouldValidate: true});
      setValue('offsetMin', '0', {shouldValidate: true});
      setValue('anchor', anchor);
    }
  }

  return (
    <>
      <ScreenScrollView>
        {children}
        <SectionHeader title={t('schedule.startsAt')} />
        <SegmentedChoice
          value={segment.anchor}
          onChange={selectAnchor}
          options={ANCHORS.map(value => ({
            value,
            label: t(`schedule.anchor.${value}`),
          }))}
        />
        {segment.anchor === 'clock' && (
          <NumberField
            control={control}
            name="clockTime"
            label={t('schedule.clockTime')}
            description={t('schedule.clockTimeDescription')}
            unit=""
            range={{min: 0, max: MINUTES_PER_DAY - 1}}
            step={MINUTE_STEP}
            textFormat={CLOCK_TIME_FORMAT}
            ruleMessage={t('schedule.invalidTime')}
          />
        )}
        <NumberField
          control={control}
          name="offsetMin"
          label={t('schedule.offset')}
          description={t('schedule.offsetDescription')}
          unit={t('units.minutesSymbol')}
          range={OFFSET_MINUTES_RANGE}
          step={MINUTE_STEP}
        />
        <NumberField
          control={control}
          name="durationMin"
          label={t('schedule.duration')}
          description={formatMinutes(t, segment.durationMin)}
          unit={t('units.minutesSymbol')}
          range={DURATION_MINUTES_RANGE}
          step={MINUTE_STEP}
        />
        <NumberField
          control={control}
          name="brightnessPct"
          label={t('schedule.brightness')}
          description={t('schedule.brightnessDescription')}
          unit={t('units.percentSymbol')}
          range={PERCENT_RANGE}
          step={PERCENT_STEP}
        />
      </ScreenScrollView>
      <BottomBar>
        <BarButton
          variant="text"
          label={t('schedule.deleteSegment')}
          onPress={() => {
            skipRevertNotice();
            onDelete();
          }}
        />
        <BarButton
          label={t('common.done')}
          isDisabled={!formState.isValid}
          onPress={onDone}
        />
      </BottomBar>
    </>
  );
}
