import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatLightName} from '@domain/light';
import {normalizeLabel, sortByLabel} from '@domain/savedLights';
import type {Template} from '@domain/template';
import {ActionButton} from '@lib/components/ActionButton';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {EmptyState} from '@lib/components/EmptyState';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {NoSearchMatch, SearchField} from '@lib/components/SearchField';
import {SectionHeader} from '@lib/components/SectionHeader';
import {useAppStore} from '@lib/hooks/useAppStore';
import {selectConnectedLight, selectHasOpenSetupRun} from '@store/selectors';

import {SetupRunBanner} from '../../SetupRunBanner';
import {ScreenHeader} from '../../header';
import {useStackNavigation} from '../../useStackNavigation';
import {SaveTemplateButton} from './components/SaveTemplateButton';
import {TemplateCard} from './components/TemplateCard';

export function TemplatesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const light = useAppStore(selectConnectedLight);
  const hasOpenRun = useAppStore(selectHasOpenSetupRun);
  const templates = Object.values(useAppStore(state => state.templates));
  const [query, setQuery] = useState('');
  const matches = sortByLabel(templates, ({name}) => name).filter(({name}) =>
    normalizeLabel(name).includes(normalizeLabel(query)),
  );
  const lightName = light && formatLightName(light);

  function openSetup(templateId?: string): void {
    if (hasOpenRun) {
      navigation.navigate('SetupRun');
    } else {
      navigation.navigate('SetupChoices', {templateId});
    }
  }

  function openTemplate({id, name, settings}: Template): void {
    if (light) {
      navigation.navigate('ReviewChanges', {
        lightId: light.id,
        caption: t('templates.caption', {name}),
        settings,
      });
    } else {
      openSetup(id);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('templates.title')}
        subtitle={lightName && t('scan.connectedTo', {name: lightName})}
      />
      <SetupRunBanner />
      {templates.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            badge="content-copy"
            title={t('templates.emptyTitle')}
            message={t('templates.emptyMessage')}>
            {light ? (
              <SaveTemplateButton light={light} />
            ) : (
              <ActionButton
                variant="tonal"
                label={t('savedLights.findLights')}
                onPress={() => navigation.popTo('Main', {screen: 'Scan'})}
              />
            )}
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <>
          <SearchField
            query={query}
            onChangeQuery={setQuery}
            placeholder={t('templates.searchPlaceholder')}
          />
          <ScreenScrollView>
            {light && <SaveTemplateButton light={light} />}
            {matches.length === 0 ? (
              <NoSearchMatch query={query} onChangeQuery={setQuery} />
            ) : (
              <SectionHeader
                title={
                  light ? t('templates.applyHint') : t('templates.setupHint')
                }
              />
            )}
            {matches.map(template => (
              <TemplateCard
                key={template.id}
                template={template}
                onPress={() => openTemplate(template)}
              />
            ))}
          </ScreenScrollView>
          <BottomBar>
            <BarButton
              icon="walk"
              label={t('setup.title')}
              onPress={openSetup}
            />
          </BottomBar>
        </>
      )}
    </Screen>
  );
}
