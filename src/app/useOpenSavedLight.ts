import {useCallback} from 'react';

import {useConnectedLightId} from '@lib/hooks/useLight';

import {useStackNavigation} from './useStackNavigation';

/** Opens Overview for the connected light, and Scan filtered to any other. */
export function useOpenSavedLight(): (lightId: string) => void {
  const navigation = useStackNavigation();
  const connectedLightId = useConnectedLightId();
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
