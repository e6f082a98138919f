import {useCallback} from 'react';

import {useAppStore} from '@lib/hooks/useAppStore';

import {useStackNavigation} from './useStackNavigation';

/** Opens Overview for the connected light, and Scan filtered to any other. */
export function useOpenSavedLight(): (lightId: string) => void {
  const navigation = useStackNavigation();
  const connectedLightId = useAppStore(state => state.connection?.lightId);
  return useCallback(
    lightId =>
      navigation.popTo(
        'Main',
        lightId === connectedLightId
          ? {screen: 'Overview', params: {lightId}}
          : {screen: 'Scan', params: {filterLightId: lightId}},
      ),
    [navigation, connectedLightId],
  );
}
