import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppDialog} from '@lib/components/AppDialog';
import {BarButton, BottomBar} from '@lib/components/BottomBar';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useTransferGuard} from '@lib/hooks/useTransferGuard';
import {type SetupRun, countUnfinishedRows} from '@store/setup/setupRun';

import {useStackNavigation} from '../../../useStackNavigation';

interface RunActionsProps {
  run: SetupRun;
  isRunning: boolean;
}

export function RunActions({run, isRunning}: RunActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const resumeSetupRun = useAppStore(state => state.resumeSetupRun);
  const finishSetupRun = useAppStore(state => state.finishSetupRun);
  const closeSetupRun = useAppStore(state => state.closeSetupRun);
  const {runGuarded, guardDialog} = useTransferGuard();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const unfinishedCount = countUnfinishedRows(run);
  // A light keeps an earlier site label, so the run's own label can have no light.
  const reportSite = useAppStore(({savedLights}) => {
    const sites = run.rows.flatMap(({id, status}) =>
      status === 'available' ? [] : (savedLights[id]?.site ?? []),
    );
    return sites.includes(run.site) ? run.site : sites[0];
  });

  if (run.isFinished) {
    return (
      <BottomBar>
        <BarButton
          variant="tonal"
          label={t('siteReport.title')}
          isDisabled={reportSite === undefined}
          onPress={() =>
            navigation.navigate('SiteReport', {site: reportSite ?? ''})
          }
        />
        <BarButton
          label={t('common.done')}
          onPress={() => {
            navigation.goBack();
            closeSetupRun();
          }}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <BarButton
        variant="outlined"
        label={t('setup.finish')}
        onPress={
          unfinishedCount > 0 ? () => setIsDialogOpen(true) : finishSetupRun
        }
      />
      {!isRunning && (
        <BarButton
          icon="play"
          label={t('setup.resume')}
          onPress={() => runGuarded(resumeSetupRun)}
        />
      )}
      {isDialogOpen && (
        <AppDialog
          title={t('setup.finishTitle')}
          message={t('setup.finishMessage', {count: unfinishedCount})}
          confirmLabel={t('setup.finish')}
          cancelLabel={t('connection.keepGoing')}
          onConfirm={finishSetupRun}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
      {guardDialog}
    </BottomBar>
  );
}
