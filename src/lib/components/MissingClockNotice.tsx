import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type ProfileSettings, hasClockSegment} from '@domain/settings';

import {useLightValue} from '../hooks/useLight';
import {NoticeBanner} from './NoticeBanner';

interface MissingClockNoticeProps {
  lightId: string;
  profile: ProfileSettings;
}

/** Warns if `profile` needs a clock and the light has no clock command. */
export function MissingClockNotice({
  lightId,
  profile,
}: MissingClockNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const lacksClock = useLightValue(lightId, 'clockDriftSec').data === null;
  if (!lacksClock || !hasClockSegment(profile)) {
    return null;
  }
  return (
    <NoticeBanner
      tone="warning"
      icon="clock-alert-outline"
      title={t('profile.noClockTitle')}
      message={t('profile.noClockMessage')}
    />
  );
}
