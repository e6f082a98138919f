import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type UpdateJob, isJobRefused} from '@api/firmware/updateJob';
import type {Light} from '@domain/light';
import {LIGHT_MODELS} from '@domain/models';
import {areSettingsEqual, splitSettings} from '@domain/settings';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {SettingChanges} from '@lib/components/SettingChanges';
import {formatVoltage} from '@lib/format/units';

interface UpdateResultProps {
  light: Light;
  job: UpdateJob;
}

function UpdateSuccess({job}: {job: UpdateJob}): ReactElement {
  const {t} = useTranslation();
  const {settingsBefore, settingsAfter} = job;
  const banner = {
    tone: 'success',
    icon: 'check-circle',
    title: t('firmware.doneTitle', {version: job.version}),
  } as const;

  if (!settingsBefore || !settingsAfter) {
    return <NoticeBanner {...banner} message={t('firmware.settingsUnread')} />;
  }
  if (areSettingsEqual(settingsBefore, settingsAfter)) {
    return <NoticeBanner {...banner} message={t('firmware.settingsKept')} />;
  }
  return (
    <>
      <NoticeBanner {...banner} />
      <NoticeBanner
        tone="warning"
        icon="alert-outline"
        title={t('firmware.settingsChanged')}
      />
      <SettingChanges
        before={splitSettings(settingsBefore)}
        after={splitSettings(settingsAfter)}
      />
    </>
  );
}

export function UpdateResult({light, job}: UpdateResultProps): ReactElement {
  const {t} = useTranslation();
  if (!job.error) {
    return <UpdateSuccess job={job} />;
  }

  const reason = t(`errors.${job.error}`);
  if (isJobRefused(job)) {
    const batteryDetail = t('firmware.batteryRefusal', {
      minimum: formatVoltage(t, LIGHT_MODELS[light.model].minUpdateBattV),
      voltage:
        job.battV === null ? t('common.noValue') : formatVoltage(t, job.battV),
    });
    return (
      <NoticeBanner
        tone="error"
        icon="alert-circle"
        title={reason}
        message={job.error === 'batteryTooLow' ? batteryDetail : null}
      />
    );
  }
  return (
    <NoticeBanner
      tone="error"
      icon="alert-circle"
      title={t('firmware.failedTitle', {version: job.version})}
      message={`${reason}\n${t('firmware.stillRuns', {version: light.firmwareVersion})}`}
    />
  );
}
