import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode, hasErrorCode} from '@api/errors';
import {formatLightName} from '@domain/light';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {EmptyState} from '@lib/components/EmptyState';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {useAnnouncement} from '@lib/hooks/useAnnouncement';
import {useAppStore, useRuntime} from '@lib/hooks/useAppStore';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';

export function ConnectingScreen({
  navigation,
  route,
}: StackRouteProps<'Connecting'>): ReactElement {
  const {t} = useTranslation();
  const {light} = route.params;
  const {store, services} = useRuntime();
  const name = useAppStore(state =>
    formatLightName(state.savedLights[light.id] ?? light),
  );
  const {
    mutate: connect,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: () => store.getState().connectLight(light.id),
    onError: connectError => {
      if (!hasErrorCode(connectError, 'cancelled')) {
        services.haptics.playFeedback('error');
      }
    },
  });
  useAnnouncement(error && t('connection.failedTitle'));

  useEffect(() => {
    connect();
    return () => {
      // Leaving in any way, Android's Back included, cancels a pending attempt.
      if (!store.getState().connection) {
        store.getState().disconnectLight();
      }
    };
  }, [connect, store]);

  useEffect(() => {
    if (isSuccess) {
      navigation.popTo('Main', {
        screen: 'Overview',
        params: {lightId: light.id},
      });
    }
  }, [isSuccess, navigation, light.id]);

  return (
    <Screen>
      <ScreenHeader title={t('connection.title')} subtitle={name} />
      <ScreenScrollView>
        {error ? (
          <EmptyState
            badge="bluetooth-off"
            isLit={false}
            title={t('connection.failedTitle')}
            message={t(`errors.${getErrorCode(error)}`)}
          />
        ) : (
          <EmptyState
            badge="bluetooth-connect"
            isBusy
            title={t('connection.connectingTitle', {name})}
            message={t('connection.connectingMessage')}
          />
        )}
      </ScreenScrollView>
      <BottomBar>
        <BarButton
          variant="outlined"
          label={t('common.cancel')}
          onPress={navigation.goBack}
        />
        {error && (
          <BarButton
            icon="refresh"
            label={t('common.retry')}
            onPress={connect}
          />
        )}
      </BottomBar>
    </Screen>
  );
}
