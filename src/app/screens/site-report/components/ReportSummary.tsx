import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {SiteReport} from '@domain/siteReport';
import {AppText} from '@lib/components/AppText';
import {LargeReadout} from '@lib/components/LargeReadout';
import {NightGraph} from '@lib/components/NightGraph';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {CardStack} from '@lib/components/Screen';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SettingsSummary} from '@lib/components/SettingsSummary';
import {SurfaceCard} from '@lib/components/SurfaceCard';

export function ReportSummary({
  report: {rows, commonSettings, matchingCount},
}: {
  report: SiteReport;
}): ReactElement {
  const {t} = useTranslation();
  const flaggedCount = rows.length - matchingCount;
  return (
    <CardStack>
      <SurfaceCard variant="panel">
        <AppText color="panelCaption">{t('siteReport.matchingLabel')}</AppText>
        <LargeReadout
          value={matchingCount}
          unit={t('siteReport.ofLights', {count: rows.length})}
        />
        {commonSettings && <NightGraph profile={commonSettings.profile} />}
      </SurfaceCard>
      {commonSettings && (
        <SurfaceCard>
          <AppText variant="titleMedium">
            {t('siteReport.commonSettings')}
          </AppText>
          <SettingsSummary settings={commonSettings} />
        </SurfaceCard>
      )}
      {flaggedCount > 0 ? (
        <SectionHeader title={t('siteReport.flagged', {count: flaggedCount})} />
      ) : (
        <NoticeBanner
          tone="success"
          icon="check-circle"
          title={t('siteReport.allMatch')}
        />
      )}
    </CardStack>
  );
}
