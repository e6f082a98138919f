import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Light} from '@domain/light';
import {formatModelName} from '@domain/models';
import {
  type SettingGroups,
  findChangedGroups,
  splitSettings,
} from '@domain/settings';
import type {Template} from '@domain/template';
import {AppText} from '@lib/components/AppText';
import {Row} from '@lib/components/Row';
import {StatusChip} from '@lib/components/StatusChip';
import {formatSettingGroup} from '@lib/format/settings';

interface PlannedChangesProps {
  light: Light;
  template: Template;
}

export function PlannedChanges({
  light: {model, lastKnownSettings},
  template,
}: PlannedChangesProps): ReactElement {
  const {t} = useTranslation();
  const before: Partial<SettingGroups> = lastKnownSettings
    ? splitSettings(lastKnownSettings)
    : {};
  const after = splitSettings(template.settings);
  const changedGroups = findChangedGroups(before, after);

  return (
    <>
      {model !== template.model && (
        <Row>
          <StatusChip
            tone="warning"
            label={t('setup.otherModel', {model: formatModelName(model)})}
          />
        </Row>
      )}
      {changedGroups.length === 0 && (
        <AppText color="onSurfaceVariant">{t('setup.noChange')}</AppText>
      )}
      {changedGroups.map(group => (
        <AppText key={group} color="onSurfaceVariant">
          <AppText variant="titleSmall" color="onSurfaceVariant">
            {t(`settings.groups.${group}`)}:{' '}
          </AppText>
          {before[group] && `${formatSettingGroup(t, group, before[group])} → `}
          <AppText>{formatSettingGroup(t, group, after[group])}</AppText>
        </AppText>
      ))}
    </>
  );
}
