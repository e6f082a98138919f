import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {isRadioProblem} from '@api/light/scanController';
import {type LightIdentity, formatLightName} from '@domain/light';
import {IconAction} from '@lib/components/IconAction';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {PinnedContent, Screen} from '@lib/components/Screen';
import {StopTransferDialog} from '@lib/components/StopTransferDialog';
import {useAppStore} from '@lib/hooks/useAppStore';
import {selectConnectedLight} from '@store/selectors';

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
  const hasActiveTransfer = useAppStore(state => state.activeTransfer !== null);
  const [lightToConfirm, setLightToConfirm] = useState<LightIdentity | null>(
    null,
  );
  useFocusEffect(watchNearbyLights);

  const connectLight = useCallback(
    ({id, model, serial}: LightIdentity) => {
      navigation.navigate('Connecting', {light: {id, model, serial}});
      navigation.setParams({filterLightId: undefined});
    },
    [navigation],
  );

  const openLight = useCallback(
    (light: LightIdentity) => {
      if (light.id === connectedLight?.id) {
        navigation.navigate('Overview', {lightId: light.id});
      } else if (hasActiveTransfer) {
        setLightToConfirm(light);
      } else {
        connectLight(light);
      }
    },
    [navigation, connectedLight?.id, hasActiveTransfer, connectLight],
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
      {lightToConfirm && (
        <StopTransferDialog
          onConfirm={() => connectLight(lightToConfirm)}
          onClose={() => setLightToConfirm(null)}
        />
      )}
    </Screen>
  );
}
