import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SectionHeader} from '@lib/components/SectionHeader';
import {joinDetails} from '@lib/format/text';
import {MIN_TOUCH_SIZE} from '@lib/theme';

interface SiteHeaderProps {
  site: string;
  lightCount: number;
}

export function SiteHeader({site, lightCount}: SiteHeaderProps): ReactElement {
  const {t} = useTranslation();
  const siteName = site || t('savedLights.noSite');
  return (
    <View style={styles.header}>
      <SectionHeader
        title={joinDetails(
          siteName,
          t('savedLights.lightCount', {count: lightCount}),
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
