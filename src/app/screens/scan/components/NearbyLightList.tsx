import type {ReactElement} from 'react';
import {FlatList, RefreshControl} from 'react-native';

import {type Light, type LightIdentity, formatSerialTail} from '@domain/light';
import {findNearestLightId} from '@domain/nearbyLights';
import {layoutStyles, useScreenContentStyle} from '@lib/components/Screen';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useAppTheme} from '@lib/theme';

import {NearbyLightRow} from './NearbyLightRow';
import {ScanEmptyState} from './ScanEmptyState';
import {ScanStatusPanel} from './ScanStatusPanel';

interface NearbyLightListProps {
  filterLight: Light | undefined;
  onSelect: (light: LightIdentity) => void;
}

export function NearbyLightList({
  filterLight,
  onSelect,
}: NearbyLightListProps): ReactElement {
  const {colors} = useAppTheme();
  const contentStyle = useScreenContentStyle();
  const nearbyLights = useAppStore(state => state.nearbyLights);
  const refreshNearbyLights = useAppStore(state => state.refreshNearbyLights);
  const rows = filterLight
    ? nearbyLights.filter(({id}) => id === filterLight.id)
    : nearbyLights;
  const inRangeCount = rows.filter(({isInRange}) => isInRange).length;
  const nearestLightId = findNearestLightId(rows);

  return (
    <FlatList
      data={inRangeCount > 0 ? rows : []}
      renderItem={({item}) => (
        <NearbyLightRow
          light={item}
          serialTail={formatSerialTail(item, rows)}
          isNearest={item.id === nearestLightId}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={
        inRangeCount > 0 ? (
          <ScanStatusPanel
            lightCount={inRangeCount}
            onSort={refreshNearbyLights}
          />
        ) : null
      }
      ListEmptyComponent={
        <ScanEmptyState
          filterLight={filterLight}
          onScanAgain={refreshNearbyLights}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={false}
          onRefresh={refreshNearbyLights}
          colors={[colors.primary]}
          tintColor={colors.primary}
          progressBackgroundColor={colors.surface}
        />
      }
      // Every mounted row renders again when its signal changes.
      windowSize={3}
      contentContainerStyle={[contentStyle, layoutStyles.cardGap]}
    />
  );
}
