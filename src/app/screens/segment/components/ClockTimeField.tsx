import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  TimePickerModal,
  en,
  registerTranslation,
} from 'react-native-paper-dates';

import {buildClockTime, splitClockTime} from '@domain/nightAxis';
import {PickerCard} from '@lib/components/PickerCard';

registerTranslation('en', en);

interface ClockTimeFieldProps {
  clockTime: string | null;
  onChange: (clockTime: string) => void;
}

export function ClockTimeField({
  clockTime,
  onChange,
}: ClockTimeFieldProps): ReactElement {
  const {t, i18n} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerCard
      label={t('schedule.clockTime')}
      description={t('schedule.clockTimeDescription')}
      valueText={clockTime ?? t('schedule.unsetTime')}
      onPress={() => setIsOpen(true)}>
      {isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale={i18n.language}
          label={t('schedule.clockTime')}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('schedule.setTime')}
          inputFontSize={48}
          {...(clockTime ? splitClockTime(clockTime) : {})}
          onDismiss={() => setIsOpen(false)}
          onConfirm={({hours, minutes}) => {
            // The keyboard input accepts hour 24.
            onChange(buildClockTime(hours % 24, minutes));
            setIsOpen(false);
          }}
        />
      )}
    </PickerCard>
  );
}
