import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isClockSynchronized} from '@domain/lightClock';
import {
  findChangedGroups,
  hasClockSegment,
  splitSettings,
} from '@domain/settings';
import {AppText} from '@lib/components/AppText';
import {ApplyBar} from '@lib/components/ApplyBar';
import {BarButton} from '@lib/components/BottomBar';
import {MissingClockNotice} from '@lib/components/MissingClockNotice';
import {NightGraph} from '@lib/components/NightGraph';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SettingChanges} from '@lib/components/SettingChanges';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {WriteFailureNotice} from '@lib/components/WriteFailureNotice';
import {formatProfileName} from '@lib/format/settings';
import {useApplySettings} from '@lib/hooks/useApplySettings';
import {
  useLightName,
  useLightValue,
  useSettingGroups,
} from '@lib/hooks/useLight';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';

/** Previews and applies a template, or an entry of the light's history. */
export function ReviewChangesScreen({
  navigation,
  route,
}: StackRouteProps<'ReviewChanges'>): ReactElement {
  const {t} = useTranslation();
  const {lightId, caption, settings} = route.params;
  const lightName = useLightName(lightId);
  const currentGroups = useSettingGroups(lightId);
  const target = splitSettings(settings);
  const groups = findChangedGroups(currentGroups, target);
  const write = useApplySettings(lightId, () =>
    navigation.popTo('Main', {screen: 'Overview', params: {lightId}}),
  );
  const {data: driftSec} = useLightValue(lightId, 'clockDriftSec');
  const needsClock =
    hasClockSegment(target.profile) && !isClockSynchronized(driftSec ?? 0);
  const hasWork = groups.length > 0 || needsClock;
  const applyChanges = hasWork ? () => write.start({target, groups}) : null;

  return (
    <Screen>
      <ScreenHeader title={t('review.title')} subtitle={lightName} />
      <WriteFailureNotice
        lightId={lightId}
        write={write}
        onRetry={applyChanges}
      />
      <ScreenScrollView>
        <MissingClockNotice lightId={lightId} profile={target.profile} />
        <SurfaceCard variant="panel">
          <AppText color="panelCaption">{caption}</AppText>
          <AppText variant="titleLarge" color="onPanel">
            {formatProfileName(t, target.profile)}
          </AppText>
          <NightGraph profile={target.profile} />
        </SurfaceCard>
        {groups.length > 0 && (
          <SectionHeader
            title={t('review.changeCount', {count: groups.length})}
          />
        )}
        {!hasWork && !write.isPending && (
          <NoticeBanner
            tone="info"
            icon="check"
            title={t('review.noChanges')}
          />
        )}
        <SettingChanges before={currentGroups} after={target} />
        {needsClock && (
          <NoticeBanner
            tone="info"
            icon="clock-outline"
            title={t('review.setsClock')}
          />
        )}
      </ScreenScrollView>
      <ApplyBar lightId={lightId} write={write} onApply={applyChanges}>
        <BarButton
          variant="text"
          label={t('common.cancel')}
          onPress={navigation.goBack}
        />
      </ApplyBar>
    </Screen>
  );
}
