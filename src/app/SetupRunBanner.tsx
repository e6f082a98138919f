import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {NoticeBanner} from '@lib/components/NoticeBanner';
import {PinnedContent} from '@lib/components/Screen';
import {useAppStore} from '@lib/hooks/useAppStore';
import {selectHasOpenSetupRun} from '@store/selectors';

import {useStackNavigation} from './useStackNavigation';

export function SetupRunBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  if (!useAppStore(selectHasOpenSetupRun)) {
    return null;
  }
  return (
    <PinnedContent>
      <NoticeBanner
        tone="warning"
        icon="pause-circle-outline"
        title={t('setup.pausedTitle')}
        action={{
          label: t('scan.open'),
          onPress: () => navigation.navigate('SetupRun'),
        }}
      />
    </PinnedContent>
  );
}
