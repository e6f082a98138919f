import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {type SettingGroups, findChangedGroups} from '@domain/settings';

import {formatSettingGroup} from '../format/settings';
import {SPACING} from '../theme';
import {AppText} from './AppText';
import {Row, RowBody} from './Row';
import {SurfaceCard} from './SurfaceCard';

interface SettingChangesProps {
  /** A missing group could not be read. */
  before: Partial<SettingGroups>;
  after: SettingGroups;
}

/** One card for each group that differs, with old beside new. */
export function SettingChanges({
  before,
  after,
}: SettingChangesProps): ReactElement[] {
  const {t} = useTranslation();
  return findChangedGroups(before, after).map(group => (
    <SurfaceCard key={group} accessible>
      <AppText variant="titleMedium">{t(`settings.groups.${group}`)}</AppText>
      <Row style={styles.columns}>
        <RowBody>
          <AppText variant="labelMedium" color="onSurfaceVariant">
            {t('settings.before')}
          </AppText>
          <AppText color="onSurfaceVariant">
            {before[group]
              ? formatSettingGroup(t, group, before[group])
              : t('overview.unreadable')}
          </AppText>
        </RowBody>
        <RowBody>
          <AppText variant="labelMedium" color="primary">
            {t('settings.after')}
          </AppText>
          <AppText variant="titleSmall">
            {formatSettingGroup(t, group, after[group])}
          </AppText>
        </RowBody>
      </Row>
    </SurfaceCard>
  ));
}

const styles = StyleSheet.create({
  columns: {alignItems: 'flex-start', marginTop: SPACING.sm},
});
