import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {findChangedGroups, splitSettings} from '@domain/settings';
import {MAX_HISTORY_LENGTH} from '@domain/settingsHistory';
import {AppIcon} from '@lib/components/AppIcon';
import {AppText} from '@lib/components/AppText';
import {EmptyState} from '@lib/components/EmptyState';
import {MiniNightGraph} from '@lib/components/MiniNightGraph';
import {Row, RowBody} from '@lib/components/Row';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SettingsSummary} from '@lib/components/SettingsSummary';
import {StatusChip} from '@lib/components/StatusChip';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {formatDateTime} from '@lib/format/dates';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useLightName, useSettingGroups} from '@lib/hooks/useLight';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';

export function HistoryScreen({
  navigation,
  route,
}: StackRouteProps<'History'>): ReactElement {
  const {t} = useTranslation();
  const {lightId} = route.params;
  const lightName = useLightName(lightId);
  const currentGroups = useSettingGroups(lightId);
  const history = useAppStore(state => state.settingsHistories[lightId]) ?? [];

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} subtitle={lightName} />
      <ScreenScrollView>
        <SectionHeader
          title={t('history.hint', {maxCount: MAX_HISTORY_LENGTH})}
        />
        {history.map((settings, index) => {
          const groups = splitSettings(settings);
          const isCurrent =
            findChangedGroups(currentGroups, groups).length === 0;
          const time = formatDateTime(settings.readAt);
          const openReview = (): void =>
            navigation.navigate('ReviewChanges', {
              lightId,
              settings,
              caption: t('history.caption', {time}),
            });
          return (
            <SurfaceCard
              key={index}
              onPress={isCurrent ? undefined : openReview}
              accessibilityHint={t('history.restoreHint')}>
              <Row>
                <MiniNightGraph profile={groups.profile} />
                <RowBody>
                  <Row gap="sm" canWrap>
                    <AppText variant="titleMedium">{time}</AppText>
                    {isCurrent && (
                      <StatusChip tone="success" label={t('history.current')} />
                    )}
                  </Row>
                </RowBody>
                {!isCurrent && <AppIcon name="restore" color="primary" />}
              </Row>
              <SettingsSummary settings={groups} />
            </SurfaceCard>
          );
        })}
        {history.length < 2 && (
          <EmptyState
            badge="history"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
