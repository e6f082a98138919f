import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Light, formatLightName} from '@domain/light';
import {ActionButton} from '@lib/components/ActionButton';
import {EmptyState} from '@lib/components/EmptyState';
import {useAppStore} from '@lib/hooks/useAppStore';

interface ScanEmptyStateProps {
  filterLight: Light | undefined;
  onScanAgain: () => void;
}

export function ScanEmptyState({
  filterLight,
  onScanAgain,
}: ScanEmptyStateProps): ReactElement {
  const {t} = useTranslation();
  const isSearching = useAppStore(state => state.isSearching);
  const name = filterLight && formatLightName(filterLight);

  if (isSearching) {
    return (
      <EmptyState
        badge="bluetooth"
        isBusy
        title={
          name
            ? t('scan.filteredSearchingTitle', {name})
            : t('scan.searchingTitle')
        }
        message={t('scan.searchingMessage')}
      />
    );
  }
  return (
    <EmptyState
      badge="magnify"
      title={name ? t('scan.filteredEmptyTitle', {name}) : t('scan.emptyTitle')}
      message={name ? t('scan.filteredEmptyMessage') : t('scan.emptyMessage')}>
      <ActionButton
        variant="tonal"
        icon="refresh"
        label={t('scan.scanAgain')}
        onPress={onScanAgain}
      />
    </EmptyState>
  );
}
