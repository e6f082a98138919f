import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatModelName} from '@domain/models';
import {sortByLabel} from '@domain/savedLights';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {ProfileChoiceCard} from '@lib/components/ProfileChoiceCard';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SegmentedChoice} from '@lib/components/SegmentedChoice';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useTransferGuard} from '@lib/hooks/useTransferGuard';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';
import {LabelFields, useLabelForm} from './components/LabelFields';
import {SiteChoice} from './components/SiteChoice';

export function SetupChoicesScreen({
  navigation,
  route,
}: StackRouteProps<'SetupChoices'>): ReactElement {
  const {t} = useTranslation();
  const templates = sortByLabel(
    Object.values(useAppStore(state => state.templates)),
    ({name}) => name,
  );
  const startSetupRun = useAppStore(state => state.startSetupRun);
  const {runGuarded, guardDialog} = useTransferGuard();
  const labelForm = useLabelForm();
  const [mode, setMode] = useState<'newLights' | 'returnVisit'>('newLights');
  const [templateId, setTemplateId] = useState(route.params.templateId);
  const [site, setSite] = useState<string>();
  const template = templates.find(({id}) => id === templateId) ?? templates[0];

  const startNewLightsRun = labelForm.handleSubmit(labels =>
    runGuarded(() => {
      if (template) {
        startSetupRun({template, ...labels});
        navigation.popToTop();
        navigation.navigate('SetupRun');
      }
    }),
  );

  return (
    <Screen>
      <ScreenHeader title={t('setup.title')} />
      <ScreenScrollView>
        <SegmentedChoice
          value={mode}
          onChange={setMode}
          options={[
            {value: 'newLights', label: t('setup.newLights')},
            {value: 'returnVisit', label: t('setup.returnVisit')},
          ]}
        />
        <SectionHeader title={t('setup.chooseTemplate')} />
        {templates.map(({id, name, model, settings}) => (
          <ProfileChoiceCard
            key={id}
            profile={settings}
            title={name}
            detail={formatModelName(model)}
            isSelected={id === template?.id}
            onSelect={() => setTemplateId(id)}
          />
        ))}
        {mode === 'newLights' ? (
          <LabelFields control={labelForm.control} />
        ) : (
          <SiteChoice selectedSite={site} onSelect={setSite} />
        )}
      </ScreenScrollView>
      <BottomBar>
        {mode === 'newLights' ? (
          <BarButton label={t('setup.start')} onPress={startNewLightsRun} />
        ) : (
          <BarButton
            label={t('setup.next')}
            isDisabled={!site}
            onPress={() =>
              site &&
              template &&
              navigation.navigate('SetupChecklist', {site, template})
            }
          />
        )}
      </BottomBar>
      {guardDialog}
    </Screen>
  );
}
