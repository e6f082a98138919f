import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '@api/errors';
import {isClockWrong} from '@domain/lightClock';
import {MINUTES_PER_DAY} from '@domain/nightAxis';
import {ErrorBanner} from '@lib/components/ErrorBanner';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {formatMinutes} from '@lib/format/units';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useLightValue} from '@lib/hooks/useLight';
import {useReportedAction} from '@lib/hooks/useReportedAction';

interface NoticeProps {
  lightId: string;
}

export function ReadFailureNotice({lightId}: NoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const readSettings = useAppStore(state => state.readSettings);
  const profile = useLightValue(lightId, 'profile');
  const motion = useLightValue(lightId, 'motion');
  const ambient = useLightValue(lightId, 'ambient');
  const error = profile.error ?? motion.error ?? ambient.error;

  return (
    error && (
      <ErrorBanner
        title={t('overview.readFailedTitle')}
        errorCode={getErrorCode(error)}
        onRetry={() => readSettings(lightId)}
      />
    )
  );
}

export function ClockNotice({lightId}: NoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const {data: driftSec} = useLightValue(lightId, 'clockDriftSec');
  const setLightClock = useAppStore(state => state.setLightClock);
  const setClock = useReportedAction(setLightClock, 'overview.clockSet');
  if (!driftSec || !isClockWrong(driftSec)) {
    return null;
  }

  const driftMin = Math.round(Math.abs(driftSec) / 60);
  const drift =
    driftMin > MINUTES_PER_DAY
      ? t('overview.moreThanADay')
      : formatMinutes(t, driftMin);
  return (
    <NoticeBanner
      tone="warning"
      icon="clock-alert-outline"
      title={
        driftSec > 0
          ? t('overview.clockAheadTitle', {drift})
          : t('overview.clockBehindTitle', {drift})
      }
      message={t('overview.clockMessage')}
      action={{
        label: t('overview.setClock'),
        onPress: () => setClock.mutate(lightId),
      }}
    />
  );
}
