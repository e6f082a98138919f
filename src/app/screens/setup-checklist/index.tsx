import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {type Light, formatLightName} from '@domain/light';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {
  Screen,
  layoutStyles,
  useScreenContentStyle,
} from '@lib/components/Screen';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SelectionCard} from '@lib/components/SelectionCard';
import {joinDetails} from '@lib/format/text';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useSiteGroup} from '@lib/hooks/useSiteGroups';
import {useTransferGuard} from '@lib/hooks/useTransferGuard';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';
import {PlannedChanges} from './components/PlannedChanges';

export function SetupChecklistScreen({
  navigation,
  route,
}: StackRouteProps<'SetupChecklist'>): ReactElement {
  const {t} = useTranslation();
  const {site, template} = route.params;
  const {lights} = useSiteGroup(site);
  const contentStyle = useScreenContentStyle();
  const startSetupRun = useAppStore(state => state.startSetupRun);
  const {runGuarded, guardDialog} = useTransferGuard();
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  const isChosen = ({id, model}: Light): boolean =>
    choicesById[id] ?? model === template.model;
  const chosenLights = lights.filter(isChosen);

  function startReturnVisit(): void {
    startSetupRun({template, site, namePattern: '', chosenLights});
    navigation.popToTop();
    navigation.navigate('SetupRun');
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('setup.next')}
        subtitle={joinDetails(template.name, site)}
      />
      <FlatList
        data={lights}
        renderItem={({item: light}) => (
          <SelectionCard
            role="checkbox"
            label={formatLightName(light, lights)}
            isChecked={isChosen(light)}
            onPress={() =>
              setChoicesById({...choicesById, [light.id]: !isChosen(light)})
            }>
            <PlannedChanges light={light} template={template} />
          </SelectionCard>
        )}
        ListHeaderComponent={<SectionHeader title={t('setup.checklistHint')} />}
        contentContainerStyle={[contentStyle, layoutStyles.cardGap]}
      />
      <BottomBar>
        <BarButton
          label={t('setup.startChecklist', {count: chosenLights.length})}
          isDisabled={chosenLights.length === 0}
          onPress={() => runGuarded(startReturnVisit)}
        />
      </BottomBar>
      {guardDialog}
    </Screen>
  );
}
