import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LogAnalysis} from '@domain/log';
import {NoticeBanner} from '@lib/components/NoticeBanner';

import {describeFinding} from '../describeFinding';
import {FindingCard} from './FindingCard';

interface FindingsProps {
  lightId: string;
  analysis: LogAnalysis;
}

export function Findings({
  lightId,
  analysis: {findings, nights, damagedRowCount, clockJumpCount},
}: FindingsProps): ReactElement {
  const {t} = useTranslation();
  const irregularities = [
    damagedRowCount > 0 && t('report.damagedRows', {count: damagedRowCount}),
    clockJumpCount > 0 && t('report.clockJumps', {count: clockJumpCount}),
  ].filter(Boolean);

  return (
    <>
      {findings.length === 0 && (
        <NoticeBanner
          tone="success"
          icon="check-circle"
          title={t('report.healthyTitle')}
          message={t('report.healthyMessage', {nightCount: nights.length})}
        />
      )}
      {findings.map(finding => (
        <FindingCard
          key={finding.code}
          lightId={lightId}
          text={describeFinding(t, finding, nights.length)}
        />
      ))}
      {irregularities.length > 0 && (
        <NoticeBanner
          tone="neutral"
          icon="information-outline"
          title={t('report.qualityTitle')}
          message={irregularities.join(' ')}
        />
      )}
    </>
  );
}
