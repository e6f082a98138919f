import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ActionButton} from '@lib/components/ActionButton';
import {SectionHeader} from '@lib/components/SectionHeader';
import {joinDetails} from '@lib/format/text';
import {SPACING} from '@lib/theme';

import {useStackNavigation} from '../../../useStackNavigation';

interface SiteHeaderProps {
  site: string;
  lightCount: number;
}

export function SiteHeader({site, lightCount}: SiteHeaderProps): ReactElement {
  const {t} = useTranslation();
  const siteName = site || t('savedLights.noSite');
  const navigation = useStackNavigation();
  return (
    <SectionHeader
      title={joinDetails(
        siteName,
        t('savedLights.lightCount', {count: lightCount}),
      )}>
      <ActionButton
        variant="text"
        label={t('siteReport.title')}
        accessibilityLabel={t('siteReport.openFor', {site: siteName})}
        onPress={() => navigation.navigate('SiteReport', {site})}
        style={styles.button}
      />
    </SectionHeader>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -SPACING.md},
});
