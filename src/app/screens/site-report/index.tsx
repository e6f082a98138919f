import {format} from 'date-fns/format';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {formatLightName} from '@domain/light';
import {normalizeLabel} from '@domain/savedLights';
import {buildSiteReport} from '@domain/siteReport';
import {AppText} from '@lib/components/AppText';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {GroupedRow} from '@lib/components/GroupedRow';
import {IconTile} from '@lib/components/IconTile';
import {Row, RowBody} from '@lib/components/Row';
import {Screen, useScreenContentStyle} from '@lib/components/Screen';
import {useRuntime} from '@lib/hooks/useAppStore';
import {useReportedAction} from '@lib/hooks/useReportedAction';
import {useSiteGroup} from '@lib/hooks/useSiteGroups';
import {SPACING} from '@lib/theme';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';
import {ReportSummary} from './components/ReportSummary';
import {buildReportCsv} from './reportCsv';
import {buildReportHtml} from './reportHtml';
import {formatRowStatus} from './reportText';

/** Uses only characters that every file system accepts. */
function buildFileName(site: string, extension: string): string {
  const words = normalizeLabel(site).match(/[a-z0-9]+/g) ?? [];
  const date = format(new Date(), 'yyyy-MM-dd');
  return `${['site-report', ...words, date].join('-')}.${extension}`;
}

export function SiteReportScreen({
  route,
}: StackRouteProps<'SiteReport'>): ReactElement {
  const {t} = useTranslation();
  const {site} = route.params;
  const {shareSheet} = useRuntime().services;
  const contentStyle = useScreenContentStyle();
  const siteGroup = useSiteGroup(site);
  const report = useMemo(() => buildSiteReport(siteGroup), [siteGroup]);
  const flaggedRows = report.rows.filter(({isFlagged}) => isFlagged);
  const shareCsv = useReportedAction(() =>
    shareSheet.shareFile({
      fileName: buildFileName(site, 'csv'),
      mimeType: 'text/csv',
      content: new TextEncoder().encode(buildReportCsv(t, report)),
    }),
  );
  const sharePdf = useReportedAction(() =>
    shareSheet.sharePdf({
      fileName: buildFileName(site, 'pdf'),
      html: buildReportHtml(t, report),
    }),
  );
  const isSharing = shareCsv.isPending || sharePdf.isPending;

  return (
    <Screen>
      <ScreenHeader
        title={t('siteReport.title')}
        subtitle={site || t('savedLights.noSite')}
      />
      <FlatList
        data={flaggedRows}
        keyExtractor={({light}) => light.id}
        renderItem={({item: row, index}) => (
          <GroupedRow
            isFirst={index === 0}
            isLast={index === flaggedRows.length - 1}>
            <Row accessible style={styles.row}>
              <IconTile icon="flag-outline" tone="warning" />
              <RowBody>
                <AppText variant="titleMedium">
                  {formatLightName(row.light, siteGroup.lights)}
                </AppText>
                <AppText color="onSurfaceVariant">
                  {formatRowStatus(t, row)}
                </AppText>
              </RowBody>
            </Row>
          </GroupedRow>
        )}
        ListHeaderComponent={<ReportSummary report={report} />}
        ListHeaderComponentStyle={styles.listHeader}
        contentContainerStyle={contentStyle}
      />
      <BottomBar>
        <BarButton
          variant="tonal"
          label={t('siteReport.shareCsv')}
          isDisabled={isSharing}
          onPress={shareCsv.mutate}
        />
        <BarButton
          label={t('siteReport.sharePdf')}
          isDisabled={isSharing}
          isBusy={sharePdf.isPending}
          onPress={sharePdf.mutate}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {marginBottom: SPACING.md},
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
