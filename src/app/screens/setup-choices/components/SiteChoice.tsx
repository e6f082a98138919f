import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '@lib/components/AppText';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SelectionCard} from '@lib/components/SelectionCard';
import {useSiteGroups} from '@lib/hooks/useSiteGroups';

interface SiteChoiceProps {
  selectedSite: string | undefined;
  onSelect: (site: string) => void;
}

export function SiteChoice({
  selectedSite,
  onSelect,
}: SiteChoiceProps): ReactElement {
  const {t} = useTranslation();
  const groups = useSiteGroups().filter(({site}) => site !== '');
  return (
    <>
      <SectionHeader title={t('setup.chooseSite')} />
      {groups.length === 0 && (
        <NoticeBanner
          tone="info"
          icon="information-outline"
          title={t('setup.noSites')}
        />
      )}
      {groups.map(({site, lights}) => (
        <SelectionCard
          key={site}
          role="radio"
          label={site}
          isChecked={site === selectedSite}
          onPress={() => onSelect(site)}>
          <AppText color="onSurfaceVariant">
            {t('savedLights.lightCount', {count: lights.length})}
          </AppText>
        </SelectionCard>
      ))}
    </>
  );
}
