import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  SETTING_GROUPS,
  type SettingGroup,
  type SettingGroups,
} from '@domain/settings';

import {formatSettingGroup} from '../format/settings';
import {SPACING} from '../theme';
import {AppIcon, type IconName} from './AppIcon';
import {AppText} from './AppText';
import {Row} from './Row';

const GROUP_ICONS: Record<SettingGroup, IconName> = {
  profile: 'chart-timeline-variant',
  motion: 'motion-sensor',
  ambient: 'weather-sunset',
};

export function SettingsSummary({
  settings,
}: {
  settings: SettingGroups;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.summary}>
      {SETTING_GROUPS.map(group => {
        const text = formatSettingGroup(t, group, settings[group]);
        return (
          <Row key={group} gap="sm" style={styles.line}>
            <AppIcon name={GROUP_ICONS[group]} size={20} />
            <AppText
              color="onSurfaceVariant"
              aria-label={`${t(`settings.groups.${group}`)}: ${text}`}>
              {text}
            </AppText>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.xs, marginTop: SPACING.sm},
  line: {alignItems: 'flex-start'},
});
