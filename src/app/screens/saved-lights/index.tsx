import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList} from 'react-native';

import {type Light, formatLightName} from '@domain/light';
import {searchSiteGroups} from '@domain/savedLights';
import {ActionButton} from '@lib/components/ActionButton';
import {EmptyState} from '@lib/components/EmptyState';
import {GroupedRow} from '@lib/components/GroupedRow';
import {RenameLightDialog} from '@lib/components/RenameLightDialog';
import {Screen, useScreenContentStyle} from '@lib/components/Screen';
import {NoSearchMatch, SearchField} from '@lib/components/SearchField';
import {useManifest} from '@lib/hooks/useManifest';
import {useSiteGroups} from '@lib/hooks/useSiteGroups';

import {ScreenHeader} from '../../header';
import type {DrawerRouteProps} from '../../types';
import {DeleteLightDialog} from './components/DeleteLightDialog';
import {SavedLightRow} from './components/SavedLightRow';
import {SiteHeader} from './components/SiteHeader';

export function SavedLightsScreen({
  navigation,
}: DrawerRouteProps<'SavedLights'>): ReactElement {
  const {t} = useTranslation();
  const contentStyle = useScreenContentStyle();
  const [query, setQuery] = useState('');
  const [lightToRename, setLightToRename] = useState<Light | null>(null);
  const [lightToDelete, setLightToDelete] = useState<Light | null>(null);
  const deferredQuery = useDeferredValue(query);
  const siteGroups = useSiteGroups();
  const sections = useMemo(
    () =>
      searchSiteGroups(siteGroups, deferredQuery).map(({site, lights}) => ({
        key: `site:${site}`,
        site,
        data: lights,
      })),
    [siteGroups, deferredQuery],
  );
  // Keeps the Update chips current.
  useManifest();
  const hasLights = siteGroups.length > 0;

  return (
    <Screen>
      <ScreenHeader title={t('savedLights.title')} />
      {hasLights && (
        <SearchField
          query={query}
          onChangeQuery={setQuery}
          placeholder={t('savedLights.searchPlaceholder')}
        />
      )}
      <SectionList
        sections={sections}
        renderSectionHeader={({section}) => (
          <SiteHeader site={section.site} lightCount={section.data.length} />
        )}
        renderItem={({item: light, index, section}) => (
          <GroupedRow
            isFirst={index === 0}
            isLast={index === section.data.length - 1}>
            <SavedLightRow
              light={light}
              name={formatLightName(light, section.data)}
              onRename={setLightToRename}
              onDelete={setLightToDelete}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={
          hasLights ? (
            <NoSearchMatch query={query} onChangeQuery={setQuery} />
          ) : (
            <EmptyState
              badge="bookmark-outline"
              title={t('savedLights.emptyTitle')}
              message={t('savedLights.emptyMessage')}>
              <ActionButton
                variant="tonal"
                label={t('savedLights.findLights')}
                onPress={() => navigation.navigate('Scan')}
              />
            </EmptyState>
          )
        }
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
      {lightToRename && (
        <RenameLightDialog
          light={lightToRename}
          onClose={() => setLightToRename(null)}
        />
      )}
      {lightToDelete && (
        <DeleteLightDialog
          light={lightToDelete}
          onClose={() => setLightToDelete(null)}
        />
      )}
    </Screen>
  );
}
