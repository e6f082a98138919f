import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {isRadioProblem} from '@api/light/scanController';
import {type LightIdentity, formatLightName} from '@domain/light';
import {IconAction} from '@lib/components/IconAction';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {PinnedContent, Screen} from '@lib/components/Screen';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useTransferGuard} from '@lib/hooks/useTransferGuard';
import {selectConnectedLight} from '@store/selectors';

import {SetupRunBanner} from '../../SetupRunBanner';
import {ScreenHeader} from '../../header';
import type {DrawerRouteProps} from '../../types';
import {NearbyLightList} from './components/NearbyLightList';
import {RadioNotice} from './components/RadioNotice';

export function ScanScreen({
  navigation,
  route,
}: DrawerRouteProps<'Scan'>): ReactElement {
  const {t} = useTranslation();
  const filterLightId = route.params?.filterLightId;
  const filterLight = useAppStore(state =>
    filterLightId ? state.savedLights[filterLightId] : undefined,
  );
  const connectedLight = useAppStore(selectConnectedLight);
  const radioStatus = useAppStore(state => state.radioStatus);
  const watchNearbyLights = useAppStore(state => state.watchNearbyLights);
  const {runGuarded, guardDialog} = useTransferGuard();
  useFocusEffect(watchNearbyLights);

  const openLight = useCallback(
    ({id, model, serial}: LightIdentity) => {
      if (id === connectedLight?.id) {
        navigation.navigate('Overview', {lightId: id});
        return;
      }
      runGuarded(() => {
        navigation.navigate('Connecting', {light: {id, model, serial}});
        navigation.setParams({filterLightId: undefined});
      });
    },
    [navigation, connectedLight?.id, runGuarded],
  );

  return (
    <Screen>
      <ScreenHeader title={t('scan.title')}>
        <IconAction
          icon="bookmark-multiple-outline"
          label={t('savedLights.title')}
          onPress={() => navigation.navigate('SavedLights')}
        />
      </ScreenHeader>
      <SetupRunBanner />
      {connectedLight && (
        <PinnedContent>
          <NoticeBanner
            tone="info"
            icon="bluetooth-connect"
            title={t('scan.connectedTo', {
              name: formatLightName(connectedLight),
            })}
            action={{
              label: t('scan.open'),
              onPress: () => openLight(connectedLight),
            }}
          />
        </PinnedContent>
      )}
      {filterLight && (
        <PinnedContent>
          <NoticeBanner
            tone="warning"
            icon="filter-outline"
            title={t('scan.filterTitle', {name: formatLightName(filterLight)})}
            action={{
              label: t('scan.clearFilter'),
              onPress: () => navigation.setParams({filterLightId: undefined}),
            }}
          />
        </PinnedContent>
      )}
      {isRadioProblem(radioStatus) ? (
        <RadioNotice problem={radioStatus} />
      ) : (
        <NearbyLightList filterLight={filterLight} onSelect={openLight} />
      )}
      {guardDialog}
    </Screen>
  );
}
