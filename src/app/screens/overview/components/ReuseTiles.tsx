import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppStore} from '@lib/hooks/useAppStore';

import {useStackNavigation} from '../../../useStackNavigation';
import {OverviewTile} from './OverviewTile';

/** Opens the two sources of complete settings: templates and the history. */
export function ReuseTiles({lightId}: {lightId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const templateCount = useAppStore(
    state => Object.keys(state.templates).length,
  );
  return (
    <>
      <OverviewTile
        icon="content-copy"
        title={t('templates.title')}
        detail={
          templateCount > 0
            ? t('templates.tileCount', {templateCount})
            : t('templates.tileEmpty')
        }
        onPress={() => navigation.navigate('LightTemplates')}
      />
      <OverviewTile
        icon="history"
        title={t('history.title')}
        detail={t('history.tileDetail')}
        onPress={() => navigation.navigate('History', {lightId})}
      />
    </>
  );
}
